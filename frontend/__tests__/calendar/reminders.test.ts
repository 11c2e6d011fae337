import {
  createReminderSettings,
  planReminders,
  type ReminderKind,
  type ReminderSources,
} from '../../utils/reminders';
import { buildEvent } from './fixtures';

interface Options extends Partial<ReminderSources> {
  now?: string;
  time?: string;
  timeZone?: string;
}

/** Returns the UTC times of the reminders, with only `kind` switched on. */
function listTimes(kind: ReminderKind, options: Options = {}) {
  const {
    now = '2027-01-12T10:00Z',
    time = '19:00',
    timeZone = 'Europe/London',
    ...sources
  } = options;
  const settings = { ...createReminderSettings(false), [kind]: { isOn: true, time } };
  const defaults = { recordedDates: new Set<string>(), absences: [], surveys: [], events: [] };
  return planReminders({ settings, ...defaults, ...sources }, new Date(now), timeZone).map(
    ({ fireAt }) => fireAt.toISOString().slice(0, 16),
  );
}

describe('the daily reminder', () => {
  it('starts today at the chosen time', () => {
    expect(listTimes('record').slice(0, 2)).toEqual(['2027-01-12T19:00', '2027-01-13T19:00']);
  });

  it('starts tomorrow once its time has passed', () => {
    expect(listTimes('record', { time: '08:00' })[0]).toBe('2027-01-13T08:00');
  });

  it('skips a recorded day', () => {
    expect(listTimes('record', { recordedDates: new Set(['2027-01-12']) })[0]).toBe(
      '2027-01-13T19:00',
    );
  });

  it('pauses until the last day of an absence has ended', () => {
    const absences = [{ startDate: '2027-01-13', endDate: '2027-01-15' }];

    expect(listTimes('record', { absences }).slice(0, 2)).toEqual([
      '2027-01-12T19:00',
      '2027-01-16T19:00',
    ]);
  });

  it('keeps its wall-clock time when the clocks go forward', () => {
    const times = listTimes('record', { now: '2027-03-27T10:00Z' });

    expect(times.slice(0, 2)).toEqual(['2027-03-27T19:00', '2027-03-28T18:00']);
  });

  it('keeps its wall-clock time when the clocks go back', () => {
    const times = listTimes('record', { now: '2027-10-30T10:00Z' });

    expect(times.slice(0, 2)).toEqual(['2027-10-30T18:00', '2027-10-31T19:00']);
  });

  it('fires an hour later when daylight saving skips its time', () => {
    expect(listTimes('record', { now: '2027-03-27T10:00Z', time: '01:30' })[0]).toBe(
      '2027-03-28T01:30',
    );
  });

  it('fires once when daylight saving repeats its time', () => {
    const times = listTimes('record', { now: '2027-10-30T10:00Z', time: '01:30' });

    expect(times.slice(0, 2)).toEqual(['2027-10-31T00:30', '2027-11-01T01:30']);
  });

  it('does not ask twice for the date that a flight from Auckland to Los Angeles repeats', () => {
    // She recorded on the 13th in Auckland, and lands at 07:00 on the 13th in Los Angeles.
    const times = listTimes('record', {
      now: '2027-01-13T15:00Z',
      timeZone: 'America/Los_Angeles',
      recordedDates: new Set(['2027-01-13']),
    });

    expect(times[0]).toBe('2027-01-15T03:00');
  });
});

describe('the survey reminder', () => {
  it('fires on days 1, 4 and 7', () => {
    const surveys = [{ dueDate: '2027-01-20', status: 'scheduled' }];

    expect(listTimes('survey', { surveys })).toEqual([
      '2027-01-20T19:00',
      '2027-01-23T19:00',
      '2027-01-26T19:00',
    ]);
  });

  it('stops once the survey is submitted', () => {
    expect(
      listTimes('survey', { surveys: [{ dueDate: '2027-01-11', status: 'submitted' }] }),
    ).toEqual([]);
  });
});

describe('the visit reminder', () => {
  const start = new Date('2027-01-14T10:30Z');

  it('fires on the day before and two hours before', () => {
    const events = [buildEvent('visit', 'Blood test', start)];

    expect(listTimes('visit', { events })).toEqual(['2027-01-13T19:00', '2027-01-14T08:30']);
  });

  it('ignores a personal event', () => {
    expect(listTimes('visit', { events: [buildEvent('personal', 'Tea', start)] })).toEqual([]);
  });
});

it("leaves four of Android's 50 pending notifications free", () => {
  const months = [1, 2, 3, 4, 5, 6, 7, 8];
  const sources = {
    settings: createReminderSettings(true),
    recordedDates: new Set<string>(),
    absences: [],
    surveys: months.map((month) => ({ dueDate: `2027-0${month}-20`, status: 'scheduled' })),
    events: months.map((month) =>
      buildEvent('visit', 'Dose', new Date(`2027-0${month}-20T10:00Z`)),
    ),
  };

  expect(planReminders(sources, new Date('2027-01-12T10:00Z'), 'Europe/London')).toHaveLength(46);
});
