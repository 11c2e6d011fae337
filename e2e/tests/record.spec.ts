import { addDays } from 'date-fns/addDays';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  chooseGrade,
  closeSheet,
  confirmAlertingPage,
  confirmPage,
  finishRecord,
  recordModerateNausea,
  startGradedRecord,
  startRecord,
} from '../support/record';
import { signInToDemo } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

test('a symptom-free day takes four taps from Today', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);

  await app.getByRole('button', { name: /^Record,/ }).click();
  await app.getByRole('button', { name: 'No symptoms today' }).click();
  await app.getByRole('radio', { name: 'Good', exact: true }).click();
  await checkScreen(app, 'record-mood');
  await app.getByRole('button', { name: "Save today's record" }).click();

  await expect
    .poll(() => patient.api.get('/entries'))
    .toMatchObject([{ items: [], emotionTemp: 75 }]);
});

test('going back from Mission leads to Today', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await app.getByRole('button', { name: /^Record,/ }).click();
  await app.getByRole('button', { name: 'No symptoms today' }).click();
  await finishRecord(app);

  await app.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(
    app.getByRole('button', { name: 'Record, Sent. Tap to add or change' }),
  ).toBeVisible();
});

test("yesterday's symptoms are listed first, unselected", async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), { path: '/record' });

  await expect(app.getByRole('heading', { name: 'You had these yesterday' })).toBeVisible();
  await expect(app.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await app.getByRole('checkbox', { name: 'Nausea' }).click();
  await app.getByRole('checkbox', { name: 'Tiredness' }).click();
  await checkScreen(app, 'record-checklist');
  await app.getByRole('button', { name: 'Continue with 2 symptoms' }).click();
  await chooseGrade(app, 'Mild');
  await chooseAnswer(app, 'Can you keep drinks down?', 'Yes');
  await checkScreen(app, 'record-symptom');
});

test("an evening edit that adds a symptom keeps the morning's", async ({ site, openApp }) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fatigue', 1)]);
  const app = await openApp(patient);
  await expect(app.getByRole('button', { name: /^Record, Sent/ })).toBeVisible();

  await startRecord(app, 'Hair loss');
  await expect(app.getByRole('radio', { name: /^Mild,/ })).toBeChecked();
  await confirmPage(app);
  await chooseGrade(app, 'Moderate');
  await confirmPage(app);
  await finishRecord(app);

  await expect
    .poll(() => patient.api.get('/entries'))
    .toMatchObject([
      {
        items: [
          { symptomId: 'fatigue', grade: 1 },
          { symptomId: 'hair_loss', grade: 2 },
        ],
      },
    ]);
});

test('38.0 °C at grade 1 shows the sheet offline, and alerts though she leaves the form', async ({
  stack,
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  await startRecord(app, 'Fever or chills');
  await app.context().setOffline(true);

  await chooseGrade(app, 'Mild');
  await app.getByLabel('What was your highest temperature?').fill('38.0');
  await checkScreen(app, 'record-fever');
  await confirmAlertingPage(app);

  await expect(app.getByRole('heading', { name: 'Contact your care team now' })).toBeVisible();
  await expect(app.getByText(/You recorded a temperature of 38.0\s°C/)).toBeVisible();
  await expect(app.getByRole('button', { name: 'Call 020 7946 0123' })).toBeVisible();
  await expect(app.getByText('Your team has not received this record yet.')).toBeVisible();
  await checkScreen(app, 'urgent-sheet-offline');

  await app.context().setOffline(false);
  await expect(app.getByText('Your team has this record')).toBeVisible();
  await app.close();
  const alerts = await stack.runSql('SELECT status, urgency FROM alert WHERE participant_id = $1', [
    patient.participantId,
  ]);
  expect(alerts).toEqual([{ status: 'open', urgency: 'urgent' }]);
});

test('chest pain shows the emergency number, and Today keeps the reminder', async ({
  site,
  openApp,
}) => {
  const app = await openApp(await site.createPatient());
  await startGradedRecord(app, 'Chest pain', 'Mild');

  await confirmAlertingPage(app);

  await expect(app.getByRole('heading', { name: 'Call 999 now' })).toBeVisible();
  await expect(app.getByText('Your team has this record')).toBeVisible();
  await checkScreen(app, 'urgent-sheet-emergency');
  await closeSheet(app);
  await app.goto('/');
  await expect(app.getByText("Today's record needs a call.")).toBeVisible();
  await checkScreen(app, 'today-alert');
});

test('an unfinished form survives a restart', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await startGradedRecord(app, 'Tiredness', 'Moderate');

  await app.goto('/');
  await app.getByRole('button', { name: 'Record, Finish your record' }).click();
  await app.getByRole('button', { name: 'Continue with 1 symptom' }).click();

  await expect(app.getByRole('radio', { name: /^Moderate,/ })).toBeChecked();
});

