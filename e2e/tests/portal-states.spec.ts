import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { buildItem, saveEntry } from '../support/writes';

/** `request` is the path of the API request that fills the screen. */
const PAGES = [
  { name: 'start', path: '/', request: '/me' },
  { name: 'inbox', path: '/alerts', request: '/alerts' },
  { name: 'account', path: '/account', request: '/passkeys' },
  { name: 'export-history', path: '/exports', request: '/exports' },
  { name: 'site-staff', path: '/site/staff', request: '/site/staff' },
  { name: 'content', path: '/content', request: '/guidance/items' },
  { name: 'site', path: '/site', request: '/site' },
  { name: 'roster', path: '/roster', request: '/roster' },
  { name: 'enrolment', path: '/enrolment', request: '/enrolments' },
  { name: 'schedule', path: '/schedule', request: '/schedule' },
  { name: 'survey', path: '/survey', request: '/survey-question-sets' },
];

/** `resource` is the last segment of that request's path. */
const TABS = [
  { name: 'timeline', resource: 'timeline' },
  { name: 'vitals', resource: 'vitals' },
  { name: 'missions', resource: 'missions' },
  { name: 'surveys', resource: 'surveys' },
  { name: 'reports', resource: 'reports' },
  { name: 'schedule', resource: 'events' },
  { name: 'cycles', resource: 'cycles' },
  { name: 'calls', resource: 'calls' },
  { name: 'manage', resource: 'enrolment' },
];

/** Holds the requests to `pathname` until `failRequests` is called, and fails them from then on. */
function holdRequests(pathname: string) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const prepare = async (page: Page) => {
    // The client's own timeout would end the loading state on a slow machine.
    await page.addInitScript(
      "Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })",
    );
    await page.route(
      (url) => url.pathname === pathname,
      (route) => failure.then(() => route.abort()),
    );
  };
  return { prepare, failRequests };
}

async function checkLoadingAndError(portal: Page, name: string, failRequests: () => void) {
  await expect(portal.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await checkScreen(portal, `${name}-loading`);

  failRequests();

  await expect(portal.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen(portal, `${name}-error`);
}

for (const { name, path, request } of PAGES) {
  test(`the ${name} page shows loading, then its failure`, async ({ site, openPortal }) => {
    const { prepare, failRequests } = holdRequests(request);
    const portal = await openPortal(site.coordinator, { path, prepare });

    await checkLoadingAndError(portal, name, failRequests);
  });
}

for (const { name, resource } of TABS) {
  test(`a patient's ${name} tab shows loading, then its failure`, async ({ site, openPortal }) => {
    const { participantId } = await site.createPatient();
    const { prepare, failRequests } = holdRequests(`/participants/${participantId}/${resource}`);
    const path = `/patients/${participantId}/${name}`;
    const portal = await openPortal(site.clinician, { path, prepare });
    await portal.getByRole('tabpanel').waitFor();

    await checkLoadingAndError(portal, `patient-${name}`, failRequests);
  });
}

test("the tab's title counts the open alerts", async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician);

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect(portal).toHaveTitle('1 open alert · Patients · Calendula');
});

test('an alert count that failed to load is retried without an event', async ({
  site,
  openPortal,
}) => {
  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);
  const portal = await openPortal(site.clinician, {
    prepare: (page) => page.route('**/alerts/count', (route) => route.abort()),
  });
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();
  await expect(portal.getByRole('link', { name: 'Alerts Unknown' })).toBeVisible();
  await checkScreen(portal, 'alerts-count-unknown');

  await portal.unrouteAll();

  await expect(portal.getByRole('link', { name: 'Alerts 1' })).toBeVisible();
});

