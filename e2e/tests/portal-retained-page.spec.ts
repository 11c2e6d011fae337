import type { Page } from '@playwright/test';
import path from 'node:path';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { ROOT_DIRECTORY } from '../support/paths';
import { installSocketFake, signInAgain, waitUntilLive } from '../support/portal';
import { planCycleAround } from '../support/reportCycles';
import type { Person, Site } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

const NOTE = 'Advised sips of water.';
const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'backend/internal/guidance/starter/images/sleep.png');

const getNote = (portal: Page) => portal.getByRole('textbox', { name: 'Note' });

/** Creates a patient with an open alert, and returns the path of her page. */
async function createAlertedPatient(site: Site) {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 3)]);
  return `/patients/${patient.participantId}`;
}

async function startAcknowledgement(portal: Page) {
  await waitUntilLive(portal);
  await portal.getByRole('button', { name: 'Acknowledge' }).click();
  await portal.getByLabel('Advised by phone').check();
  await getNote(portal).fill(NOTE);
}

function submitAcknowledgement(portal: Page) {
  return portal.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click();
}

function waitUntilSignedOut(portal: Page) {
  return expect(portal.getByText('You have been signed out of Calendula')).toBeVisible();
}

async function endSession(portal: Page, staff: Person) {
  await staff.api.post('/auth/sign-out');
  await waitUntilSignedOut(portal);
}

test('an acknowledgement typed before the session ended can be saved after signing in', async ({
  stack,
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, { path: await createAlertedPatient(site) });
  await startAcknowledgement(portal);
  await endSession(portal, site.clinician);

  await signInAgain(portal, stack, site.clinician);
  await expect(getNote(portal)).toHaveValue(NOTE);
  await checkScreen(portal, 'session-restored');
  await submitAcknowledgement(portal);

  await expect(portal.getByRole('region', { name: 'Past alerts' })).toContainText(NOTE);
});

test('the signed-out document holds no patient data or typed text', async ({
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, { path: await createAlertedPatient(site) });
  await startAcknowledgement(portal);

  await endSession(portal, site.clinician);

  expect(await portal.content()).not.toMatch(/Margaret Ellis|Nausea|sips of water/);
  await checkScreen(portal, 'session-ended-in-dialog');
});

test('a save that finds the session ended keeps its text and says to try again', async ({
  stack,
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, {
    path: await createAlertedPatient(site),
    prepare: installSocketFake,
  });
  await startAcknowledgement(portal);
  await site.clinician.api.post('/auth/sign-out');
  await submitAcknowledgement(portal);
  await waitUntilSignedOut(portal);

  await signInAgain(portal, stack, site.clinician);

  await expect(portal.getByRole('dialog')).toContainText('this did not go through. Try again.');
  await expect(getNote(portal)).toHaveValue(NOTE);
});

test('an annotation is retained for an hour while signed out', async ({
  stack,
  site,
  openPortal,
}) => {
  let sendEvent: Awaited<ReturnType<typeof installSocketFake>> | undefined;
  const portal = await openPortal(site.clinician, {
    path: await createAlertedPatient(site),
    prepare: async (page) => {
      await page.clock.install();
      sendEvent = await installSocketFake(page);
    },
  });
  await waitUntilLive(portal);
  await portal.getByRole('button', { name: 'Add note' }).click();
  await getNote(portal).fill(NOTE);
  await site.clinician.api.post('/auth/sign-out');
  sendEvent?.('account:changed', {});
  await waitUntilSignedOut(portal);

  await portal.clock.fastForward('01:00:00');
  await signInAgain(portal, stack, site.clinician);

  await expect(getNote(portal)).toHaveValue(NOTE);
});

test('a guidance edit returns as it was left', async ({ stack, site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/content/items/new' });
  const removeButton = portal.getByRole('button', { name: 'Remove picture' });
  await waitUntilLive(portal);
  await portal.getByLabel('Title', { exact: true }).fill('Resting well');
  await portal.locator('input[type=file]').setInputFiles(IMAGE_PATH);
  await removeButton.click();
  await endSession(portal, site.coordinator);

  await signInAgain(portal, stack, site.coordinator);

  await waitUntilLive(portal);
  await expect(portal.getByLabel('Title', { exact: true })).toHaveValue('Resting well');
  await expect(removeButton).toBeHidden();
});

test('a chart is drawn again after signing in', async ({ stack, site, openPortal }) => {
  const patient = await site.createPatient();
  await planCycleAround(site, patient, 3);
  await saveEntry(patient, []);
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });
  const dot = portal.getByRole('img', { name: /^Emotional temperature/ }).locator('circle');
  await waitUntilLive(portal);
  await expect(dot).toBeVisible();
  await endSession(portal, site.clinician);

  await signInAgain(portal, stack, site.clinician);

  await waitUntilLive(portal);
  await expect(dot).toBeVisible();
});

test('an alert that opened while signed out shows after signing in', async ({
  stack,
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, { path: '/alerts' });
  await waitUntilLive(portal);
  await endSession(portal, site.clinician);
  await createAlertedPatient(site);

  await signInAgain(portal, stack, site.clinician);

  await expect(portal.getByText('Urgent: Nausea grade 3')).toBeVisible();
});

test('another person who signs in gets the page without the typed text', async ({
  stack,
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, { path: await createAlertedPatient(site) });
  await startAcknowledgement(portal);
  await endSession(portal, site.clinician);

  await portal.getByLabel('Work e-mail').fill(site.coordinator.email);
  await signInAgain(portal, stack, site.coordinator);

  await expect(portal.getByRole('heading', { name: 'Margaret Ellis' })).toBeVisible();
  await expect(portal.getByRole('dialog')).toBeHidden();
  await portal.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(getNote(portal)).toHaveValue('');
});

test('another person who signs in from a second tab sees none of the retained data', async ({
  stack,
  site,
  openPortal,
}) => {
  const colleague = await site.createStaff('clinician', 'Tom Baker');
  await createAlertedPatient(site);
  const portal = await openPortal(site.clinician, { path: '/alerts' });
  await startAcknowledgement(portal);
  await endSession(portal, site.clinician);
  // With no response to replace it, a retained list would stay on screen.
  await portal.route('**/alerts?*', () => {});

  await portal
    .context()
    .addCookies([{ name: 'calendula_session', value: colleague.token, url: stack.apiUrl }]);
  await portal.evaluate(() => dispatchEvent(new Event('visibilitychange')));

  await expect(portal.getByRole('link', { name: 'Tom Baker' })).toBeVisible();
  expect(await portal.content()).not.toMatch(/Margaret Ellis|sips of water/);
});
