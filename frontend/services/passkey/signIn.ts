import type { Session } from '../session';
import type { PasskeyAuthenticator } from './ports';

/** Opens a session with one of the phone's passkeys. It does nothing if the patient cancels. */
export async function signInWithPasskey(session: Session, passkeys: PasskeyAuthenticator) {
  const challenge = await session.publicApi.post('/auth/passkey/challenge');
  const credential = await passkeys.get(challenge.options);
  if (!credential) return;
  const result = await session.publicApi.post('/auth/passkey/verify', {
    body: { challengeId: challenge.id, credential, client: 'app' },
  });
  await session.signIn(result);
}
