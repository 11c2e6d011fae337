import { useCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useEnrolment } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useToday } from '../../hooks/useToday';
import { useCycles } from '../../services/calendar/cycles';
import { useEvents, useRecordedDates } from '../../services/calendar/events';
import { NotificationScheduler } from '../../services/calendar/notifications';
import { useStoredReminderSettings } from '../../services/calendar/reminderSettings';
import { useNotificationPermission } from '../../services/notificationPermission';
import { useSurveys } from '../../services/survey/queries';
import { useQueuedWrites } from '../../services/sync/hooks';

/** Keeps the calendar cached, the notifications scheduled, and opens the route of a tapped one. */
export function CalendarEffects() {
  const { notifier } = useAdapters();
  const session = useSession();
  const [scheduler] = useState(() => new NotificationScheduler(notifier));
  const [foregroundCount, setForegroundCount] = useState(0);
  useOnForeground(() => setForegroundCount((count) => count + 1));

  useCycles();
  useReminders(scheduler, foregroundCount);
  useUnsentAlert(scheduler, foregroundCount);
  useEffect(() => notifier.onOpen((route) => router.navigate(route)), [notifier]);
  useEffect(
    () => () => {
      // Android also unmounts the app when it closes the activity, which must keep the reminders.
      const { token, endReason } = session.getState();
      if (token) return;
      scheduler.clearReminders();
      // After an expiry, an unsent alert still waits for her to sign in again.
      if (endReason !== 'expired') scheduler.setUnsentAlert(false);
    },
    [session, scheduler],
  );
  return null;
}

function useReminders(scheduler: NotificationScheduler, foregroundCount: number) {
  const [settings] = useStoredReminderSettings();
  const { absences } = useEnrolment().participant;
  const { events } = useEvents();
  const { surveys } = useSurveys();
  const recordedDates = useRecordedDates();
  const today = useToday();
  const { timeZone } = useCalendars()[0];
  useEffect(() => {
    if (settings) scheduler.setReminders({ settings, absences, events, surveys, recordedDates });
  }, [
    scheduler,
    settings,
    absences,
    events,
    surveys,
    recordedDates,
    today,
    timeZone,
    foregroundCount,
  ]);
}

/** A closed app uploads nothing, so these notifications do not depend on the reminder settings. */
function useUnsentAlert(scheduler: NotificationScheduler, foregroundCount: number) {
  const { permission } = useNotificationPermission();
  const isUnsent = useQueuedWrites().some(
    ({ payload, status }) => payload.isAlerting && status === 'waiting',
  );
  useEffect(
    () => scheduler.setUnsentAlert(isUnsent),
    [scheduler, isUnsent, permission, foregroundCount],
  );
}
