import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { checkRequestStates } from '../support/requestStates';
import { readSignInCode } from '../support/site';

async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('a portal passkey is offered after a code sign-in, and signs in after a server restart', async ({
  stack,
  site,
  openPortal,
}) => {
  const portal = await openPortal(undefined, {
    path: '/account',
    prepare: addVirtualAuthenticator,
  });
  await portal.getByLabel('Work e-mail').fill(site.clinician.email);
  await pressButton(portal, 'Send code');
  await portal.getByLabel('Six-digit code').fill(await readSignInCode(stack, site.clinician.email));
  await pressButton(portal, 'Sign in');
  await expect(portal.getByText('No passkeys yet')).toBeVisible();
  await checkScreen(portal, 'passkey-offer');
  await pressButton(portal, 'Set up a passkey');
  await expect(portal.getByText('Not used yet')).toBeVisible();
  await pressButton(portal, 'Sign out');
  await expect(portal.getByLabel('Work e-mail')).toBeVisible();

  await stack.restartServer();
  await pressButton(portal, 'Use a passkey');

  await expect(portal.getByText(/Last used/)).toBeVisible();
  await checkScreen(portal, 'passkey-list');
});

test('a removed portal passkey no longer signs in', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, {
    path: '/account',
    prepare: addVirtualAuthenticator,
  });
  await pressButton(portal, 'Add a passkey');
  await pressButton(portal, /^Remove the passkey for/);
  await pressButton(portal, 'Remove passkey');
  await expect(portal.getByText('No passkeys yet')).toBeVisible();
  await pressButton(portal, 'Sign out');

  await pressButton(portal, 'Use a passkey');

  await expect(portal.getByText(/has been removed from your account/)).toBeVisible();
  await checkScreen(portal, 'passkey-refused');
});

test('a patient sets up a passkey on Today and uses it from Welcome', async ({
  stack,
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  const app = await openApp(patient, { prepare: addVirtualAuthenticator });
  await app.getByRole('button', { name: 'Keep using codes' }).scrollIntoViewIfNeeded();
  await checkScreen(app, 'passkey-offer');
  await pressButton(app, 'Set up a passkey');
  await expect(app.getByText(/Your passkey is ready/)).toBeVisible();
  await stack.runSql('DELETE FROM session WHERE account_id = $1', [patient.accountId]);
  await app.reload();
  await expect(app.getByRole('button', { name: 'Use a passkey' })).toBeVisible();
  await checkScreen(app, 'passkey-welcome');

  await pressButton(app, 'Use a passkey');

  await expect(app.getByRole('button', { name: 'Settings' })).toBeVisible();
});

test('a patient adds and removes a passkey in Settings', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    path: '/settings/passkeys',
    prepare: addVirtualAuthenticator,
  });
  await pressButton(app, 'Set up a passkey');
  await expect(app.getByText('Browser preview')).toBeVisible();
  await checkScreen(app, 'passkey-list');

  await pressButton(app, 'Remove the passkey for Browser preview');
  await expect(app.getByText('Remove this passkey?')).toBeVisible();
  await checkScreen(app, 'passkey-remove');
  await pressButton(app, 'Remove passkey');

  await expect(app.getByText('No passkeys yet')).toBeVisible();
  await expect(app.getByText('Remove this passkey?')).toBeHidden();
  await checkScreen(app, 'passkey-empty');
});

test("a patient's passkeys load after a failure and a retry", async ({ stack, site, openApp }) => {
  const patient = await site.createPatient();

  const app = await checkRequestStates({
    openScreen: (prepare) => openApp(patient, { path: '/settings/passkeys', prepare }),
    url: `${stack.apiUrl}/passkeys`,
    name: 'passkey',
  });

  await expect(app.getByText('No passkeys yet')).toBeVisible();
});

test('a phone without passkeys is pointed to e-mailed codes', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), {
    path: '/settings/passkeys',
    prepare: (page) => page.addInitScript('delete globalThis.PublicKeyCredential'),
  });

  await expect(app.getByText("This phone can't make passkeys.")).toBeVisible();
  await checkScreen(app, 'passkey-unsupported');
});

test('a passkey sign-in explains a missing connection', async ({ openApp }) => {
  const app = await openApp(undefined, {
    prepare: (page) => page.route('**/auth/passkey/challenge', (route) => route.abort()),
  });

  await pressButton(app, 'Use a passkey');

  await expect(app.getByText("We can't reach Calendula.")).toBeVisible();
  await checkScreen(app, 'passkey-welcome-offline');
});
