import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStandIns } from '../../dev/standIns';
import { loadAccountServices } from '../../services/accountServices';
import { Session } from '../../services/session';
import { buildAccount } from '../support/fixtures';

const THROTTLE_MS = 1_000;

async function startServices() {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const adapters = createStandIns('http://127.0.0.1');
  const session = new Session(adapters.apiUrl, adapters.tokenStore);
  await session.signIn({ token: 'token', account: buildAccount() });
  const loadServices = () => loadAccountServices(adapters, session, 'account-1', 'token');
  const { queryClient, start } = await loadServices();
  start();
  return { queryClient, loadServices };
}

it('restores fetched data at the next start', async () => {
  const { queryClient, loadServices } = await startServices();

  await queryClient.fetchQuery({ queryKey: ['cycles'], queryFn: () => ['cycle'] });
  await jest.advanceTimersByTimeAsync(2 * THROTTLE_MS);

  expect((await loadServices()).queryClient.getQueryData(['cycles'])).toEqual(['cycle']);
});

it('does not write the cache when only a transient query changes', async () => {
  const { queryClient } = await startServices();
  const meta = { isTransient: true };

  await queryClient.fetchQuery({ queryKey: ['draft'], queryFn: () => 'first', meta });
  queryClient.setQueryData(['draft'], 'second');
  await jest.advanceTimersByTimeAsync(2 * THROTTLE_MS);

  expect(await AsyncStorage.getItem('account/account-1/cache')).toBeNull();
});
