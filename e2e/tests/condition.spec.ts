import type { Page } from '@playwright/test';
import { lightFormat } from 'date-fns/lightFormat';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { signInToDemo, type Person } from '../support/site';
import { buildEnvelope } from '../support/writes';

/** Merges settings into the script of frontend/dev/condition/script.ts. */
function scriptStandIns(app: Page, settings: object) {
  return app.evaluate(
    `globalThis.calendulaCondition = { ...globalThis.calendulaCondition, ...${JSON.stringify(settings)} }`,
  );
}

const pressButton = (app: Page, name: string | RegExp) =>
  app.getByRole('button', { name, exact: true }).click();

const getVisibleText = (app: Page, text: string | RegExp) =>
  app.getByText(text, { exact: true }).filter({ visible: true });

const formatMonitorTime = (minutesAgo: number) =>
  lightFormat(Date.now() - minutesAgo * 60_000, "yyyy-MM-dd'T'HH:mm:ss");

const listReadings = async (patient: Person) => (await patient.api.get('/readings')).items;

async function submitReading(app: Page, systolic: string, diastolic: string, pulse: string) {
  await app.getByRole('textbox', { name: 'Top number' }).fill(systolic);
  await app.getByRole('textbox', { name: 'Bottom number' }).fill(diastolic);
  await app.getByRole('textbox', { name: 'Pulse' }).fill(pulse);
  await pressButton(app, 'Save reading');
}

async function pairMonitor(app: Page) {
  await pressButton(app, 'Find my monitor');
  await pressButton(app, /A&D UA-651BLE/);
  await expect(app.getByText('Your monitor is paired')).toBeVisible();
}

test('AC06 a manual 90/120 is rejected with a message, and 120/80 with pulse 70 saves', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/condition' });
  await expect(app.getByText('No readings yet')).toBeVisible();
  await expect(app.getByText('Last 7 days')).toBeHidden();
  await checkScreen(app, 'condition-empty');
  await pressButton(app, 'Enter a reading by hand');

  await submitReading(app, '90', '120', '70');
  await expect(app.getByRole('alert')).toContainText('top number must be higher');
  await checkScreen(app, 'condition-manual-invalid');
  await submitReading(app, '120', '80', '70');

  await expect(getVisibleText(app, '120/80')).toBeVisible();
  await expect
    .poll(() => listReadings(patient))
    .toMatchObject([{ systolic: 120, diastolic: 80, pulse: 70, source: 'manual' }]);
});

test('AC07 a sync adds the two stored readings, and a second sync adds none', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/condition' });
  await scriptStandIns(app, {
    repeatsMeasurements: true,
    measurements: [
      { values: [124, 79, 74], localTime: formatMonitorTime(190) },
      { values: [118, 76, 71], localTime: formatMonitorTime(90) },
    ],
  });
  await pressButton(app, 'Measure blood pressure');
  await checkScreen(app, 'condition-pairing');
  await pressButton(app, 'Find my monitor');
  await expect(app.getByText('Choose your monitor')).toBeVisible();
  await checkScreen(app, 'condition-pairing-found');
  await pressButton(app, /A&D UA-651BLE/);
  await expect(app.getByText('Your monitor is paired')).toBeVisible();
  await checkScreen(app, 'condition-paired');
  await pressButton(app, 'Measure blood pressure');
  await checkScreen(app, 'condition-measure');

  await pressButton(app, 'Get my reading');
  await expect(app.getByText('2 readings added')).toBeVisible();
  await checkScreen(app, 'condition-imported');
  await pressButton(app, 'Measure again');
  await pressButton(app, 'Get my reading');

  await expect(app.getByText('No new readings')).toBeVisible();
  await expect
    .poll(() => listReadings(patient))
    .toMatchObject([
      { systolic: 118, source: 'device', deviceSerial: '5181000124', timeQuality: 'exact' },
      { systolic: 124, source: 'device', deviceSerial: '5181000124', timeQuality: 'exact' },
    ]);
});

test('AC08 with the health permission refused, steps are "Not connected" and the rest works', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/condition' });
  await scriptStandIns(app, { refusesSteps: true });

  await pressButton(app, 'Connect steps');

  await expect(app.getByRole('button', { name: 'Open Health Connect' })).toBeVisible();
  await expect(app.getByText('Not connected')).toBeVisible();
  await pressButton(app, 'Enter a reading by hand');
  await submitReading(app, '122', '78', '');
  await expect(getVisibleText(app, '122/78')).toBeVisible();
  await checkScreen(app, 'condition-steps-refused');
  expect(await patient.api.get('/readings/steps')).toEqual([]);
});

