import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../App';
import { fontScaleStore, type TextSize } from '../services/fontScale';
import { createStandIns } from './standIns';

declare global {
  /** Set by the end-to-end tests, whose server has a port of its own. */
  var calendulaApiUrl: string | undefined;
  /** Lets the end-to-end tests change the text size without leaving the screen. */
  var calendulaSetTextSize: (textSize: TextSize) => Promise<void>;
}

globalThis.calendulaSetTextSize = (textSize) => fontScaleStore.setTextSize(textSize);

// The dev server runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const adapters = createStandIns(globalThis.calendulaApiUrl ?? `http://${host}:8080`);

registerRootComponent(() => <App adapters={adapters} />);