test('an earlier day is read-only', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'));
  await app.getByRole('button', { name: /See earlier days/ }).click();
  const latestDay = app.getByRole('button', { name: /Tiredness/ }).first();
  await expect(app.getByRole('heading', { name: 'Cycle 1', exact: true })).toBeVisible();
  await checkScreen(app, 'diary');

  await latestDay.click();

  await expect(app.getByText("Earlier days can't be changed.")).toBeVisible();
  await expect(app.getByRole('button', { name: "Change today's record" })).toHaveCount(0);
  await expect(app.getByText(/^Have you had any of these\? \(.+\)$/).first()).toBeVisible();
  await checkScreen(app, 'diary-day');
});

test('an empty diary leads to the record form', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/diary' });
  await expect(app.getByText('Nothing here yet')).toBeVisible();
  await checkScreen(app, 'diary-empty');

  await app.getByRole('button', { name: 'Record today' }).click();

  await expect(app.getByRole('button', { name: 'No symptoms today' })).toBeVisible();
});

test("the diary shows today's record while it waits to sync", async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    prepare: (page) => page.route('**/entries', (route) => route.abort()),
  });
  await recordModerateNausea(app);

  await app.goto('/diary');
  const row = app.getByRole('button', { name: /Waiting to sync · Nausea/ });
  await expect(row).toBeVisible();
  await checkScreen(app, 'diary-waiting');
  await row.click();

  await expect(app.getByRole('button', { name: "Change today's record" })).toBeVisible();
  await checkScreen(app, 'diary-day-waiting');
});

test('38.6 °C with no grade alerts the team when she leaves the form', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  await startRecord(app, 'Fever or chills');
  await app.getByLabel('What was your highest temperature?').fill('38.6');
  await expect(app.getByText('This needs a call now.')).toBeVisible();
  await checkScreen(app, 'record-fever-ungraded');

  await app.getByRole('button', { name: 'Back', exact: true }).click();
  await app.getByRole('button', { name: 'Back', exact: true }).click();

  await expect
    .poll(() => patient.api.get('/entries'))
    .toMatchObject([{ alertStatus: 'open', items: [{ grade: 1, answers: [{ number: 38.6 }] }] }]);
});

test('an unanswered question is marked and scrolled into view', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await startGradedRecord(app, 'Aches and pains', 'Moderate');

  await confirmPage(app);

  await expect(app.getByText('Please answer this question.')).toBeInViewport();
  await checkScreen(app, 'record-symptom-incomplete');
});

test('"Something else" takes her own words', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const app = await openApp(patient);
  await startGradedRecord(app, 'Something else', 'Mild');

  await app.getByRole('textbox').fill('Watery eyes since the morning');
  await app.getByRole('radio', { name: 'No', exact: true }).click();
  await checkScreen(app, 'record-symptom-text');
  await confirmPage(app);
  await finishRecord(app);

  await expect
    .poll(async () => (await patient.api.get('/entries'))[0]?.items[0]?.answers[0]?.text)
    .toBe('Watery eyes since the morning');
});

test('removing a saved symptom asks whether it was a mistake', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fatigue', 1)]);
  const app = await openApp(patient, { path: '/record' });
  await expect(app.getByText(/Your earlier answers are here/)).toBeVisible();
  await checkScreen(app, 'record-editing');

  await app.getByRole('checkbox', { name: 'Tiredness' }).click();

  await expect(app.getByText('Was it entered by mistake?')).toBeVisible();
  await checkScreen(app, 'record-mistake');
});

test('a thought of self-harm shows the crisis line', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await startGradedRecord(app, 'Low mood', 'Mild');
  await app.getByRole('radio', { name: 'Yes, I have had thoughts' }).click();

  await confirmAlertingPage(app);

  await expect(app.getByRole('button', { name: 'Crisis line: 116 123' })).toBeVisible();
  await checkScreen(app, 'urgent-sheet-crisis');
});

test('a form from yesterday asks whether it is true for today', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient());
  await startGradedRecord(app, 'Hair loss', 'Mild');

  await app.clock.setSystemTime(addDays(new Date(), 1));
  await app.goto('/record');

  await expect(app.getByText("It's a new day")).toBeVisible();
  await expect(app.getByText('Hair loss: Mild')).toBeVisible();
  await checkScreen(app, 'record-new-day');
});

test('with full storage she is told that the record was not saved', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/record' });
  await app.getByRole('button', { name: 'No symptoms today' }).click();
  await app.getByRole('radio', { name: 'Good', exact: true }).click();
  await app.evaluate(() => {
    const storeItem = localStorage.setItem.bind(localStorage);
    Storage.prototype.setItem = (key, value) => {
      if (key.includes('/queue/')) throw new DOMException('No space left', 'QuotaExceededError');
      storeItem(key, value);
    };
  });

  await app.getByRole('button', { name: "Save today's record" }).click();

  await expect(app.getByText(/This was not saved/)).toBeVisible();
  await checkScreen(app, 'record-not-saved');
});
