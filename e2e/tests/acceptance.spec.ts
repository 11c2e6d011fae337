import { randomUUID } from 'node:crypto';
import { signInToApp, submitEnrolment } from '../support/account';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { recordModerateNausea } from '../support/record';
import { buildItem, saveEntry } from '../support/writes';

test('AC01 a new account is pending until a coordinator approves it', async ({
  stack,
  site,
  openApp,
  openPortal,
}) => {
  const code = await site.createRosterRow();
  const portal = await openPortal(site.coordinator, { path: '/enrolment' });
  const app = await openApp();
  await signInToApp(app, stack, `${randomUUID().slice(0, 8)}@example.org`);

  await submitEnrolment(app, code.toLowerCase());
  await expect(app.getByText('Waiting for approval')).toBeVisible();
  await checkScreen(app, 'pending');
  await app.goto('/record');
  await expect(app.getByText('Waiting for approval')).toBeVisible();

  await portal
    .getByRole('row', { name: new RegExp(code) })
    .getByRole('button', { name: 'Approve' })
    .click();
  const dialog = portal.getByRole('dialog');
  await dialog.getByLabel('Full name').fill('Margaret Ellis');
  await dialog.getByLabel('Phone number').fill('07700 900123');
  await dialog.getByRole('checkbox', { name: site.clinician.name }).check();
  await dialog.getByRole('button', { name: 'Approve' }).click();

  await expect(app.getByRole('button', { name: 'Record, How are you today?' })).toBeVisible();
  await checkScreen(app, 'today-first-day');
});

test('AC02 a suspended patient is signed out at her next launch', async ({
  stack,
  site,
  openApp,
  openPortal,
}) => {
  const app = await openApp(await site.createPatient());
  await expect(app.getByRole('button', { name: /^Record,/ })).toBeVisible();
  await app.goto('about:blank');

  const portal = await openPortal(site.coordinator, { path: '/enrolment' });
  await portal.getByRole('tab', { name: /^Active/ }).click();
  await portal.getByRole('button', { name: 'Suspend' }).click();
  await portal.getByRole('dialog').getByLabel('Reason').fill('Eligibility is being checked');
  await portal.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(portal.getByRole('dialog')).toHaveCount(0);
  await app.goto(stack.appUrl);

  await expect(app.getByText('Your account is suspended')).toBeVisible();
  await expect(app.getByRole('button', { name: /Breast research team/ })).toBeVisible();
  expect(await app.evaluate(() => localStorage.getItem('dev/token'))).toBeNull();
  await checkScreen(app, 'suspended');
});

test("AC03 an entry appears on the clinician's open page within 5 seconds", async ({
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();

  await recordModerateNausea(await openApp(patient));

  const today = portal.getByRole('region', { name: /^Today/ });
  await expect(today.getByRole('img', { name: 'Nausea: Grade 2' })).toBeVisible({ timeout: 5_000 });
  await expect(today).toContainText('Can you keep drinks down?');
});

test('the patient sees that her team has seen her alert', async ({ site, openApp, openPortal }) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 3)]);
  const app = await openApp(patient);
  await expect(app.getByText("Today's record needs a call.")).toBeVisible();
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });

  await portal.getByRole('button', { name: 'Acknowledge' }).click();
  await portal.getByRole('radio', { name: 'Advised by phone' }).check();
  await portal.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click();

  await expect(app.getByText(/Your team saw your alert at/)).toBeVisible();
  await checkScreen(app, 'today-alert-seen');
});

test('a clinician outside the care team gets nothing by HTTP, photo URL or socket', async ({
  site,
  openPortal,
}) => {
  const outsider = await site.createStaff('clinician', 'Dr Samir Haddad');
  const patient = await site.createPatient();
  const ownPatient = await site.createPatient({
    name: 'Joan Whitfield',
    careTeamIds: [outsider.accountId],
  });
  const frames: string[] = [];
  const portal = await openPortal(outsider, {
    prepare: (page) =>
      Promise.resolve(
        page.on('websocket', (socket) =>
          socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
        ),
      ),
  });
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();
  const photoId = randomUUID();
  const form = new FormData();
  form.append('id', photoId);
  form.append(
    'file',
    new Blob([new Uint8Array(await portal.screenshot({ type: 'jpeg' }))]),
    'photo.jpg',
  );

  await patient.api.post('/photos', { body: form });
  await saveEntry(patient, [{ ...buildItem('rash', 3), photoIds: [photoId] }]);
  // Events arrive in order, so any about the first patient would precede this one's.
  await saveEntry(ownPatient, []);

  await expect.poll(() => frames.join()).toContain(ownPatient.participantId);
  expect(frames.join()).not.toContain(patient.participantId);
  expect((await portal.request.get(`/participants/${patient.participantId}`)).status()).toBe(404);
  expect((await portal.request.get(`/photos/${photoId}`)).status()).toBe(404);
  expect(await (await portal.request.get('/alerts?status=open')).text()).not.toContain(
    patient.participantId,
  );
  await expect(portal.getByText(patient.name)).toHaveCount(0);
});
