import type { Page } from '@playwright/test';

export type GradeName = 'None' | 'Mild' | 'Moderate' | 'Severe' | 'Very severe';

/** From Today: opens the record form, ticks `symptomNames` and opens the first symptom's page. */
export async function startRecord(app: Page, ...symptomNames: string[]) {
  await app.getByRole('button', { name: /^Record,/ }).click();
  for (const name of symptomNames) await app.getByRole('checkbox', { name, exact: true }).click();
  await app.getByRole('button', { name: /^Continue with/ }).click();
}

export function chooseGrade(app: Page, grade: GradeName) {
  return app.getByRole('radio', { name: new RegExp(`^${grade},`) }).click();
}

/** From Today: opens the record form at the page of one symptom, and grades it. */
export async function startGradedRecord(app: Page, symptomName: string, grade: GradeName) {
  await startRecord(app, symptomName);
  await chooseGrade(app, grade);
}

export function chooseAnswer(app: Page, question: string, option: string) {
  return app
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: option, exact: true })
    .click();
}

/** Confirms a symptom's page that does not alert. */
export function confirmPage(app: Page) {
  return app.getByRole('button', { name: /^Next:/ }).click();
}

/** Confirms an alerting symptom's page, which opens the urgent sheet. */
export function confirmAlertingPage(app: Page) {
  return app.getByRole('button', { name: 'Tell my care team' }).click();
}

export function closeSheet(app: Page) {
  return app.getByRole('button', { name: 'Close' }).click();
}

/** On the mood page: chooses "Good", which is 75, and saves. The app then shows Mission. */
export async function finishRecord(app: Page) {
  await app.getByRole('radio', { name: 'Good', exact: true }).click();
  await app.getByRole('button', { name: "Save today's record" }).click();
  await app.waitForURL(/\/mission$/);
}

/** From Today: records nausea at grade 2 with harmless answers, and saves. */
export async function recordModerateNausea(app: Page) {
  await startGradedRecord(app, 'Nausea', 'Moderate');
  await chooseAnswer(app, 'Can you keep drinks down?', 'Yes');
  await chooseAnswer(app, 'Are you weeing much less than usual?', 'No');
  await confirmPage(app);
  await finishRecord(app);
}
