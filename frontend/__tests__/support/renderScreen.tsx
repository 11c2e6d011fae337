import AsyncStorage from '@react-native-async-storage/async-storage';
import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ComponentType, PropsWithChildren } from 'react';
import { SignedIn } from '../../components/shell/SignedIn';
import { AdaptersContext } from '../../context/AdaptersContext';
import { SessionProvider } from '../../context/SessionContext';
import { SheetQueueProvider } from '../../context/SheetQueueContext';
import { createStandIns } from '../../dev/standIns';
import '../../i18n';
import type { Adapters } from '../../services/ports';
import { Session, type Account } from '../../services/session';
import { installFakeApi, type FakeRoutes } from './fakeApi';
import { buildAccount, CATALOGUE, NOW } from './fixtures';

interface Options {
  /** Added to an account, the starter catalogue, and no entries or cycles. */
  api?: FakeRoutes;
  adapters?: Partial<Adapters>;
  /** Null renders the screen signed out. */
  account?: Account | null;
  /** Other screens by route name, such as `record/[step]`. */
  routes?: Record<string, ComponentType>;
  initialUrl?: string;
  now?: Date;
}

beforeEach(() => AsyncStorage.clear());

/** Renders `Screen` at `/` with the app's real providers, the dev stand-ins and fake timers. */
export async function renderScreen(Screen: ComponentType, options: Options = {}) {
  const { account = buildAccount(), routes, initialUrl, now = NOW } = options;
  jest.useFakeTimers({ now });
  const api = installFakeApi({
    'GET /me': account,
    'GET /catalogue': CATALOGUE,
    'GET /entries': [],
    'GET /cycles': [],
    ...options.api,
  });
  const adapters = { ...createStandIns('http://127.0.0.1'), ...options.adapters };
  if (account) {
    await new Session(adapters.apiUrl, adapters.tokenStore).signIn({ token: 'token', account });
  }
  const stack = <Stack screenOptions={{ headerShown: false }} />;
  const Layout = () => (
    <SessionProvider>{account ? <SignedIn>{stack}</SignedIn> : stack}</SessionProvider>
  );
  const wrapper = ({ children }: PropsWithChildren) => (
    <AdaptersContext value={adapters}>
      <SheetQueueProvider>{children}</SheetQueueProvider>
    </AdaptersContext>
  );
  const screens = Object.entries({ _layout: Layout, index: Screen, ...routes });
  const view = renderRouter(
    Object.fromEntries(screens.map(([name, Component]) => [name, () => <Component />])),
    { wrapper, initialUrl },
  );
  jest.setSystemTime(now);
  await act(() => jest.advanceTimersByTimeAsync(10));
  await act(() => jest.advanceTimersByTimeAsync(10));
  return { api, adapters, view };
}
