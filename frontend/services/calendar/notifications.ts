import { formatDate } from '@calendula/common';
import { t } from 'i18next';
import { planReminders, type ReminderSources } from '../../utils/reminders';
import { getTimeZone } from '../timeZone';
import type { Notifier, ScheduledNotification } from './ports';

const REMINDER_PREFIX = 'reminder/';
/** The delays of the notifications about an unsent alert. The last one repeats hourly. */
const UNSENT_DELAYS_MINUTES = [5, 15, 30, 60];

const getUnsentId = (delayMinutes: number) => `unsent/${delayMinutes}`;

/** Keeps the phone's scheduled notifications current. Updates run one at a time, in call order. */
export class NotificationScheduler {
  private lastUpdate = Promise.resolve();

  constructor(private readonly notifier: Notifier) {}

  /** Replaces all reminders, for the current time and time zone. */
  setReminders(sources: ReminderSources) {
    this.enqueueUpdate(() => this.replaceReminders(buildReminders(sources)));
  }

  /** Starts or stops the notifications that say that an alerting write has not been sent. */
  setUnsentAlert(isUnsent: boolean) {
    this.enqueueUpdate(async () => {
      if (isUnsent) return this.scheduleAll(buildUnsentNotifications());
      await this.cancelAll(UNSENT_DELAYS_MINUTES.map(getUnsentId));
    });
  }

  clearReminders() {
    this.enqueueUpdate(() => this.replaceReminders([]));
  }

  private enqueueUpdate(update: () => Promise<void>) {
    // A failed update is repeated at the next foreground.
    this.lastUpdate = this.lastUpdate.then(update).catch(console.warn);
  }

  private async replaceReminders(reminders: ScheduledNotification[]) {
    const newIds = new Set(reminders.map(({ id }) => id));
    const scheduledIds = await this.notifier.listScheduledIds();
    await this.cancelAll(
      scheduledIds.filter((id) => id.startsWith(REMINDER_PREFIX) && !newIds.has(id)),
    );
    await this.scheduleAll(reminders);
  }

  private async scheduleAll(notifications: ScheduledNotification[]) {
    if ((await this.notifier.getPermission()) !== 'granted') return;
    for (const notification of notifications) {
      if (notification.fireAt > new Date()) await this.notifier.schedule(notification);
    }
  }

  private async cancelAll(ids: string[]) {
    await Promise.all(ids.map((id) => this.notifier.cancel(id)));
  }
}

function buildReminders(sources: ReminderSources): ScheduledNotification[] {
  const timeZone = getTimeZone();
  return planReminders(sources, new Date(), timeZone).map((reminder) => {
    const { key, message, route, fireAt, eventStart } = reminder;
    const time = eventStart && formatDate(eventStart, 'time', timeZone);
    return {
      id: REMINDER_PREFIX + key,
      channel: 'reminders',
      title: t(`notifications.${message}.title`, { ns: 'calendar', time }),
      body: t(`notifications.${message}.body`, { ns: 'calendar' }),
      route,
      fireAt,
    };
  });
}

function buildUnsentNotifications(): ScheduledNotification[] {
  return UNSENT_DELAYS_MINUTES.map((delayMinutes, index) => ({
    id: getUnsentId(delayMinutes),
    channel: 'unsent',
    title: t('notifications.unsent.title', { ns: 'calendar' }),
    body: t('notifications.unsent.body', { ns: 'calendar' }),
    route: '/',
    fireAt: new Date(Date.now() + delayMinutes * 60_000),
    repeatsHourly: index === UNSENT_DELAYS_MINUTES.length - 1,
  }));
}
