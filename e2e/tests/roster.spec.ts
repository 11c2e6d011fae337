import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';

/** Codes are unique across sites, and the tests share a database. */
const generateCode = () => `LDN-${randomUUID().slice(0, 6).toUpperCase()}`;

async function chooseFile(portal: Page, lines: string[]) {
  await portal.getByRole('button', { name: 'Import file' }).click();
  const fileChooser = portal.waitForEvent('filechooser');
  await portal.getByRole('button', { name: 'Choose file' }).click();
  const buffer = Buffer.from(['Participant code,Date of birth,Name', ...lines].join('\n'));
  await (await fileChooser).setFiles({ name: 'screening-log.csv', mimeType: 'text/csv', buffer });
}

test('an import asks for the order of day and month, and previews the rows', async ({
  site,
  openPortal,
}) => {
  await site.createPatient();
  const [newCode, storedCode] = [generateCode(), await site.createRosterRow()];
  const portal = await openPortal(site.coordinator, { path: '/roster' });
  await chooseFile(portal, [`${newCode},03/04/1961,Priya Nair`, `${storedCode},11/02/1974,`]);
  const importButton = portal.getByRole('button', { name: 'Import', exact: true });

  await expect(portal.getByText("Which comes first in this file's dates?")).toBeVisible();
  await expect(importButton).toBeDisabled();
  await portal.getByLabel('The day').check();
  await expect(portal.getByText('Was 14 Mar 1961')).toBeVisible();
  await checkScreen(portal, 'roster-preview');
  await importButton.click();

  await expect(portal.getByRole('dialog')).toBeHidden();
  await expect(portal.getByRole('row', { name: newCode })).toContainText('3 Apr 1961');
  await checkScreen(portal, 'roster');
});

test('a file with bad rows names each one and cannot be imported', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/roster' });
  await expect(portal.getByText('The roster is empty')).toBeVisible();
  await checkScreen(portal, 'roster-empty');

  await chooseFile(portal, ['A-1,1961-03-14', 'a-1,1974-11-23', 'A-3,1961-02-30']);

  await expect(portal.getByRole('row', { name: '3 A-1 is also in row 2.' })).toBeVisible();
  await expect(portal.getByRole('row', { name: '4 “1961-02-30” is not a date.' })).toBeVisible();
  await expect(portal.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await checkScreen(portal, 'roster-faults');
});

test('a row is added, corrected and removed', async ({ site, openPortal }) => {
  const code = generateCode();
  const portal = await openPortal(site.coordinator, { path: '/roster' });
  const dialog = portal.getByRole('dialog');

  await portal.getByRole('button', { name: 'Add row' }).click();
  await dialog.getByLabel('Participant code').fill(code.toLowerCase());
  await dialog.getByLabel('Date of birth').fill('1961-03-14');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await portal.getByRole('button', { name: `Edit ${code}`, exact: true }).click();
  await dialog.getByLabel('Date of birth').fill('1961-03-15');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(portal.getByRole('row', { name: code })).toContainText('15 Mar 1961');
  await portal.getByRole('button', { name: `Remove ${code}` }).click();
  await checkScreen(portal, 'roster-remove');
  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expect(portal.getByText('The roster is empty')).toBeVisible();
});
