import {
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import { api, setAccount } from '../../services/api';

// Each list is in order of precedence, since a user agent names several browsers and systems.
const BROWSERS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Windows: 'Windows',
  Macintosh: 'Mac',
  CrOS: 'ChromeOS',
  Linux: 'Linux',
};

/** Returns a name such as "Edge, Windows". */
function getDeviceName() {
  const findName = (names: Record<string, string>) =>
    Object.entries(names).find(([token]) => navigator.userAgent.includes(token))?.[1];
  return [findName(BROWSERS) ?? 'Browser', findName(SYSTEMS)].filter(Boolean).join(', ');
}

export async function registerPasskey() {
  const challenge = await api.post('/passkeys/challenge');
  const credential = await startRegistration({
    optionsJSON: challenge.options as PublicKeyCredentialCreationOptionsJSON,
  });
  const body = { challengeId: challenge.id, credential, name: getDeviceName() };
  return api.post('/passkeys', { body });
}

export async function signInWithPasskey() {
  const challenge = await api.post('/auth/passkey/challenge');
  const credential = await startAuthentication({
    optionsJSON: challenge.options as PublicKeyCredentialRequestOptionsJSON,
  });
  const { account } = await api.post('/auth/passkey/verify', {
    body: { challengeId: challenge.id, credential, client: 'portal' },
  });
  setAccount(account);
}
