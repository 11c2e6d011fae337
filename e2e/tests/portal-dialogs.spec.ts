import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';

let portal: Page;

const getButton = (name: string) => portal.getByRole('button', { name, exact: true });
const getCodeField = () => portal.getByLabel('Participant code');

test.beforeEach(async ({ site, openPortal }) => {
  portal = await openPortal(site.coordinator);
  await portal.getByRole('link', { name: 'Roster' }).click();
  await getButton('Add row').press('Enter');
  await expect(getCodeField()).toBeFocused();
});

test('an untouched dialog closes on Escape, and returns the focus to its button', async () => {
  await portal.keyboard.press('Escape');

  await expect(getButton('Add row')).toBeFocused();
});

test('Escape asks before it discards typed text, and a second Escape keeps it', async () => {
  await getCodeField().fill('LDN-0300');

  await portal.keyboard.press('Escape');
  await expect(getButton('Keep editing')).toBeFocused();
  await checkScreen(portal, 'dialog-discard');
  await portal.keyboard.press('Escape');

  await expect(getCodeField()).toBeFocused();
  await expect(getCodeField()).toHaveValue('LDN-0300');
});

test('discarding closes both dialogs', async () => {
  await getCodeField().fill('LDN-0300');
  await getButton('Close').click();

  await getButton('Discard').click();

  await expect(portal.getByRole('dialog')).toHaveCount(0);
  await expect(getButton('Add row')).toBeFocused();
});

test("the browser's Back button asks before it discards typed text", async () => {
  await getCodeField().fill('LDN-0300');

  await portal.evaluate('history.back()');
  await getButton('Keep editing').click();

  await expect(getCodeField()).toHaveValue('LDN-0300');
});

test('an invalid form moves the focus to its first error', async () => {
  await getCodeField().fill('LDN-0300');

  await getButton('Save').click();

  await expect(portal.getByLabel('Date of birth')).toBeFocused();
  await checkScreen(portal, 'roster-row-invalid');
});

test('a save that fails is shown, and keeps the typed text', async () => {
  await getCodeField().fill('LDN-0300');
  await portal.getByLabel('Date of birth').fill('1961-03-14');
  await portal.route('**/roster', (route) => route.abort());

  await getButton('Save').click();

  await expect(portal.getByRole('dialog').getByRole('alert')).toContainText('cannot be reached');
  await expect(getCodeField()).toHaveValue('LDN-0300');
  await checkScreen(portal, 'dialog-offline');
});
