import { signInToApp } from '../support/account';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { chooseGrade, recordModerateNausea, startRecord } from '../support/record';

test('each Settings page opens', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/settings' });
  await expect(app.getByText('Everything is sent')).toBeVisible();
  await checkScreen(app, 'settings');

  for (const [title, screenName] of [
    ['Your care team', 'settings-team'],
    ['Text size', 'settings-text-size'],
    ['Permissions', 'settings-permissions'],
    ['Privacy and safety', 'settings-privacy'],
    ['Sync', 'sync-all-sent'],
  ] as const) {
    await app.getByRole('button', { name: new RegExp(`^${title},`) }).click();
    await expect(app.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await checkScreen(app, screenName);
    await app.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('Permissions shows what was refused', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    path: '/settings/permissions',
    prepare: (page) =>
      page.addInitScript(`
        globalThis.calendulaCalendar = { permission: 'denied' };
        globalThis.calendulaCall = { refusedDevices: ['microphone'] };`),
  });

  await expect(app.getByRole('button', { name: /^Notifications, Not allowed/ })).toBeVisible();
  await expect(app.getByRole('button', { name: /^Microphone, Not allowed/ })).toBeVisible();
  await checkScreen(app, 'settings-permissions-refused');
});

test("a permission that was never asked for does not lead to the phone's settings", async ({
  site,
  openApp,
}) => {
  const app = await openApp(await site.createPatient(), { path: '/settings/permissions' });

  await expect(app.getByText('Not asked yet')).toHaveCount(3);
  await expect(app.getByRole('button', { name: /Not asked yet/ })).toHaveCount(0);
});

test('the chosen temperature unit is used in the record', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await app.getByRole('button', { name: 'Settings' }).click();
  await app.getByRole('radio', { name: '°F' }).click();
  await app.getByRole('button', { name: 'Back', exact: true }).click();

  await startRecord(app, 'Fever or chills');
  await chooseGrade(app, 'None');
  await app.getByLabel('What was your highest temperature?').fill('100.4');

  await expect(app.getByRole('button', { name: 'Tell my care team' })).toBeVisible();
});

test('the chosen text size applies after a restart', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/settings/text-size' });

  await app.getByRole('radio', { name: 'Largest' }).click();
  await app.goto('/settings');

  await expect(app.getByText('Reminders', { exact: true })).toHaveCSS('font-size', '34px');
});

test('signing out warns about an unsent record, which is sent after signing in', async ({
  stack,
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, {
    prepare: (page) => page.route('**/entries', (route) => route.abort()),
  });
  await recordModerateNausea(app);
  await app.goto('/settings');

  await app.getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getByText('1 item has not reached your care team.')).toBeVisible();
  await checkScreen(app, 'settings-sign-out');
  await app.getByRole('button', { name: 'Yes, sign out' }).click();
  await app.unrouteAll();
  await signInToApp(app, stack, patient.email);

  const sql = 'SELECT FROM entry WHERE participant_id = $1';
  await expect.poll(() => stack.runSql(sql, [patient.participantId])).toHaveLength(1);
});

test("a withdrawal request lands in the coordinator's queue", async ({
  site,
  openApp,
  openPortal,
}) => {
  const portal = await openPortal(site.coordinator, { path: '/enrolment' });
  const app = await openApp(await site.createPatient(), { path: '/settings/withdrawal' });
  await expect(app.getByText('are kept for the trial')).toBeVisible();
  await app.getByLabel(/Anything you'd like to tell them/).fill('I am moving away.');
  await checkScreen(app, 'withdrawal');

  await app.getByRole('button', { name: 'Ask to leave the trial' }).click();
  await app.getByRole('button', { name: 'Yes, send it' }).click();

  await expect(app.getByText('You have asked to leave')).toBeVisible();
  await expect(portal.getByText('I am moving away.')).toBeVisible();
  await checkScreen(app, 'withdrawal-requested');
});

test('a withdrawal request made offline waits on the phone', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    path: '/settings/withdrawal',
    prepare: (page) => page.route('**/withdrawal-requests', (route) => route.abort()),
  });
  await app.getByRole('button', { name: 'Ask to leave the trial' }).click();
  await expect(app.getByText('Send your request?')).toBeVisible();
  await checkScreen(app, 'withdrawal-confirm');

  await app.getByRole('button', { name: 'Yes, send it' }).click();

  await expect(app.getByText('The trial staff will get your request when')).toBeVisible();
  await expect(app.getByText('Send your request?')).toBeHidden();
  await checkScreen(app, 'withdrawal-offline');
});
