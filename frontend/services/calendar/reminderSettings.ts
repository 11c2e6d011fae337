import { useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { useOnForeground } from '../../hooks/useOnForeground';
import { reminderSettingsSchema, type ReminderSettings } from '../../utils/reminders';
import type { PermissionState } from '../permissions';
import { useStoredValue } from '../preferences';

/** The value is undefined while it loads, and null until the patient has made a choice. */
export function useStoredReminderSettings() {
  return useStoredValue('reminders', reminderSettingsSchema);
}

/** Returns the settings and the notification permission, with functions that change them. */
export function useReminderControls() {
  const { notifier } = useAdapters();
  const [settings, storeSettings] = useStoredReminderSettings();
  const [permission, setPermission] = useState<PermissionState>();
  const [hasStorageError, setHasStorageError] = useState(false);
  useOnForeground(() => void notifier.getPermission().then(setPermission, console.warn));

  const saveSettings = (newSettings: ReminderSettings) =>
    storeSettings(newSettings).then(
      () => setHasStorageError(false),
      () => setHasStorageError(true),
    );

  /** Settings are saved even after a refusal, so reminders start once she allows them. */
  const saveAfterPrompt = async (newSettings: ReminderSettings) => {
    await notifier.requestPermission().then(setPermission, console.warn);
    await saveSettings(newSettings);
  };

  return { settings, permission, hasStorageError, saveSettings, saveAfterPrompt };
}
