import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  installNotificationFake,
  installSocketFake,
  signInAgain,
  waitUntilLive,
} from '../support/portal';
import type { Person } from '../support/site';
import type { Stack } from '../support/stack';
import { buildItem, saveEntry } from '../support/writes';

function setSessionLifetime(stack: Stack, staff: Person, interval: string) {
  return stack.runSql(
    'UPDATE session SET expires_at = now() + $2::interval WHERE account_id = $1',
    [staff.accountId, interval],
  );
}

const getWarning = (portal: Page) => portal.getByText(/Your session ends at \d\d?:\d\d/);

test('the warning appears 30 minutes before the session ends', async ({
  stack,
  site,
  openPortal,
}) => {
  await setSessionLifetime(stack, site.clinician, '40 minutes');
  const portal = await openPortal(site.clinician, {
    prepare: (page) => Promise.all([page.clock.install(), installSocketFake(page)]),
  });
  await waitUntilLive(portal);
  await expect(getWarning(portal)).toBeHidden();

  await portal.clock.fastForward('11:00');

  await expect(getWarning(portal)).toBeVisible();
  await expect(portal).toHaveTitle('Sign in again · Patients · Calendula');
  await checkScreen(portal, 'session-ending');
});

test('signing in again keeps what was typed on the page', async ({ stack, site, openPortal }) => {
  await setSessionLifetime(stack, site.coordinator, '20 minutes');
  const portal = await openPortal(site.coordinator, { path: '/content/items/new' });
  await portal.getByLabel('Title', { exact: true }).fill('Resting well');
  await portal.getByRole('button', { name: 'Sign in again' }).click();
  await expect(portal.getByLabel('Work e-mail')).toHaveValue(site.coordinator.email);
  await checkScreen(portal, 'session-renewal');

  await signInAgain(portal, stack, site.coordinator);

  await expect(getWarning(portal)).toBeHidden();
  await expect(portal.getByLabel('Title', { exact: true })).toHaveValue('Resting well');
});

test('alerts arrive after the first session has ended', async ({ stack, site, openPortal }) => {
  await setSessionLifetime(stack, site.clinician, '20 minutes');
  const portal = await openPortal(site.clinician);
  await portal.getByRole('button', { name: 'Sign in again' }).click();
  await signInAgain(portal, stack, site.clinician);
  await expect(getWarning(portal)).toBeHidden();

  await site.clinician.api.post('/auth/sign-out');
  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect(portal.getByText('Urgent: Nausea grade 3')).toBeVisible();
});

test('a session that the server ends is announced to another tab too', async ({
  site,
  openPortal,
}) => {
  const shown: string[] = [];
  const portal = await openPortal(site.clinician, {
    prepare: (page) => installNotificationFake(page, shown, 'granted'),
  });
  await waitUntilLive(portal);

  await site.clinician.api.post('/auth/sign-out');

  await expect(portal.getByRole('alert')).toContainText('You have been signed out of Calendula');
  await expect(portal).toHaveTitle('Signed out · Sign in · Calendula');
  await expect.poll(() => shown).toEqual([expect.stringContaining('You have been signed out')]);
  await checkScreen(portal, 'session-ended');
});

test('signing in after the session has ended returns to the page', async ({
  stack,
  site,
  openPortal,
}) => {
  const { participantId } = await site.createPatient();
  const portal = await openPortal(site.clinician, { path: `/patients/${participantId}` });
  await waitUntilLive(portal);
  await site.clinician.api.post('/auth/sign-out');

  await signInAgain(portal, stack, site.clinician);

  await expect(portal.getByRole('heading', { name: 'Margaret Ellis' })).toBeVisible();
});
