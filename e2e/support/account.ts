import type { Page } from '@playwright/test';
import { readSignInCode } from './site';
import type { Stack } from './stack';

/** From Welcome: signs in with an e-mailed code, skipping the introduction of a first run. */
export async function signInToApp(app: Page, stack: Stack, email: string) {
  await app.getByRole('button', { name: 'Continue with e-mail' }).click();
  await app.waitForURL(/introduction|sign-in/);
  if (app.url().endsWith('/introduction')) await app.getByRole('button', { name: 'Skip' }).click();
  await app.getByLabel('E-mail address').fill(email);
  await app.getByRole('button', { name: 'Send me a code' }).click();
  await app.getByLabel('Six-digit code').waitFor();
  await app.getByLabel('Six-digit code').fill(await readSignInCode(stack, email));
}

/** Submits the enrolment form with a date of birth of 14 March 1961. */
export async function submitEnrolment(app: Page, participantCode: string) {
  await app.getByLabel('Participant code').fill(participantCode);
  await app.getByLabel('Day', { exact: true }).fill('14');
  await app.getByLabel('Month').fill('3');
  await app.getByLabel('Year').fill('1961');
  const acceptance = app.getByRole('checkbox', { name: /privacy notice/ });
  if (!(await acceptance.isChecked())) await acceptance.click();
  await app.getByRole('button', { name: 'Ask to join' }).click();
}
