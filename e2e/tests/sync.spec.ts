import { parseIso, shiftDate, toIsoDate } from '@calendula/common';
import type { Page } from '@playwright/test';
import { signInToApp } from '../support/account';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  chooseGrade,
  closeSheet,
  confirmAlertingPage,
  confirmPage,
  finishRecord,
  recordModerateNausea,
  startRecord,
} from '../support/record';
import type { Person } from '../support/site';
import type { Stack } from '../support/stack';
import { buildItem, saveEntry } from '../support/writes';

/** Waits until the catalogue is on the phone, as it is a moment after the first sign-in. */
async function waitForCatalogue(app: Page) {
  await app.waitForFunction(() =>
    Object.values<string>(localStorage).some((value) => value.includes('gradeAnchors')),
  );
}

async function returnToToday(app: Page) {
  await app.getByRole('button', { name: 'Back', exact: true }).click();
}

async function countRevisions(stack: Stack, patient: Person) {
  const sql =
    'SELECT FROM entry_revision JOIN entry ON entry.id = entry_id WHERE participant_id = $1';
  return (await stack.runSql(sql, [patient.participantId])).length;
}

test('AC05 an entry saved offline waits, then syncs', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  await waitForCatalogue(app);
  await app.context().setOffline(true);

  await recordModerateNausea(app);
  await returnToToday(app);
  await expect(app.getByRole('button', { name: 'Record, Waiting to sync' })).toBeVisible();
  await checkScreen(app, 'today-waiting');
  expect(await patient.api.get('/entries')).toEqual([]);

  await app.context().setOffline(false);
  await expect(app.getByText('Waiting to sync')).toHaveCount(0);
  expect(await patient.api.get('/entries')).toMatchObject([
    { items: [{ symptomId: 'nausea', grade: 2 }] },
  ]);
});

test('the app starts and records with the server unreachable', async ({ stack, site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await waitForCatalogue(app);
  await app.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await app.reload();

  await recordModerateNausea(app);
  await app.goto('/sync');

  await expect(app.getByText('Daily record')).toBeVisible();
  await checkScreen(app, 'sync-waiting');
  await app.getByRole('button', { name: 'Try to send now' }).click();
  await expect(app.getByText('Not sent yet.')).toBeVisible();
  await checkScreen(app, 'sync-still-waiting');
});

test('an entry saved offline at 23:50 and uploaded next morning keeps its date and alert', async ({
  stack,
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const yesterday = shiftDate(toIsoDate(new Date()), -1);
  const app = await openApp(patient, {
    prepare: (page) => page.clock.install({ time: parseIso(`${yesterday}T23:50`) }),
  });
  await waitForCatalogue(app);
  await app.context().setOffline(true);
  await startRecord(app, 'Tiredness');
  await chooseGrade(app, 'Severe');
  await confirmAlertingPage(app);
  await closeSheet(app);
  await finishRecord(app);
  await returnToToday(app);
  await expect(app.getByText('Your team has not received your urgent record.')).toBeVisible();
  await checkScreen(app, 'today-unsent-alert');
  await app.getByRole('button', { name: /^Your team has not received/ }).click();
  await expect(app.getByRole('button', { name: /^Call 020 7946 0123/ })).toBeVisible();
  await checkScreen(app, 'sync-unsent-alert');

  await app.clock.setSystemTime(new Date());
  await app.context().setOffline(false);

  await expect
    .poll(() => patient.api.get('/entries'))
    .toMatchObject([{ date: yesterday, emotionTemp: 75, alertStatus: 'open' }]);
  const sql =
    'SELECT DISTINCT is_late FROM entry_revision JOIN entry ON entry.id = entry_id WHERE participant_id = $1';
  expect(await stack.runSql(sql, [patient.participantId])).toEqual([{ is_late: true }]);
});

test('a lost response and its retry store one revision, and an edit a second', async ({
  stack,
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  let attemptCount = 0;
  await app.route('**/entries', async (route) => {
    if (++attemptCount > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });

  await recordModerateNausea(app);
  await returnToToday(app);
  await expect(app.getByRole('button', { name: /^Record, Sent/ })).toBeVisible();
  expect(attemptCount).toBe(2);
  expect(await countRevisions(stack, patient)).toBe(1);

  await startRecord(app);
  await confirmPage(app);
  await finishRecord(app);
  await expect.poll(() => countRevisions(stack, patient)).toBe(2);
});

test('a 401 keeps queued items for their own account only', async ({ stack, site, openApp }) => {
  const [patient, otherPatient] = [await site.createPatient(), await site.createPatient()];
  const app = await openApp(patient);
  await waitForCatalogue(app);
  await app.context().setOffline(true);
  await recordModerateNausea(app);
  await stack.runSql('DELETE FROM session WHERE account_id = $1', [patient.accountId]);
  await app.context().setOffline(false);
  await expect(app.getByText('Please sign in again.')).toBeVisible();
  await checkScreen(app, 'welcome-signed-out');

  await signInToApp(app, stack, otherPatient.email);
  await expect(app.getByRole('button', { name: 'Record, How are you today?' })).toBeVisible();
  await app.getByRole('button', { name: 'Settings' }).click();
  await expect(app.getByText('Everything is sent')).toBeVisible();
  await app.getByRole('button', { name: 'Sign out' }).click();
  await app.getByRole('button', { name: 'Yes, sign out' }).click();
  expect([await countRevisions(stack, patient), await countRevisions(stack, otherPatient)]).toEqual(
    [0, 0],
  );

  await signInToApp(app, stack, patient.email);
  await expect.poll(() => countRevisions(stack, patient)).toBe(1);
});

test('a refused entry is kept under "Not sent" with its content', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await app.route('**/entries', (route) =>
    route.continue({
      postData: { ...(route.request().postDataJSON() as object), date: '2020-01-01' },
    }),
  );

  await recordModerateNausea(app);
  await returnToToday(app);
  await app.getByRole('button', { name: /^Not sent/ }).waitFor();
  await checkScreen(app, 'today-not-sent');
  await app.getByRole('button', { name: /^Not sent/ }).click();

  await expect(app.getByText('Nausea: Moderate')).toBeVisible();
  await expect(app.getByText('That day had already ended.')).toBeVisible();
  await checkScreen(app, 'sync-not-sent');
  await app.getByRole('button', { name: 'Remove from this list' }).click();
  await expect(app.getByText('Your care team does not have this')).toBeVisible();
  await checkScreen(app, 'sync-remove');
});

test('the app catches up when its socket reconnects', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  let isReachable = false;
  let refusalCount = 0;
  const app = await openApp(patient, {
    prepare: (page) =>
      page.routeWebSocket(/socket\.io/, (socket) => {
        if (isReachable) return socket.connectToServer();
        refusalCount++;
        return socket.close();
      }),
  });
  await expect.poll(() => refusalCount).toBeGreaterThan(0);
  await expect(app.getByRole('button', { name: 'Record, How are you today?' })).toBeVisible();
  await saveEntry(patient, [buildItem('nausea', 1)]);

  isReachable = true;

  await expect(app.getByRole('button', { name: /^Record, Sent/ })).toBeVisible();
});
