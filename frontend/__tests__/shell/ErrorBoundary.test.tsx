import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from '../../components/shell/ErrorBoundary';
import { renderScreen } from '../support/renderScreen';

const CACHE_KEY = 'account/account-1/cache';
const retry = jest.fn();

function CrashScreen() {
  return <ErrorBoundary error={new Error('Render failed')} retry={retry} />;
}

async function pressRetry() {
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(retry).toHaveBeenCalled());
}

beforeEach(() => {
  retry.mockClear();
  jest.mocked(AsyncStorage.removeItem).mockClear();
});

it("shows the site's numbers", async () => {
  await renderScreen(CrashScreen);

  expect(await screen.findByRole('button', { name: /020 7946 0123/ })).toBeOnTheScreen();
});

it('deletes the cache before it retries online', async () => {
  await renderScreen(CrashScreen);

  await pressRetry();

  expect(AsyncStorage.removeItem).toHaveBeenCalledWith(CACHE_KEY);
});

it('keeps the cache when it retries offline', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { api } = await renderScreen(CrashScreen);
  delete api.routes['GET /me'];

  await pressRetry();

  expect(AsyncStorage.removeItem).not.toHaveBeenCalledWith(CACHE_KEY);
});
