import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { checkRequestStates } from '../support/requestStates';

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

test('a declined call can be returned', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  await site.clinician.api.post('/calls', {
    body: { mode: 'voice', participantId: patient.participantId },
  });

  await app.getByRole('button', { name: 'Decline' }).click();

  await expect(app.getByRole('button', { name: 'Call back' })).toBeVisible();
  await checkScreen(app, 'call-declined');
});

test('a finished call says how long it lasted', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  const body = { mode: 'voice', participantId: patient.participantId } as const;
  await site.clinician.api.post('/calls', { body });
  await app.getByRole('button', { name: 'Answer' }).click();
  await expect(app.getByRole('timer')).toBeVisible();

  await app.getByRole('button', { name: 'Hang up' }).click();

  await expect(app.getByText('You spoke with Grace Adeyemi for less than a minute.')).toBeVisible();
});
