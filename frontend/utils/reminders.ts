import { listDates, parseIso, shiftDate, type IsoDate, type Schema } from '@calendula/common';
import * as v from 'valibot';
import { createZoneClock } from './clockTime';

export const REMINDER_KINDS = ['record', 'survey', 'visit'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

const settingSchema = v.object({
  isOn: v.boolean(),
  time: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
});

export const reminderSettingsSchema = v.object({
  record: settingSchema,
  survey: settingSchema,
  /** Its time is on the day before a trial or visit event. */
  visit: settingSchema,
});

export type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;

export function createReminderSettings(isOn: boolean): ReminderSettings {
  return {
    record: { isOn, time: '19:00' },
    survey: { isOn, time: '11:00' },
    visit: { isOn, time: '18:00' },
  };
}

// Android keeps 50 pending notifications. These 46 leave room for the 4 about an unsent alert.
const MAX_COUNTS = { record: 28, survey: 6, visit: 12 };
const RECORD_HORIZON_DAYS = 60;
/** Days 1, 4 and 7 of the survey's window. */
const SURVEY_DAY_OFFSETS = [0, 3, 6];
const VISIT_LEAD_MS = 2 * 3_600_000;

export interface Reminder {
  key: string;
  message: 'record' | 'survey' | 'visitTomorrow' | 'visitSoon';
  fireAt: Date;
  route: string;
  /** The start of the event, for a visit reminder. */
  eventStart?: Date;
}

export interface ReminderSources {
  settings: ReminderSettings;
  recordedDates: Set<IsoDate>;
  absences: Schema<'DateRange'>[];
  surveys: { dueDate: IsoDate; status: string }[];
  events: Schema<'CalendarEvent'>[];
}

/**
 * Returns the upcoming reminders, each a single notification: a repeating one could not skip a
 * recorded day on iOS. Times are on the wall clock of `timeZone`.
 */
export function planReminders(sources: ReminderSources, now: Date, timeZone: string): Reminder[] {
  const { settings, recordedDates, absences, surveys, events } = sources;
  const clock = createZoneClock(timeZone);

  const listRecordReminders = () =>
    listDates(clock.getDate(now), RECORD_HORIZON_DAYS)
      .filter((date) => !recordedDates.has(date))
      .map((date): Reminder => {
        const fireAt = clock.getInstant(date, settings.record.time);
        return { key: `record/${date}`, message: 'record', fireAt, route: '/record' };
      });

  const listSurveyReminders = () =>
    surveys
      .filter(({ status }) => status !== 'submitted' && status !== 'missed')
      .flatMap(({ dueDate }) => SURVEY_DAY_OFFSETS.map((offset) => shiftDate(dueDate, offset)))
      .map((date): Reminder => {
        const fireAt = clock.getInstant(date, settings.survey.time);
        return { key: `survey/${date}`, message: 'survey', fireAt, route: '/survey' };
      });

  const listVisitReminders = () =>
    events
      .filter(({ type, start }) => type !== 'personal' && parseIso(start) > now)
      .flatMap(({ id, start }): Reminder[] => {
        const eventStart = parseIso(start);
        const shared = { route: `/event/${id}`, eventStart };
        const dayBefore = shiftDate(clock.getDate(eventStart), -1);
        const tomorrowAt = clock.getInstant(dayBefore, settings.visit.time);
        const soonAt = new Date(eventStart.getTime() - VISIT_LEAD_MS);
        return [
          { ...shared, key: `tomorrow/${id}`, message: 'visitTomorrow', fireAt: tomorrowAt },
          { ...shared, key: `soon/${id}`, message: 'visitSoon', fireAt: soonAt },
        ];
      });

  const isDuringAbsence = ({ fireAt }: Reminder) =>
    absences.some(({ startDate, endDate }) => {
      const date = clock.getDate(fireAt);
      return date >= startDate && date <= endDate;
    });

  const listers = {
    record: listRecordReminders,
    survey: listSurveyReminders,
    visit: listVisitReminders,
  };
  return REMINDER_KINDS.filter((kind) => settings[kind].isOn).flatMap((kind) =>
    listers[kind]()
      .filter((reminder) => reminder.fireAt > now && !isDuringAbsence(reminder))
      .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime())
      .slice(0, MAX_COUNTS[kind]),
  );
}
