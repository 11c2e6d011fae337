import type { CallScript } from '@calendula/common/dev/simulatedCallClient';
import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import type { Person } from '../support/site';
import type { Stack } from '../support/stack';

const setScript = (script: CallScript) => (page: Page) =>
  page.addInitScript(`globalThis.calendulaCall = ${JSON.stringify(script)}`);

const allowNotifications = (page: Page) =>
  page.addInitScript("globalThis.calendulaCalendar = { permission: 'granted' }");

const getCallsTab = (patient: Person) => ({ path: `/patients/${patient.participantId}/calls` });

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

const getCallWindow = (portal: Page) => portal.getByRole('region', { name: 'Call', exact: true });

const setInterrupted = (page: Page, isInterrupted: boolean) =>
  page.evaluate(
    `calendulaCall.emitMediaEvent({ type: 'network', isInterrupted: ${isInterrupted} })`,
  );

/** A push needs a connected socket, which the app does not show. */
function watchSocket() {
  const CONNECT_PACKET = '40';
  let isConnected = false;
  const attach = (page: Page) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        isConnected ||= String(payload).startsWith(CONNECT_PACKET);
      }),
    );
  return { attach, isConnected: () => isConnected };
}

/** Moves a ringing call 45 s into the past, and makes its expiry job due. */
async function expireRing(stack: Stack, patient: Person) {
  await stack.runSql(
    `WITH aged AS (
       UPDATE call SET created_at = created_at - interval '45 seconds'
       WHERE participant_id = $1 AND status = 'ringing' RETURNING id
     )
     UPDATE river_job SET state = 'available', scheduled_at = now()
     WHERE kind = 'expire_call' AND (args->>'callId')::uuid IN (SELECT id FROM aged)`,
    [patient.participantId],
  );
}

test.afterEach(({ stack }) => stack.callControl('/daily/fault', {}));

test('AC12 a clinician starts a video call, the patient gets a push, and both see video', async ({
  stack,
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, getCallsTab(patient));
  const socket = watchSocket();
  const app = await openApp(patient, {
    prepare: (page) => allowNotifications(socket.attach(page)),
  });
  await expect.poll(socket.isConnected).toBe(true);

  await pressButton(portal, 'Video call');
  await expect(app.getByText('Incoming video call')).toBeVisible();
  expect(await app.evaluate("calendulaCalendar.notifier.shown.get('push-ring')")).toMatchObject({
    title: 'Your care team is calling',
    route: '/call',
  });
  await expect(portal.getByText("Ringing on the participant's phone")).toBeVisible();
  await checkScreen(app, 'call-incoming');
  await pressButton(app, 'Answer');

  await expect(app.getByRole('img', { name: 'Video of Grace Adeyemi' })).toBeVisible();
  await expect(portal.getByRole('img', { name: 'Video of Margaret Ellis' })).toBeVisible();
  await checkScreen(app, 'call-video');
  await checkScreen(portal, 'call-video');

  await pressButton(app, 'Hang up');
  await expect(portal.getByText('Call ended')).toBeVisible();
  await expect(app.getByText(/You spoke with Grace Adeyemi/)).toBeVisible();
  await checkScreen(app, 'call-ended');
  await checkScreen(portal, 'call-ended');
  const [call] = await stack.runSql<{ room_name: string }>(
    'SELECT room_name FROM call WHERE participant_id = $1',
    [patient.participantId],
  );
  await expect
    .poll(() => stack.callControl(`/daily/rooms/${call?.room_name}`))
    .toMatchObject({
      isOpen: false,
      ejectedUserIds: [patient.accountId, site.clinician.accountId],
    });
});

test('AC12 a refused camera falls back to voice', async ({ site, openApp, openPortal }) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, getCallsTab(patient));
  const app = await openApp(patient, { prepare: setScript({ refusedDevices: ['camera'] }) });

  await pressButton(portal, 'Video call');
  await pressButton(app, 'Answer');

  await expect(app.getByRole('timer')).toContainText('Voice call');
  await expect(app.getByText(/this call is voice only/)).toBeVisible();
  await expect(portal.getByRole('timer')).toContainText('Voice call');
  await expect(getCallWindow(portal).getByRole('img')).toHaveCount(0);
  await checkScreen(app, 'call-camera-refused');
  await checkScreen(portal, 'call-voice');
});

test("a patient's call rings her team, and the first to answer takes it", async ({
  site,
  openApp,
  openPortal,
}) => {
  const doctor = await site.createStaff('clinician', 'Dr Samir Haddad');
  const patient = await site.createPatient({
    careTeamIds: [site.clinician.accountId, doctor.accountId],
  });
  const nursePortal = await openPortal(site.clinician);
  const doctorPortal = await openPortal(doctor);
  const app = await openApp(patient, { path: '/settings/team' });

  await pressButton(app, 'Voice call');
  await expect(nursePortal.getByRole('button', { name: 'Answer' })).toBeVisible();
  await checkScreen(nursePortal, 'call-incoming');
  await pressButton(doctorPortal, 'Answer');

  await expect(app.getByRole('timer')).toContainText('Voice call');
  await expect(app.getByRole('heading', { name: 'Dr Samir Haddad' })).toBeVisible();
  await expect(nursePortal.getByRole('button', { name: 'Answer' })).toBeHidden();
});

test('an interrupted call reconnects', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  const body = { mode: 'voice', participantId: patient.participantId } as const;
  await site.clinician.api.post('/calls', { body });
  await pressButton(app, 'Answer');
  await expect(app.getByRole('timer')).toBeVisible();
  await pressButton(app, 'Mute');

  await setInterrupted(app, true);
  await expect(app.getByText('Reconnecting…')).toBeVisible();
  await checkScreen(app, 'call-reconnecting');
  await setInterrupted(app, false);

  await expect(app.getByRole('timer')).toBeVisible();
});

