import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { buildItem, saveEntry } from '../support/writes';

const MAX_TAB_PRESS_COUNT = 40;

async function pressTabUntilFocused(portal: Page, target: Locator) {
  await target.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await portal.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('a nurse opens a patient and acknowledges an alert by keyboard alone', async ({
  site,
  openPortal,
}) => {
  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);
  const portal = await openPortal(site.clinician);
  const dialog = portal.getByRole('dialog');

  await pressTabUntilFocused(portal, portal.getByRole('link', { name: 'Margaret Ellis' }));
  await portal.keyboard.press('Enter');
  await pressTabUntilFocused(portal, portal.getByRole('button', { name: 'Acknowledge' }));
  await portal.keyboard.press('Enter');
  await pressTabUntilFocused(portal, dialog.getByLabel('Advised by phone'));
  await portal.keyboard.press('Space');
  await pressTabUntilFocused(portal, dialog.getByRole('button', { name: 'Acknowledge' }));
  await portal.keyboard.press('Enter');

  await expect(portal.getByRole('region', { name: 'Past alerts' })).toContainText(
    'Advised by phone',
  );
});

test('a coordinator approves an applicant by keyboard alone', async ({ site, openPortal }) => {
  const applicant = await site.createPatient({ status: 'pending', careTeamIds: [] });
  const portal = await openPortal(site.coordinator);
  const dialog = portal.getByRole('dialog');

  await pressTabUntilFocused(portal, portal.getByRole('link', { name: 'Enrolment 1' }));
  await portal.keyboard.press('Enter');
  await pressTabUntilFocused(portal, portal.getByRole('button', { name: 'Approve' }));
  await portal.keyboard.press('Enter');
  await pressTabUntilFocused(portal, dialog.getByLabel('Grace Adeyemi'));
  await portal.keyboard.press('Space');
  await pressTabUntilFocused(portal, dialog.getByRole('button', { name: 'Approve' }));
  await portal.keyboard.press('Enter');

  await expect(portal.getByText('Nobody is waiting')).toBeVisible();
  expect((await applicant.api.get('/me')).participant).toMatchObject({ status: 'active' });
});

test('a coordinator plans cycles by keyboard alone', async ({ site, openPortal }) => {
  await site.createPatient();
  const portal = await openPortal(site.coordinator);

  await pressTabUntilFocused(portal, portal.getByRole('link', { name: 'Margaret Ellis' }));
  await portal.keyboard.press('Enter');
  await pressTabUntilFocused(portal, portal.getByRole('tab', { name: 'Timeline' }));
  for (const name of ['Manage', 'Calls', 'Cycles']) {
    await portal.keyboard.press('ArrowLeft');
    await expect(portal.getByRole('tab', { name, selected: true })).toBeFocused();
  }
  await pressTabUntilFocused(portal, portal.getByRole('button', { name: 'Plan cycles' }));
  await portal.keyboard.press('Enter');
  await expect(portal.getByLabel('Regimen')).toBeFocused();
  await portal.keyboard.type('AC');
  await portal.keyboard.press('Enter');

  await expect(portal.getByRole('row', { name: /Cycle 4 AC/ })).toBeVisible();
});