test('an urgent reading gives advice offline, and alerts the team on reconnecting', async ({
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/condition' });
  await expect(app.getByText('No readings yet')).toBeVisible();
  await pressButton(app, 'Enter a reading by hand');
  await app.context().setOffline(true);

  await submitReading(app, '186', '112', '88');

  await expect(app.getByText(/Your blood pressure was 186\/112/)).toBeVisible();
  await expect(app.getByText(/has not received this record/)).toBeVisible();
  await checkScreen(app, 'condition-urgent');
  await pressButton(app, 'Close');
  await expect(app.getByRole('dialog')).toBeHidden();
  await checkScreen(app, 'condition-waiting');
  await app.context().setOffline(false);
  const portal = await openPortal(site.clinician, { path: '/alerts' });
  await expect(portal.getByText('High blood pressure 186/112 mmHg').first()).toBeVisible();
});

test('Condition shows steps, trends and history', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), {
    path: '/condition',
  });

  await pressButton(app, 'Connect steps');

  await expect(getVisibleText(app, '2,340')).toBeVisible();
  await expect(app.getByText(/Last synced: Today/)).toBeVisible();
  await checkScreen(app, 'condition');
  await app.getByRole('img', { name: /Steps each day/ }).scrollIntoViewIfNeeded();
  await expect(app.getByRole('img', { name: /Average blood pressure/ })).toBeVisible();
  await checkScreen(app, 'condition-trends');
  await pressButton(app, 'Show as a table: Steps each day');
  await expect(getVisibleText(app, '2,340')).toHaveCount(2);
  await checkScreen(app, 'condition-trends-table');
  await pressButton(app, /^History/);
  await expect(app.getByText(/Pulse \d+ · Monitor/).first()).toBeVisible();
  await checkScreen(app, 'condition-history');
  await app.getByRole('radio', { name: 'Steps' }).click();
  await expect(getVisibleText(app, '2,340 steps')).toBeVisible();
  await checkScreen(app, 'condition-history-steps');
});

test('pairing explains a refused permission and a monitor that is not found', async ({
  site,
  openApp,
}) => {
  const app = await openApp(await site.createPatient(), {
    path: '/readings/monitor',
    prepare: (page) => page.clock.install(),
  });
  await scriptStandIns(app, { bluetoothProblem: 'permissionDenied' });
  await pressButton(app, 'Find my monitor');
  await expect(app.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await checkScreen(app, 'condition-bluetooth-refused');

  await scriptStandIns(app, { bluetoothProblem: null, isMonitorAsleep: true });
  await pressButton(app, 'Try again');
  await expect(app.getByText('Looking for your monitor')).toBeVisible();
  await checkScreen(app, 'condition-scanning');
  await app.clock.fastForward(20_000);

  await expect(app.getByText('Things to try')).toBeVisible();
  await checkScreen(app, 'condition-not-found');
});

const BLUETOOTH_PROBLEMS = [
  {
    name: 'bluetooth-off',
    script: { bluetoothProblem: 'bluetoothOff' },
    title: 'Bluetooth is off',
  },
  { name: 'location-off', script: { bluetoothProblem: 'locationOff' }, title: 'Location is off' },
  {
    name: 'location-refused',
    script: { bluetoothProblem: 'permissionDenied', needsLocation: true },
    title: 'Location is not allowed',
  },
  {
    name: 'unsupported',
    script: { bluetoothProblem: 'unsupported' },
    title: "This phone can't use the monitor",
  },
  {
    name: 'link-failed',
    script: { bluetoothProblem: 'linkFailed' },
    title: 'The connection dropped',
  },
];

for (const { name, script, title } of BLUETOOTH_PROBLEMS) {
  test(`pairing offers entry by hand after "${title}"`, async ({ site, openApp }) => {
    const app = await openApp(await site.createPatient(), { path: '/readings/monitor' });
    await scriptStandIns(app, script);

    await pressButton(app, 'Find my monitor');

    await expect(app.getByRole('heading', { name: title })).toBeVisible();
    await expect(app.getByRole('button', { name: 'Enter a reading by hand' })).toBeVisible();
    await checkScreen(app, `condition-${name}`);
  });
}

test('261/120 says that it was not saved and that the team was not told', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { path: '/readings/new' });

  await submitReading(app, '261', '120', '');

  await expect(app.getByText(/261\/120\. It was not saved/)).toBeVisible();
  await checkScreen(app, 'condition-beyond-range');
  await pressButton(app, 'Close');
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(app.getByText(/Your team has not been told/)).toBeInViewport();
  await checkScreen(app, 'condition-manual-beyond-range');
  expect(await listReadings(patient)).toEqual([]);
});

