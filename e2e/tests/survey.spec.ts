import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { getNoonDaysAgo, planCycleAround } from '../support/reportCycles';
import { checkRequestStates } from '../support/requestStates';
import { signInToDemo } from '../support/site';
import { buildEnvelope } from '../support/writes';

async function answerQuestion(app: Page, label: string) {
  await app.getByRole('radio', { name: label }).click();
  await app.getByRole('button', { name: 'Next' }).click();
}

async function startSurvey(app: Page) {
  await app.getByRole('button', { name: /^Survey due/ }).click();
  await app.getByRole('button', { name: 'Start' }).click();
}

test('AC11 a survey that is not submitted by day 8 is missed and cannot be opened', async ({
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const cycleId = await planCycleAround(site, patient, 8);

  const app = await openApp(patient);
  await app.getByRole('button', { name: 'Survey, Missed for cycle 1' }).click();
  await expect(app.getByText('This survey has closed')).toBeVisible();
  await expect(app.getByRole('button', { name: /Start|Cycle 1/ })).toHaveCount(0);
  await checkScreen(app, 'survey-missed');
  await app.goto(`/survey/${cycleId}`);
  await expect(app.getByText('This survey has closed')).toBeVisible();

  const answers = [{ questionId: 'calm', value: 4 }];
  const body = { ...buildEnvelope(), cycleId, questionSetVersion: 1, isSubmitted: true, answers };
  await expect(patient.api.post('/surveys', { body })).rejects.toMatchObject({
    code: 'survey_closed',
  });
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/surveys`,
  });
  await expect(portal.getByRole('cell', { name: 'Missed' })).toBeVisible();
  await checkScreen(portal, 'surveys-missed');
});

test('a survey submitted offline on day 7 counts when it is uploaded on day 9', async ({
  stack,
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 9);
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/surveys`,
  });
  await expect(portal.getByRole('cell', { name: 'Missed' })).toBeVisible();
  const app = await openApp(patient, {
    prepare: (page) => page.clock.setSystemTime(getNoonDaysAgo(2)),
  });
  await startSurvey(app);
  await app.route(`${stack.apiUrl}/**`, (route) => route.abort());

  for (let answerCount = 0; answerCount < 12; answerCount++) await answerQuestion(app, 'Every day');
  await expect(app.getByRole('button', { name: 'Send my answers' })).toBeEnabled();
  await expect(app.getByRole('button', { name: 'Send my answers' })).toBeInViewport();
  await checkScreen(app, 'survey-review');
  await app.getByRole('button', { name: 'Send my answers' }).click();
  await expect(
    app.getByText(/Your answers are saved on this phone/).filter({ visible: true }),
  ).toBeVisible();
  await checkScreen(app, 'survey-waiting');
  await app.clock.setSystemTime(new Date());
  await app.unrouteAll();
  await app.reload();

  await expect(app.getByText(/have been sent to your care team/)).toBeVisible();
  await checkScreen(app, 'survey-submitted');
  await expect(portal.getByRole('button', { name: '67 · See answers' })).toBeVisible();
  await expect(portal.getByText(/uploaded after the survey closed/)).toBeVisible();
});

test('each answer survives a restart', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 2);
  const app = await openApp(patient);
  await startSurvey(app);
  await answerQuestion(app, 'On most days');
  await app.getByRole('radio', { name: 'On a day or two' }).click();
  await checkScreen(app, 'survey-question');

  await app.goto('/');
  await app.getByRole('button', { name: 'Survey due, 2 of 12 answered' }).click();
  await checkScreen(app, 'survey-introduction');
  await app.getByRole('button', { name: 'Carry on' }).click();
  await app.getByRole('button', { name: 'Previous' }).click();

  await expect(app.getByRole('radio', { name: 'On a day or two' })).toBeChecked();
});

test('the surveys load after a failure and a retry', async ({ stack, site, openApp }) => {
  const patient = await site.createPatient();

  const app = await checkRequestStates({
    openScreen: (prepare) => openApp(patient, { path: '/survey', prepare }),
    url: `${stack.apiUrl}/surveys`,
    name: 'survey',
  });

  await expect(app.getByText('No survey yet')).toBeVisible();
  await checkScreen(app, 'survey-empty');
});

test('a survey cannot be started before its cycle', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, -3);

  const app = await openApp(patient, { path: '/survey' });

  await expect(app.getByText("This survey isn't open yet")).toBeVisible();
  await expect(app.getByRole('button', { name: 'Start' })).toHaveCount(0);
  await checkScreen(app, 'survey-not-open');
});

test('a clinician reads scores by cycle and the answers', async ({ stack, openPortal }) => {
  const { participantId } = await signInToDemo(stack, 'wendy@example.org');
  const portal = await openPortal(await signInToDemo(stack, 'nurse@example.org'), {
    path: `/patients/${participantId}/surveys`,
  });

  await portal
    .getByRole('button', { name: /See answers/ })
    .first()
    .click();

  await expect(portal.getByRole('region', { name: 'Answers, cycle 1' })).toContainText(
    'Not a validated instrument',
  );
  await checkScreen(portal, 'surveys');
});

test("a coordinator's licensed set reaches an open app", async ({ site, openApp, openPortal }) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 1);
  const app = await openApp(patient, { path: '/survey' });
  await expect(app.getByText('How life is going')).toBeVisible();
  const portal = await openPortal(site.coordinator, { path: '/survey' });
  await expect(portal.getByText('Not a validated instrument')).toBeVisible();
  await checkScreen(portal, 'survey-questions');

  await portal.getByRole('button', { name: 'Enter a licensed set' }).click();
  await portal.getByLabel('Title').fill('Example scale');
  await portal.getByLabel('Wording').fill('Did you sleep well?');
  await portal.getByLabel('Answers, one a line').fill('No');
  await portal.getByRole('button', { name: 'Publish' }).click();
  await expect(portal.getByText('Give 2 to 11 answers, one a line.')).toBeVisible();
  await checkScreen(portal, 'survey-editor');
  await portal.getByLabel('Answers, one a line').fill('No\nYes');
  await portal.getByRole('button', { name: 'Add a question' }).click();
  await portal.getByLabel('Wording').last().fill('Did you eat well?');
  await portal.getByRole('button', { name: 'Move up: Question 2' }).click();
  await portal.getByRole('button', { name: 'Publish' }).click();
  await portal.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();

  await expect(portal.getByText(/Version 2, published by Helen Marsh/)).toBeVisible();
  await expect(app.getByText('Example scale')).toBeVisible();
  await app.getByRole('button', { name: 'Start' }).click();
  await expect(app.getByRole('heading', { name: 'Did you eat well?' })).toBeVisible();
});

test('leaving the editor asks before it discards changes', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/survey' });
  await portal.getByRole('button', { name: 'Edit a copy' }).click();
  await portal.getByLabel('Title').fill('Changed');

  await portal.getByRole('link', { name: 'Patients' }).click();
  await portal
    .getByRole('dialog', { name: 'Discard your changes?' })
    .getByRole('button', { name: 'Keep editing' })
    .click();

  await expect(portal.getByLabel('Title')).toHaveValue('Changed');
});
