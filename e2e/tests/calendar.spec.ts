import { shiftDate, toIsoDate } from '@calendula/common';
import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { signInToDemo, type Person } from '../support/site';
import { saveEntry } from '../support/writes';

const getDate = (dayOffset: number) => shiftDate(toIsoDate(new Date()), dayOffset);

function scheduleTrialEvent(staff: Person, patient: Person, date: string) {
  const details = {
    type: 'trial' as const,
    title: 'Research blood sample',
    note: 'Clinic 4, first floor.',
    startTime: '10:30',
    endTime: '11:00',
  };
  return staff.api.post('/schedule', {
    body: { participantIds: [patient.participantId], date, details },
  });
}

async function addPlan(app: Page, title: string) {
  await app.getByRole('button', { name: 'Add a plan', exact: true }).click();
  await app.getByLabel('What is it?').fill(title);
  await app.getByRole('button', { name: 'Save plan' }).click();
}

function listScheduledIds(app: Page) {
  return app.evaluate<string[]>('calendulaCalendar.notifier.listScheduledIds()');
}

test('AC09 a patient adds and deletes a personal event, and a trial event has no edit controls', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const date = getDate(3);
  await scheduleTrialEvent(site.coordinator, patient, date);
  const app = await openApp(patient, { path: `/calendar?date=${date}` });

  await addPlan(app, 'Tea with Susan');
  await expect.poll(() => patient.api.get('/events')).toHaveLength(2);
  await app.getByRole('button', { name: /Tea with Susan/ }).click();
  await expect(app.getByRole('button', { name: 'Edit plan' })).toBeVisible();
  await checkScreen(app, 'calendar-plan');
  await app.getByRole('button', { name: 'Delete plan' }).click();
  await checkScreen(app, 'calendar-plan-delete');
  await app.getByRole('button', { name: 'Yes, delete it' }).click();

  await app.getByRole('button', { name: /Research blood sample/ }).click();
  await expect(app.getByText(/Your care team added this/)).toBeVisible();
  await expect(app.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
  await expect(app.getByRole('button', { name: 'Call 020 7946 0456' })).toBeVisible();
  await checkScreen(app, 'calendar-trial-event');
  await expect.poll(() => patient.api.get('/events')).toMatchObject([{ type: 'trial' }]);
});

test('the month and the list show the whole treatment', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), {
    path: `/calendar?date=${getDate(-4)}`,
  });

  await expect(app.getByText('Cycle 2 starts')).toBeVisible();
  await checkScreen(app, 'calendar-month');
  await app.getByRole('radio', { name: 'List' }).click();
  await expect(app.getByRole('button', { name: /Tea with Susan/ })).toBeVisible();
  await checkScreen(app, 'calendar-list');
  await app.getByRole('button', { name: 'Show earlier days' }).click();
  await expect(app.getByRole('button', { name: /^Your record/ }).first()).toBeVisible();
  await checkScreen(app, 'calendar-list-earlier');
});

test('a plan saved offline waits, and then reaches the server', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/calendar' });
  await expect(app.getByText('No events yet')).toBeVisible();
  await checkScreen(app, 'calendar-empty');
  await app.getByRole('radio', { name: 'List' }).click();
  await checkScreen(app, 'calendar-empty-list');

  await app.context().setOffline(true);
  await addPlan(app, 'Choir');
  await expect(app.getByRole('button', { name: /Choir.*Waiting to sync/ })).toBeVisible();
  await checkScreen(app, 'calendar-offline');
  await app.context().setOffline(false);

  await expect(app.getByRole('button', { name: /Choir.*Personal/ })).toBeVisible();
  expect(await patient.api.get('/events')).toMatchObject([{ title: 'Choir' }]);
});