test('an alert that opened while the portal was not live is announced', async ({
  site,
  openPortal,
}) => {
  let isReachable = true;
  let closeSocket = async () => {};
  const portal = await openPortal(site.clinician, {
    path: '/schedule',
    prepare: (page) =>
      page.routeWebSocket(/socket\.io/, (socket) => {
        if (!isReachable) return socket.close();
        socket.connectToServer();
        closeSocket = () => socket.close();
      }),
  });
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();
  isReachable = false;
  await closeSocket();
  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  isReachable = true;

  await expect(portal.getByText('The portal is live again, and an alert is open')).toBeVisible();
});

test('a chunk that a deployment removed leaves the alert on screen', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 3)]);

  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}`,
    prepare: (page) => page.route('**/CurrentCyclePanels-*.js', (route) => route.abort()),
  });

  await expect(portal.getByRole('button', { name: 'Reload' })).toBeVisible();
  await expect(portal.getByRole('button', { name: 'Acknowledge' })).toBeVisible();
  await checkScreen(portal, 'patients-chunk-missing');
});

test('a page that crashes leaves the alert count running', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, {
    path: '/schedule',
    prepare: (page) => page.route('**/SchedulePage-*.js', (route) => route.abort()),
  });
  await expect(portal.getByText('This page stopped working')).toBeVisible();
  await checkScreen(portal, 'crash');

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect(portal.getByRole('link', { name: 'Alerts 1' })).toBeVisible();
});

test('an unknown address leads back to the patients', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, { path: '/wards' });
  await expect(portal.getByText('Page not found')).toBeVisible();
  await checkScreen(portal, 'not-found');

  await portal.getByRole('link', { name: 'Go to Patients' }).click();

  await expect(portal.getByText('No patients yet')).toBeVisible();
});

test("another care team's patient is refused", async ({ site, openPortal }) => {
  const { participantId } = await site.createPatient();
  const colleague = await site.createStaff('clinician', 'Dr Samir Haddad');

  const portal = await openPortal(colleague, { path: `/patients/${participantId}` });

  await expect(portal.getByText('You cannot open this patient')).toBeVisible();
  await checkScreen(portal, 'patients-refused');
});

test('a list that failed to refresh stays under a warning until a retry succeeds', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician);
  await expect(portal.getByRole('link', { name: 'Margaret Ellis' })).toBeVisible();
  await portal.route('**/participants?*', (route) => route.abort());

  await saveEntry(patient, []);

  await expect(portal.getByRole('alert')).toContainText('may be out of date');
  await expect(portal.getByRole('link', { name: 'Margaret Ellis' })).toBeVisible();
  await checkScreen(portal, 'patients-stale');
  await portal.unrouteAll();
  await portal.getByRole('button', { name: 'Try again' }).click();
  await expect(portal.getByRole('img', { name: 'Today: Grade 0' })).toBeVisible();
});

test("a tablet's menu opens a page and closes", async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { viewport: { width: 820, height: 1100 } });
  await portal.getByRole('button', { name: 'Menu' }).click();
  await checkScreen(portal, 'tablet-menu');

  await portal.getByRole('link', { name: 'Roster' }).click();

  await expect(portal.getByText('The roster is empty')).toBeVisible();
  await expect(portal.getByRole('link', { name: 'Roster' })).toBeHidden();
});

test('a patient with no symptoms has no missions', async ({ site, openPortal }) => {
  const { participantId } = await site.createPatient();

  const portal = await openPortal(site.clinician, { path: `/patients/${participantId}/missions` });

  await expect(portal.getByText('No missions yet')).toBeVisible();
  await checkScreen(portal, 'patient-missions-empty');
});

for (const { name, message } of [
  { name: 'enrolment', message: 'Nobody here matches' },
  { name: 'roster', message: 'No row matches' },
]) {
  test(`a search of the ${name} page says when nothing matches`, async ({ site, openPortal }) => {
    await site.createPatient({ status: 'pending' });
    const portal = await openPortal(site.coordinator, { path: `/${name}` });

    await portal.getByRole('searchbox').fill('Whitfield');

    await expect(portal.getByText(message)).toBeVisible();
    await checkScreen(portal, `${name}-no-match`);
  });
}
