import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { getNoonDaysAgo, planCycleAround } from '../support/reportCycles';
import { signInToDemo } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

async function countPrintedPages(page: Page, format: 'A4' | 'Letter') {
  const pdf = await page.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

async function scrollToTop(page: Page, heading: string) {
  await page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

test('AC10 three entries give 3/21 days recorded and a mean emotional temperature of 60', async ({
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 5);
  await saveEntry(patient, [buildItem('nausea', 2)], {
    recordedAt: getNoonDaysAgo(4),
    emotionTemp: 40,
  });
  await saveEntry(patient, [buildItem('nausea', 1)], {
    recordedAt: getNoonDaysAgo(3),
    emotionTemp: 60,
  });
  await saveEntry(patient, [], { recordedAt: getNoonDaysAgo(1), emotionTemp: 80 });

  const app = await openApp(patient);
  await app.getByRole('tab', { name: 'Reports' }).click();
  await app.getByRole('button', { name: /^Cycle 1, In progress/ }).click();
  await expect(app.getByRole('img', { name: '3/21 days recorded' })).toBeVisible();
  await expect(app.getByRole('img', { name: '60 average mood' })).toBeVisible();
  await checkScreen(app, 'report-in-progress');

  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/reports`,
  });
  await expect(portal.getByRole('group', { name: 'Days recorded' })).toContainText('3/21');
  await expect(portal.getByRole('group', { name: 'Mean emotional temperature' })).toContainText(
    '60',
  );
  await checkScreen(portal, 'report-in-progress');
});

test('a patient reads her reports offline and shares one', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), { path: '/reports' });
  await expect(app.getByRole('button', { name: /^Cycle 2, In progress/ })).toBeVisible();
  await checkScreen(app, 'reports');
  await app.getByRole('button', { name: /^Cycle 1, Finished/ }).click();
  await expect(app.getByRole('heading', { name: 'Symptoms by day' })).toBeVisible();
  await checkScreen(app, 'report');
  await scrollToTop(app, 'Emotional temperature');
  await checkScreen(app, 'report-symptoms');
  await scrollToTop(app, 'Steps');
  await checkScreen(app, 'report-charts');
  await scrollToTop(app, 'This cycle in numbers');
  await checkScreen(app, 'report-figures');
  await expect
    .poll(() => app.evaluate(() => JSON.stringify(localStorage)))
    .toContain('meanEmotionTemp');

  await app.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await app.reload();

  await expect(app.getByRole('heading', { name: 'Symptoms by day' })).toBeVisible();
  await expect(app.getByText(/We can't update this now/).filter({ visible: true })).toBeVisible();
  await checkScreen(app, 'report-offline');
  const documentOpening = app.context().waitForEvent('page');
  await app.getByRole('button', { name: 'Share as a PDF' }).click();
  const shared = await documentOpening;
  await expect(shared.getByRole('heading', { name: 'Cycle 1 report' })).toBeVisible();
  expect(await countPrintedPages(shared, 'A4')).toBe(1);
});

test('Reports says when the first report will appear', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/reports' });

  await expect(
    app.getByText('Your first report appears after your first cycle begins.'),
  ).toBeVisible();
  await checkScreen(app, 'reports-empty');
});

test('a cycle with no records says so, and keeps the tab bar', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  const cycleId = await planCycleAround(site, patient, 2);

  const app = await openApp(patient, { path: `/reports/${cycleId}` });

  await expect(app.getByText('There are no records for this cycle.')).toBeVisible();
  await expect(app.getByRole('tab', { name: 'Reports', selected: true })).toBeVisible();
  await expect(app.getByText(/nothing to chart for: emotional temperature, steps/)).toBeVisible();
  await checkScreen(app, 'report-no-records');
});

test('the oldest of 18 reports is reached by scrolling', async ({ site, openApp }) => {
  const patient = await site.createPatient();
  for (let index = 17; index >= 0; index--) await planCycleAround(site, patient, index * 21 + 1);
  const app = await openApp(patient, { path: '/reports' });
  await app.getByRole('button', { name: /^Cycle 18,/ }).hover();

  await expect(async () => {
    await app.mouse.wheel(0, 800);
    await expect(app.getByRole('button', { name: /^Cycle 1,/ })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("Today describes last cycle's next days once the day is recorded", async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 22);
  await planCycleAround(site, patient, 1);
  await saveEntry(patient, [buildItem('nausea', 2)], { recordedAt: getNoonDaysAgo(20) });
  await saveEntry(patient, [buildItem('nausea', 1)], { recordedAt: getNoonDaysAgo(18) });
  await saveEntry(patient, []);

  const app = await openApp(patient);

  const note = app.getByText(
    'Last cycle, the worst you recorded for days 2 to 4 was moderate: nausea.',
  );
  await note.scrollIntoViewIfNeeded();
  await checkScreen(app, 'today-pattern');
});

test('a clinician compares a cycle with the previous one and prints it', async ({
  stack,
  openPortal,
}) => {
  const { participantId } = await signInToDemo(stack, 'patient@example.org');
  const portal = await openPortal(await signInToDemo(stack, 'nurse@example.org'), {
    path: `/patients/${participantId}/reports`,
  });
  await expect(portal.getByRole('group', { name: 'Days recorded' })).toContainText('Cycle 1:');

  await portal.getByRole('combobox', { name: 'Cycle' }).selectOption({ index: 1 });

  await expect(portal.getByText('Issued', { exact: true })).toBeVisible();
  await expect(portal.getByText('Systolic', { exact: true })).toBeVisible();
  await checkScreen(portal, 'report');
  await portal.emulateMedia({ colorScheme: 'dark' });
  expect(await countPrintedPages(portal, 'A4')).toBe(1);
});

test('a 42-day report with every symptom prints on one page', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 45, 42);
  const { symptoms } = await patient.api.get('/catalogue');
  await saveEntry(
    patient,
    symptoms.map(({ id }, index) => buildItem(id, 1 + (index % 4))),
    { recordedAt: getNoonDaysAgo(30) },
  );
  await saveEntry(patient, [], { recordedAt: getNoonDaysAgo(1) });
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/reports`,
  });
  await expect(portal.getByText(/1 entry after day 42/)).toBeVisible();

  expect(await countPrintedPages(portal, 'A4')).toBe(1);
  expect(await countPrintedPages(portal, 'Letter')).toBe(1);
});

