import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { installNotificationFake } from '../support/portal';
import { signInToDemo } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

test("a repeated alert shows yesterday's outcome in the inbox", async ({ stack, openPortal }) => {
  const portal = await openPortal(await signInToDemo(stack, 'nurse@example.org'), {
    path: '/alerts',
  });

  await expect(portal.getByRole('article', { name: /Joan Whitfield/ })).toContainText(
    'The day before: Advised by phone',
  );
  await checkScreen(portal, 'alerts-inbox');
});

test('a clinician acknowledges an alert with its outcome', async ({ site, openPortal }) => {
  await saveEntry(await site.createPatient(), [buildItem('fever', 4)]);
  const portal = await openPortal(site.clinician, { path: '/alerts' });
  await expect(portal.getByRole('article')).toContainText('07700 900123');
  await expect(portal.getByRole('link', { name: 'Alerts 1' })).toBeVisible();

  await portal.getByRole('button', { name: 'Acknowledge' }).click();
  const dialog = portal.getByRole('dialog');
  await dialog.getByLabel('Sent to emergency care').check();
  await dialog.getByLabel('Note').fill('Ambulance called.');
  await checkScreen(portal, 'alerts-acknowledge');
  await dialog.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(portal.getByText('No open alerts')).toBeVisible();
  await checkScreen(portal, 'alerts-empty');
  await portal.getByText('Acknowledged', { exact: true }).click();
  await expect(portal.getByRole('article')).toContainText(
    /Sent to emergency care.*Ambulance called.*Grace Adeyemi/,
  );
  await checkScreen(portal, 'alerts-acknowledged');
});

test('a cause that arrives while the dialog is open is shown before it can be acknowledged', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 3)]);
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });
  await portal.getByRole('button', { name: 'Acknowledge' }).click();
  const dialog = portal.getByRole('dialog');
  await dialog.getByLabel('Advised by phone').check();
  await dialog.getByLabel('Note').fill('Sips of water.');

  await saveEntry(patient, [buildItem('fever', 4)]);
  await dialog.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(dialog).toContainText('something new or worse');
  await expect(dialog).toContainText('Emergency: Fever or chills grade 4');
  await expect(dialog.getByLabel('Note')).toHaveValue('Sips of water.');
  await checkScreen(portal, 'alerts-changed');
  await dialog.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(portal.getByRole('region', { name: 'Past alerts' })).toContainText('Sips of water.');
});

test('a new alert gives a browser notification without health details', async ({
  site,
  openPortal,
}) => {
  const shown: string[] = [];
  const portal = await openPortal(site.clinician, {
    path: '/alerts',
    prepare: (page) => installNotificationFake(page, shown),
  });
  await portal.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect
    .poll(() => shown)
    .toEqual(['A participant needs attention. Open Calendula to see the alert.']);
});

test('without notifications, a message on another page leads to the inbox', async ({
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, { path: '/account' });
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);
  await expect(portal.getByText('A participant needs attention')).toBeVisible();
  await checkScreen(portal, 'alerts-message');
  await portal.getByRole('button', { name: 'Open the inbox' }).click();

  await expect(portal.getByRole('article')).toContainText('Nausea grade 3');
});

test('an inbox that fails to load never looks empty', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, {
    path: '/alerts',
    prepare: async (page) => {
      await page.addInitScript("globalThis.Notification = { permission: 'denied' }");
      await page.route('**/alerts?*', (route) => route.abort());
    },
  });

  await expect(portal.getByText('This could not be loaded')).toBeVisible();
  await checkScreen(portal, 'alerts-error');
});
