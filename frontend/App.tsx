import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AdaptersContext } from './context/AdaptersContext';
import './i18n';
import type { Adapters } from './services/ports';

const routes = require.context('./app');

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routes} />
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
