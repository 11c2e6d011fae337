import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { buildItem, saveEntry } from '../support/writes';

/** `request` is the path of the API request that fills the screen. */
const PAGES = [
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
});