test('the form keeps what was typed until she chooses to leave', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/calendar?date=2031-03-12' });
  await app.getByRole('button', { name: 'Add a plan', exact: true }).click();
  await app.getByRole('button', { name: /Start date/ }).click();
  await app.getByRole('radio', { name: /Friday,? 14 March/ }).click();
  await checkScreen(app, 'calendar-pick-date');
  await app.getByRole('button', { name: 'Done' }).click();
  await expect(app.getByRole('button', { name: 'End date, 14 Mar 2031' })).toBeVisible();
  await app.getByRole('button', { name: /End time/ }).click();
  await app.getByRole('button', { name: 'Earlier hour' }).click();
  await checkScreen(app, 'calendar-pick-time');
  await app.getByRole('button', { name: 'Done' }).click();
  await app.getByRole('button', { name: 'Save plan' }).click();
  await expect(app.getByText('Choose an end that comes after the start.')).toBeVisible();
  await checkScreen(app, 'calendar-form-errors');

  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByText('Your changes to this plan will be lost.')).toBeVisible();
  await checkScreen(app, 'calendar-form-discard');
  await app.getByRole('button', { name: 'Leave without saving' }).click();

  await expect(app.getByText('No events yet')).toBeVisible();
});

test('an edited plan replaces the old one', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/calendar' });
  await addPlan(app, 'Choir');
  await app.getByRole('button', { name: /^Choir/ }).click();
  await app.getByRole('button', { name: 'Edit plan' }).click();

  await app.getByLabel('Note (optional)').fill('Bring the blue folder');
  await checkScreen(app, 'calendar-form-edit');
  await app.getByRole('button', { name: 'Save plan' }).click();

  await expect
    .poll(() => patient.api.get('/events'))
    .toMatchObject([{ title: 'Choir', note: 'Bring the blue folder' }]);
});

test('a calendar that cannot be refreshed says so, and shows what the phone has', async ({
  stack,
  openApp,
}) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), {
    path: '/calendar',
  });
  await expect
    .poll(() => app.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Tea with Susan');

  await app.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await app.reload();

  await expect(app.getByText(/We couldn't check for changes/)).toBeVisible();
  await expect(app.getByRole('radio', { name: /Today/ })).toBeVisible();
  await checkScreen(app, 'calendar-out-of-date');
});

test('the offer on Today turns reminders on, and a tapped one opens its event', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  await saveEntry(patient, []);
  await scheduleTrialEvent(site.clinician, patient, getDate(3));
  const [event] = await patient.api.get('/events');
  const app = await openApp(patient);
  await app.getByRole('button', { name: 'No, thank you' }).scrollIntoViewIfNeeded();
  await checkScreen(app, 'reminders-offer');

  await app.getByRole('button', { name: 'Turn on reminders' }).click();
  await expect.poll(() => listScheduledIds(app)).toContain(`reminder/soon/${event?.id}`);
  await app.evaluate(`calendulaCalendar.notifier.tap('reminder/soon/${event?.id}')`);

  await expect(app.getByText('Clinic 4, first floor.')).toBeVisible();
});

test('a refused permission is explained in the reminder settings', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    path: '/settings/reminders',
    prepare: (page) =>
      page.addInitScript("globalThis.calendulaCalendar = { promptResult: 'denied' }"),
  });
  await expect(app.getByRole('switch', { name: 'Daily record reminder' })).toBeVisible();
  await checkScreen(app, 'reminders-off');

  await app.getByRole('switch', { name: 'Daily record reminder' }).click();

  await expect(app.getByText('Your phone is blocking reminders.')).toBeVisible();
  await checkScreen(app, 'reminders-refused');
});

test("in Los Angeles, a London visit shows on the phone's date with the hospital's time", async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  await scheduleTrialEvent(site.clinician, patient, '2031-07-02');
  const app = await openApp(patient, {
    path: '/calendar?date=2031-07-02',
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
  });

  await app.getByRole('button', { name: /Research blood sample, 2:30.AM to 3:00.AM/ }).click();

  await expect(
    app.getByText(/At the hospital, this starts on Jul 2, 2031, 10:30.AM/),
  ).toBeVisible();
});
