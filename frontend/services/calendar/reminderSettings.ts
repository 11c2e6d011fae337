import { useState } from 'react';
import { reminderSettingsSchema, type ReminderSettings } from '../../utils/reminders';
import { useNotificationPermission } from '../notificationPermission';
import { useStoredValue } from '../preferences';

/** The value is undefined while it loads, and null until the patient has made a choice. */
export function useStoredReminderSettings() {
  return useStoredValue('reminders', reminderSettingsSchema);
}

/** Returns the settings and the notification permission, with functions that change them. */
export function useReminderControls() {
  const [settings, storeSettings] = useStoredReminderSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasStorageError, setHasStorageError] = useState(false);

  const saveSettings = (newSettings: ReminderSettings) =>
    storeSettings(newSettings).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );

  /** Settings are saved even after a refusal, so reminders start once she allows them. */
  const saveAfterPrompt = async (newSettings: ReminderSettings) => {
    await requestPermission();
    await saveSettings(newSettings);
  };

  return { settings, permission, hasStorageError, saveSettings, saveAfterPrompt };
}
