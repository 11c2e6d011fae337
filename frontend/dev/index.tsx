import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { createStandIns } from './standIns';

declare global {
  /** Set by the end-to-end tests, whose server has a port of its own. */
  var calendulaApiUrl: string | undefined;
}

// The dev server runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const adapters = createStandIns(globalThis.calendulaApiUrl ?? `http://${host}:8080`);

registerRootComponent(() => <App adapters={adapters} />);
