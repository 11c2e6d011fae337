import type { PasskeyAuthenticator } from '../../services/passkey/ports';

async function encodeCredential(request: Promise<Credential | null>) {
  try {
    return ((await request) as PublicKeyCredential).toJSON() as object;
  } catch (error) {
    if (error instanceof Error && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** Uses the browser's own passkeys in the preview. In Expo Go and under Jest it is unsupported. */
export const browserPasskeys: PasskeyAuthenticator = {
  deviceName: 'Browser preview',
  isSupported: () =>
    typeof PublicKeyCredential !== 'undefined' &&
    'parseCreationOptionsFromJSON' in PublicKeyCredential,
  create(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return encodeCredential(navigator.credentials.create({ publicKey }));
  },
  get(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return encodeCredential(navigator.credentials.get({ publicKey }));
  },
};
