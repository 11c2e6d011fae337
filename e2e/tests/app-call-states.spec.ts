import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test as base } from '../support/fixtures';
import { checkRequestStates } from '../support/requestStates';
import type { Person } from '../support/site';

interface IncomingCall {
  app: Page;
  patient: Person;
  callId: string;
}

const test = base.extend<{ incomingCall: IncomingCall }>({
  /** A voice call from the clinician, ringing in the patient's app. */
  incomingCall: async ({ site, openApp }, provide) => {
    const patient = await site.createPatient();
    const app = await openApp(patient);
    const { call } = await site.clinician.api.post('/calls', {
      body: { mode: 'voice', participantId: patient.participantId },
    });
    await expect(app.getByRole('button', { name: 'Answer' })).toBeVisible();
    await provide({ app, patient, callId: call.id });
  },
});

async function answerCall(app: Page) {
  await app.getByRole('button', { name: 'Answer' }).click();
  await expect(app.getByRole('timer')).toBeVisible();
}

test('the call screen loads after a failure and a retry', async ({ stack, site, openApp }) => {
  const patient = await site.createPatient();

  const app = await checkRequestStates({
    openScreen: (prepare) => openApp(patient, { path: '/call', prepare }),
    url: `${stack.apiUrl}/calls`,
    name: 'call',
  });

  await expect(app.getByText('Nobody is calling you right now.')).toBeVisible();
  await checkScreen(app, 'call-idle');
});

test('a site without calls points to its phone numbers', async ({ stack, site, openApp }) => {
  const json = { isAvailable: false, openCalls: [] };
  const app = await openApp(await site.createPatient(), {
    path: '/settings/team',
    prepare: (page) => page.route(`${stack.apiUrl}/calls`, (route) => route.fulfill({ json })),
  });

  await expect(app.getByText('Your hospital has not set up calls in the app.')).toBeVisible();
  await checkScreen(app, 'call-unavailable');
});

test('a declined call can be returned', async ({ incomingCall: { app } }) => {
  await app.getByRole('button', { name: 'Decline' }).click();

  await expect(app.getByRole('button', { name: 'Call back' })).toBeVisible();
  await checkScreen(app, 'call-declined');
});

test('a finished call says how long it lasted', async ({ incomingCall: { app } }) => {
  await answerCall(app);

  await app.getByRole('button', { name: 'Hang up' }).click();

  await expect(app.getByText('You spoke with Grace Adeyemi for less than a minute.')).toBeVisible();
});

test('a call that she cancels can be tried again', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/settings/team' });
  await app.getByRole('button', { name: 'Voice call' }).click();

  await app.getByRole('button', { name: 'Hang up' }).click();

  await expect(app.getByText('You hung up before anyone answered.')).toBeVisible();
  await checkScreen(app, 'call-cancelled');
});

test('a ring that the team gives up on is a missed call', async ({ site, incomingCall }) => {
  const { app, callId } = incomingCall;

  await site.clinician.api.post('/calls/{callId}/end', {
    path: { callId },
    body: { hasFailed: false },
  });

  await expect(app.getByText('Your care team tried to reach you.')).toBeVisible();
  await checkScreen(app, 'call-missed');
});

test('a call answered on her other phone stops ringing', async ({ incomingCall }) => {
  const { app, patient, callId } = incomingCall;

  await patient.api.post('/calls/{callId}/join', {
    path: { callId },
    body: { mode: 'voice' },
  });

  await expect(app.getByText('Answered on another phone')).toBeVisible();
  await checkScreen(app, 'call-answered-elsewhere');
});

test('a call that loses its room says that it was cut off', async ({ incomingCall: { app } }) => {
  await answerCall(app);

  await app.evaluate("calendulaCall.emitMediaEvent({ type: 'left' })");

  await expect(app.getByText('The call was cut off')).toBeVisible();
  await checkScreen(app, 'call-dropped');
});

test("a call that crosses her team's call waits for theirs", async ({ stack, site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/settings/team' });
  await expect(app.getByRole('button', { name: 'Voice call' })).toBeVisible();
  const json = { status: 409, title: 'Conflict', code: 'call_in_progress', detail: '' };
  await app.route(`${stack.apiUrl}/calls`, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 409, json }) : route.fallback(),
  );

  await app.getByRole('button', { name: 'Voice call' }).click();

  await expect(app.getByText('Your team is calling you')).toBeVisible();
  await checkScreen(app, 'call-busy');
});
