import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../services/ports';
import { Session } from '../../services/session';
import { buildAccount } from '../support/fixtures';

function createTokenStore(): TokenStore {
  let stored: string | null = null;
  return {
    read: () => Promise.resolve(stored),
    write: (token) => Promise.resolve(void (stored = token)),
    clear: () => Promise.resolve(void (stored = null)),
  };
}

async function loadSession(tokenStore: TokenStore) {
  const session = new Session('http://127.0.0.1', tokenStore);
  await session.load();
  return session;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  const session = await loadSession(createTokenStore());
  await session.signIn({ token: 'first-token', account: buildAccount() });
});

it("never pairs an interrupted sign-in's token with the earlier account", async () => {
  const tokenStore = createTokenStore();
  const session = await loadSession({
    ...tokenStore,
    write: (token) => tokenStore.write(token).then(() => Promise.reject(new Error('interrupted'))),
  });
  const account = { ...buildAccount(), id: 'account-2' };
  await expect(session.signIn({ token: 'second-token', account })).rejects.toThrow('interrupted');

  const restarted = await loadSession(tokenStore);

  expect(restarted.getState().account).toBeUndefined();
});

it("starts signed out, with the site's numbers, if the token is unreadable", async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const read = () => Promise.reject(new Error('Could not decrypt the value'));

  const session = await loadSession({ ...createTokenStore(), read });

  expect(session.getState()).toMatchObject({
    account: undefined,
    contacts: { urgentPhone: '020 7946 0123' },
  });
});