test('the portal explains why a participant has no report or survey', async ({
  site,
  openPortal,
}) => {
  const { participantId } = await site.createPatient();
  const portal = await openPortal(site.clinician, { path: `/patients/${participantId}/reports` });

  await expect(portal.getByText('No reports yet')).toBeVisible();
  await checkScreen(portal, 'reports-empty');
  await portal.getByRole('tab', { name: 'Surveys' }).click();
  await expect(portal.getByText('No surveys yet')).toBeVisible();
  await checkScreen(portal, 'surveys-empty');
});

test("a new entry appears in this cycle's grid without a reload", async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });
  await expect(portal.getByText(/No cycle has begun/)).toBeVisible();
  await planCycleAround(site, patient, 9);
  const grid = portal.getByRole('region', { name: 'This cycle, days 1 to 9' });
  await expect(grid).toContainText('No entries in this cycle.');

  await saveEntry(patient, [buildItem('fatigue', 1)], {
    recordedAt: getNoonDaysAgo(1),
    emotionTemp: 70,
  });
  await saveEntry(patient, [buildItem('nausea', 2)]);

  await expect(grid.getByRole('row', { name: /^Nausea/ }).getByRole('cell')).toHaveText([
    '',
    '',
    '',
    '',
    '',
    '',
    '',
    '0',
    '2',
  ]);
  await checkScreen(portal, 'current-cycle');
});

test('a report says when its PDF could not be made', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), { path: '/reports' });
  await app.getByRole('button', { name: /^Cycle 1, Finished/ }).click();
  await app.evaluate("void (URL.createObjectURL = () => { throw new Error('Scripted failure'); })");

  await app.getByRole('button', { name: 'Share as a PDF' }).click();

  await expect(app.getByText("We couldn't make the PDF.")).toBeVisible();
  await checkScreen(app, 'report-share-failed');
});
