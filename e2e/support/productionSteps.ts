import { createApiClient } from '@calendula/common';
import { expect, type Page } from '@playwright/test';
import { downloadArchive } from './productionArchive';
import type { ProductionStack } from './productionStack';

export const COORDINATOR_EMAIL = 'helen@example.org';
export const CLINICIAN_EMAIL = 'grace@example.org';
export const PATIENT_EMAIL = 'margaret@example.org';
export const PARTICIPANT_CODE = 'LDN-0042';

async function readSignInCode(production: ProductionStack, email: string) {
  const bodies = (await production.listMessages(email)).map((message) => message.Body);
  return [...bodies.join().matchAll(/code is (\d{6})/g)].at(-1)?.[1] ?? '';
}

export async function signInToPortal(portal: Page, production: ProductionStack, email: string) {
  await portal.goto('/portal/');
  await portal.getByLabel('Work e-mail').fill(email);
  await portal.getByRole('button', { name: 'Send code' }).click();
  // The server has delivered the e-mail by the time that it answers.
  await portal.getByLabel('Six-digit code').waitFor();
  await portal.getByLabel('Six-digit code').fill(await readSignInCode(production, email));
  await portal.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();
}

export async function signInAsPatient(app: Page, production: ProductionStack) {
  await app.goto('/');
  await app.getByRole('button', { name: 'Continue with e-mail' }).click();
  await app.getByRole('button', { name: 'Skip' }).click();
  await app.getByLabel('E-mail address').fill(PATIENT_EMAIL);
  await app.getByRole('button', { name: 'Send me a code' }).click();
  await app.getByLabel('Six-digit code').waitFor();
  await app.getByLabel('Six-digit code').fill(await readSignInCode(production, PATIENT_EMAIL));
}

/** Returns a client with the session that the app holds. */
export async function createPatientClient(app: Page, baseUrl: string) {
  const token = await app.evaluate(() => localStorage.getItem('dev/token'));
  return createApiClient({ baseUrl, getHeaders: () => ({ Authorization: `Bearer ${token}` }) });
}

async function submitDialog(
  portal: Page,
  valuesByLabel: Record<string, string>,
  submitLabel: string,
) {
  const dialog = portal.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel))
    await dialog.getByLabel(label).fill(value);
  await dialog.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect(dialog).toBeHidden();
}

export async function completeSiteSetup(portal: Page) {
  await portal.getByRole('link', { name: 'Set the 24-hour number' }).click();
  await portal.getByRole('button', { name: 'Edit Urgent help' }).click();
  await submitDialog(
    portal,
    {
      '24-hour number': '020 7946 0123',
      'Emergency number': '999',
      "Trial staff's number": '020 7946 0456',
    },
    'Save',
  );
  await portal.getByRole('link', { name: "Record the investigator's approval" }).click();
  await portal.getByRole('button', { name: 'Record approval' }).click();
  await submitDialog(
    portal,
    { Investigator: 'Professor Ada Okafor', 'Approved on': '2024-05-01' },
    'Save',
  );
  await portal.goto('/portal/site/staff');
  await portal.getByRole('button', { name: 'Invite staff' }).click();
  await submitDialog(
    portal,
    { 'Full name': 'Grace Adeyemi', 'Work e-mail': CLINICIAN_EMAIL },
    'Send invitation',
  );
}

export async function importRoster(portal: Page) {
  await portal.goto('/portal/roster');
  await portal.getByRole('button', { name: 'Import file' }).click();
  const fileChooser = portal.waitForEvent('filechooser');
  await portal.getByRole('button', { name: 'Choose file' }).click();
  const buffer = Buffer.from(`Participant code,Date of birth\n${PARTICIPANT_CODE},1961-03-14\n`);
  await (await fileChooser).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer });
  await submitDialog(portal, {}, 'Import');
}

export async function approveEnrolment(portal: Page) {
  await portal.goto('/portal/enrolment');
  await portal.getByRole('button', { name: 'Approve' }).click();
  await portal.getByRole('dialog').getByRole('checkbox', { name: 'Grace Adeyemi' }).check();
  await submitDialog(
    portal,
    { 'Full name': 'Margaret Ellis', 'Phone number': '07700 900123' },
    'Approve',
  );
}

export async function acknowledgeAlert(portal: Page) {
  await portal.goto('/portal/alerts');
  await expect(portal.getByRole('article')).toContainText('Temperature 38.4 °C');
  await portal.getByRole('button', { name: 'Acknowledge' }).click();
  await portal.getByRole('dialog').getByLabel('Sent to emergency care').check();
  await submitDialog(portal, { Note: 'On her way to the ward.' }, 'Acknowledge');
}

export async function exportAllFormats(portal: Page) {
  await portal.goto('/portal/exports');
  const exportFormat = async (name: string) => {
    await portal.getByRole('radio', { name }).click();
    return downloadArchive(portal, 'Download ZIP');
  };
  return {
    csv: await exportFormat('Tidy CSV'),
    sdtm: await exportFormat('SDTM-shaped'),
    fhir: await exportFormat('FHIR R4'),
  };
}
