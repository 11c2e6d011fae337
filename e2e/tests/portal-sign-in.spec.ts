import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { readSignInCode } from '../support/site';

test('a clinician signs in with an e-mailed code', async ({ stack, site, openPortal }) => {
  const portal = await openPortal();
  await portal.getByLabel('Work e-mail').fill(site.clinician.email.toUpperCase());
  await checkScreen(portal, 'sign-in');
  await portal.getByRole('button', { name: 'Send code' }).click();
  await portal.getByLabel('Six-digit code').fill(await readSignInCode(stack, site.clinician.email));
  await checkScreen(portal, 'sign-in-code');
  await portal.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(portal.getByText('Live', { exact: true })).toBeVisible();
});

test('a wrong code is explained', async ({ stack, site, openPortal }) => {
  const portal = await openPortal();
  await portal.getByLabel('Work e-mail').fill(site.clinician.email);
  await portal.getByRole('button', { name: 'Send code' }).click();
  const code = await readSignInCode(stack, site.clinician.email);

  await portal.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await portal.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(portal.getByText('That code is not right.')).toBeVisible();
  await checkScreen(portal, 'sign-in-wrong-code');
});

test('signing out ends the session', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician);

  await portal.getByRole('button', { name: 'Sign out' }).click();

  await expect(portal.getByLabel('Work e-mail')).toBeVisible();
  await expect(site.clinician.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('the portal warns while it is not live', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, {
    prepare: (page) => page.routeWebSocket(/socket\.io/, (socket) => socket.close()),
  });

  await expect(portal.getByText('This page is not live')).toBeVisible();
  await checkScreen(portal, 'not-live');
});

test("a clinician cannot open a coordinator's page", async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, { path: '/enrolment' });

  await expect(portal.getByText('For coordinators only')).toBeVisible();
  await checkScreen(portal, 'coordinator-only');
});