test("a patient's missed call is flagged until it is returned", async ({
  stack,
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, getCallsTab(patient));
  const app = await openApp(patient, { path: '/settings/team' });
  await pressButton(app, 'Video call');
  await expect(portal.getByRole('button', { name: 'Answer' })).toBeVisible();
  await checkScreen(app, 'call-outgoing');

  await expireRing(stack, patient);

  await expect(app.getByText('Nobody could answer')).toBeVisible();
  await expect(portal.getByText('Missed call, not returned yet')).toBeVisible();
  await checkScreen(app, 'call-no-answer');
  await checkScreen(portal, 'call-missed');
  await pressButton(portal, 'Mark as returned');
  await expect(portal.getByText('Returned by Grace Adeyemi')).toBeVisible();
});

test('a ring that reaches no phone offers the number, and shows as missed on open', async ({
  stack,
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, getCallsTab(patient));
  await pressButton(portal, 'Voice call');
  await expect(getCallWindow(portal).getByRole('link', { name: '07700 900123' })).toBeVisible();
  await checkScreen(portal, 'call-undelivered');

  await expireRing(stack, patient);

  await expect(portal.getByText(/The ring never reached the phone/)).toBeVisible();
  const app = await openApp(patient);
  await expect(app.getByText('Missed call from Grace Adeyemi')).toBeVisible();
  await checkScreen(app, 'call-missed-notice');
  await pressButton(app, 'Dismiss the missed call');
  await expect(app.getByText('Missed call from Grace Adeyemi')).toBeHidden();
});

test("Daily refusing the key shows Can't connect and keeps the patient signed in", async ({
  stack,
  site,
  openApp,
}) => {
  const app = await openApp(await site.createPatient(), { path: '/settings/team' });
  await expect(app.getByText('Call in the app')).toBeVisible();
  await checkScreen(app, 'call-team');
  await stack.callControl('/daily/fault', { status: 401 });

  await pressButton(app, 'Voice call');

  await expect(app.getByText("Can't connect")).toBeVisible();
  await checkScreen(app, 'call-failed');
  await pressButton(app, 'Close');
  await expect(app.getByText('Call in the app')).toBeVisible();
});

test('Daily being down marks the call missed and offers the number', async ({
  stack,
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, getCallsTab(await site.createPatient()));
  await stack.callControl('/daily/fault', { status: 500 });

  await pressButton(portal, 'Video call');

  await expect(portal.getByText("Can't connect")).toBeVisible();
  await expect(getCallWindow(portal).getByRole('link', { name: '07700 900123' })).toBeVisible();
  await expect(portal.getByRole('cell', { name: /Could not connect/ })).toBeVisible();
  await checkScreen(portal, 'call-failed');
});

test('a refused microphone is explained', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    path: '/settings/team',
    prepare: setScript({ refusedDevices: ['microphone'] }),
  });

  await pressButton(app, 'Voice call');

  await expect(app.getByText('The microphone is not allowed')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await checkScreen(app, 'call-microphone-refused');
});

test('a ring can be answered while a sheet is open', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  await app.getByRole('button', { name: /Not a medical device/ }).click();
  await expect(app.getByRole('heading', { name: 'Contact your care team' })).toBeVisible();

  const body = { mode: 'voice', participantId: patient.participantId } as const;
  await site.clinician.api.post('/calls', { body });
  await pressButton(app, 'Answer');

  await expect(app.getByRole('timer')).toBeVisible();
});

test('a server without calls offers only the phone number', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, {
    ...getCallsTab(await site.createPatient()),
    prepare: (page) =>
      page.route(
        (url) => url.pathname === '/calls',
        (route) => route.fulfill({ json: { isAvailable: false, openCalls: [] } }),
      ),
  });

  await expect(portal.getByText('Calls are not set up on this server')).toBeVisible();
  await expect(portal.getByText('No calls yet')).toBeVisible();
  await expect(portal.getByRole('button', { name: /call/ })).toHaveCount(0);
  await expect(portal.getByRole('link', { name: '07700 900123' })).toBeVisible();
  await checkScreen(portal, 'call-unavailable');
});

test('a clinician rejoins her call after a reload', async ({ site, openApp, openPortal }) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, getCallsTab(patient));
  const app = await openApp(patient);
  await pressButton(portal, 'Voice call');
  await pressButton(app, 'Answer');
  await expect(portal.getByRole('timer')).toBeVisible();

  portal.on('dialog', (dialog) => void dialog.accept());
  await portal.reload();
  await expect(portal.getByText('Your call is still open')).toBeVisible();
  await checkScreen(portal, 'call-rejoin');
  await pressButton(portal, 'Rejoin');

  await expect(portal.getByRole('timer')).toContainText('Voice call');
});

for (const { device, message } of [
  { device: 'microphone', message: 'The microphone is blocked' },
  { device: 'camera', message: 'Your camera is blocked or missing' },
] as const) {
  test(`the portal explains a refused ${device}`, async ({ site, openPortal }) => {
    const portal = await openPortal(site.clinician, {
      ...getCallsTab(await site.createPatient()),
      prepare: setScript({ refusedDevices: [device] }),
    });

    await pressButton(portal, 'Video call');

    await expect(getCallWindow(portal)).toContainText(message);
    await checkScreen(portal, `call-${device}-refused`);
  });
}