test('an import names each reading that it could not save', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/readings/monitor' });
  await scriptStandIns(app, {
    measurements: [
      { values: null, localTime: formatMonitorTime(20) },
      { values: [80, 95, 70], localTime: formatMonitorTime(10) },
    ],
  });
  await pairMonitor(app);
  await pressButton(app, 'Measure blood pressure');

  await pressButton(app, 'Get my reading');

  await expect(app.getByText('A measurement did not work')).toBeVisible();
  await expect(app.getByText(/Not saved: the top number/)).toBeVisible();
  await checkScreen(app, 'condition-import-problems');
});

test('unpairing asks first, and then offers pairing again', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/readings/monitor' });
  await pairMonitor(app);

  await pressButton(app, 'Unpair monitor');
  await expect(app.getByText('Unpair this monitor?')).toBeVisible();
  await checkScreen(app, 'condition-unpair');
  await pressButton(app, 'Unpair');

  await expect(app.getByRole('button', { name: 'Find my monitor' })).toBeVisible();
});

test('an empty history says how readings and steps get there', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/readings/history' });
  await expect(app.getByText('No readings yet')).toBeVisible();
  await checkScreen(app, 'condition-history-empty');

  await app.getByRole('radio', { name: 'Steps' }).click();

  await expect(app.getByText('No steps yet')).toBeVisible();
  await checkScreen(app, 'condition-history-steps-empty');
});

test('the Vitals tab lists a reading and its source as it arrives', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/vitals`,
  });
  await expect(portal.getByText('No readings yet')).toBeVisible();
  await checkScreen(portal, 'vitals-empty');
  const reading = {
    systolic: 184,
    diastolic: 96,
    source: 'device',
    deviceSerial: '5181000124',
  } as const;

  await patient.api.post('/readings', { body: { ...buildEnvelope(), ...reading } });

  const row = portal.getByRole('table', { name: 'Readings' }).getByRole('row', { name: /184\/96/ });
  await expect(row).toContainText('Monitor 5181000124');
  await expect(row).toContainText('Time estimated');
  await checkScreen(portal, 'vitals-alerted');
});

test('the Vitals tab charts pressure, pulse and steps', async ({ stack, openPortal }) => {
  const { participantId } = await signInToDemo(stack, 'patient@example.org');
  const nurse = await signInToDemo(stack, 'nurse@example.org');

  const portal = await openPortal(nurse, { path: `/patients/${participantId}/vitals` });

  for (const name of [/^Blood pressure\./, /^Pulse\./, /^Steps\./]) {
    await expect(portal.getByRole('img', { name }).locator('svg').first()).toBeVisible();
  }
  await checkScreen(portal, 'vitals');
});

for (const [stepProblem, message] of [
  ['unavailable', 'Health Connect is missing or out of date on this phone.'],
  ['failed', "We couldn't update your steps from Health Connect."],
] as const) {
  test(`the steps card explains a health store that is ${stepProblem}`, async ({
    site,
    openApp,
  }) => {
    const app = await openApp(await site.createPatient(), { path: '/condition' });
    await expect(app.getByRole('button', { name: 'Connect steps' })).toBeVisible();
    await scriptStandIns(app, { stepProblem });

    await pressButton(app, 'Connect steps');

    await expect(app.getByText(message)).toBeVisible();
    await checkScreen(app, `condition-steps-${stepProblem}`);
  });
}

test('a slow monitor shows that it is pairing', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/condition' });
  await scriptStandIns(app, { latencyMs: 600_000 });
  await pressButton(app, 'Measure blood pressure');
  await pressButton(app, 'Find my monitor');

  await pressButton(app, /A&D UA-651BLE/);

  await expect(getVisibleText(app, 'Pairing')).toBeVisible();
  await checkScreen(app, 'condition-pairing-progress');
});

test('a slow monitor shows that it is sending readings', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/condition' });
  await pressButton(app, 'Measure blood pressure');
  await pairMonitor(app);
  await scriptStandIns(app, { latencyMs: 600_000 });
  await pressButton(app, 'Measure blood pressure');

  await pressButton(app, 'Get my reading');

  await expect(app.getByText('Getting your readings')).toBeVisible();
  await checkScreen(app, 'condition-receiving');
});
