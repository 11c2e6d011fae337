import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';
import type { PasskeyAuthenticator } from '../../services/passkey/ports';

/** Android names a cancellation in the error's message, and iOS in its code. */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (/user_?cancelled/i.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

export const passkeys: PasskeyAuthenticator = {
  deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  isSupported,
  create: (options) => create(options as Parameters<typeof create>[0]).catch(ignoreCancellation),
  get: (options) => get(options as Parameters<typeof get>[0]).catch(ignoreCancellation),
};
