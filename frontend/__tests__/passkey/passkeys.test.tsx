import { act, fireEvent, screen } from '@testing-library/react-native';
import { PasskeyOffer } from '../../components/passkey/PasskeyOffer';
import { PasskeySettings } from '../../components/passkey/PasskeySettings';
import { PasskeySignInButton } from '../../components/passkey/PasskeySignInButton';
import type { PasskeyAuthenticator } from '../../services/passkey/ports';
import { ProblemResponse } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

const CHALLENGE = { id: 'challenge-1', options: {} };
const PASSKEY = { id: 'passkey-1', name: 'iPhone', createdAt: '2027-01-10T10:00:00Z' };

function buildAdapters(changes: Partial<PasskeyAuthenticator> = {}) {
  const getCredential = () => Promise.resolve({ id: 'credential-1' });
  const passkeys = {
    deviceName: 'iPhone',
    isSupported: () => true,
    create: getCredential,
    get: getCredential,
  };
  return { passkeys: { ...passkeys, ...changes } };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(10));
}

it('removes the offer once it is dismissed', async () => {
  await renderScreen(PasskeyOffer, { adapters: buildAdapters(), api: { 'GET /passkeys': [] } });

  await pressButton('Keep using codes');

  expect(screen.queryByText('Sign in without a code')).toBeNull();
});

it('makes no offer to an account that has a passkey', async () => {
  const api = { 'GET /passkeys': [PASSKEY] };
  await renderScreen(PasskeyOffer, { adapters: buildAdapters(), api });

  expect(screen.queryByText('Sign in without a code')).toBeNull();
});

it('shows no error when the patient cancels the prompt', async () => {
  await renderScreen(PasskeySettings, {
    adapters: buildAdapters({ create: () => Promise.resolve(null) }),
    api: { 'GET /passkeys': [], 'POST /passkeys/challenge': CHALLENGE },
  });

  await pressButton('Set up a passkey');

  expect(screen.queryByText(/try again|didn't/i)).toBeNull();
});

it('lists passkeys on a phone that cannot make one', async () => {
  const adapters = buildAdapters({ isSupported: () => false });
  await renderScreen(PasskeySettings, { adapters, api: { 'GET /passkeys': [PASSKEY] } });

  expect(await screen.findByText('iPhone')).toBeOnTheScreen();
  expect(screen.getByText(/can't make passkeys/)).toBeOnTheScreen();
});

it('shows a failed removal', async () => {
  const api = { 'GET /passkeys': [PASSKEY] };
  await renderScreen(PasskeySettings, { adapters: buildAdapters(), api });

  await pressButton('Remove the passkey for iPhone');
  await pressButton('Remove passkey');

  expect(await screen.findByText(/can't reach Calendula/)).toBeOnTheScreen();
});

it('points to e-mail when the phone has no passkey', async () => {
  await renderScreen(PasskeySignInButton, {
    account: null,
    adapters: buildAdapters({ get: () => Promise.reject(new Error('NoCredentials')) }),
    api: { 'POST /auth/passkey/challenge': CHALLENGE },
  });

  await pressButton('Use a passkey');

  expect(await screen.findByText(/couldn't find a passkey/)).toBeOnTheScreen();
});

it('explains a passkey that was removed', async () => {
  await renderScreen(PasskeySignInButton, {
    account: null,
    adapters: buildAdapters(),
    api: {
      'POST /auth/passkey/challenge': CHALLENGE,
      'POST /auth/passkey/verify': new ProblemResponse(422, 'unknown_passkey'),
    },
  });

  await pressButton('Use a passkey');

  expect(await screen.findByText(/has been removed/)).toBeOnTheScreen();
});
