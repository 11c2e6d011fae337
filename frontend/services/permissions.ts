import { openSettings } from 'expo-linking';

/** `unavailable` means that this phone lacks the feature, so there is nothing to allow. */
export type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** Opens this app's page in the phone's settings. */
export function openSystemSettings() {
  openSettings().catch(console.warn);
}
