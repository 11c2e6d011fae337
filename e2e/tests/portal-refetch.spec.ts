import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { installSocketFake, waitUntilLive } from '../support/portal';
import { buildItem, saveEntry } from '../support/writes';

type SendEvent = Awaited<ReturnType<typeof installSocketFake>>;

const SAVE_COUNT = 30;

/** Loads the portal at `path` with a fake socket, and stops its clock once it is idle. */
async function loadPausedPortal(portal: Page, path: string): Promise<SendEvent> {
  await portal.clock.install();
  const sendEvent = await installSocketFake(portal);
  await portal.goto(`/portal${path}`, { waitUntil: 'networkidle' });
  await waitUntilLive(portal);
  await portal.clock.pauseAt(Date.now() + 10_000);
  return sendEvent;
}

/** Returns a function that counts the requests for `path` from now on. */
function trackRequests(portal: Page, path: string) {
  let requestCount = 0;
  portal.on('request', (request) => {
    if (new URL(request.url()).pathname === path) requestCount++;
  });
  return () => requestCount;
}

/** Sends `entry:saved` events one by one, leaving the time of a round trip between them. */
async function sendSaveEvents(portal: Page, sendEvent: SendEvent) {
  for (let index = 0; index < SAVE_COUNT; index++) {
    sendEvent('entry:saved', {});
    await portal.evaluate(() => fetch('/readyz').then(() => {}));
  }
}

for (const { path, apiPath } of [
  { path: '/patients', apiPath: '/participants' },
  { path: '/patients', apiPath: '/caseload' },
  { path: '/alerts', apiPath: '/alerts' },
]) {
  test(`a burst of saves requests ${apiPath} once at its start and once after it`, async ({
    site,
    openPortal,
  }) => {
    const portal = await openPortal(site.clinician);
    const sendEvent = await loadPausedPortal(portal, path);
    const countRequests = trackRequests(portal, apiPath);

    await sendSaveEvents(portal, sendEvent);
    expect(countRequests()).toBe(1);

    await portal.clock.runFor(1_000);
    await expect.poll(countRequests).toBe(2);
  });
}

test('an alert during a burst of saves shows without waiting for the throttle', async ({
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician);
  const sendEvent = await loadPausedPortal(portal, '/alerts');
  await sendSaveEvents(portal, sendEvent);

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);
  sendEvent('alert:open', {});

  // Rendering needs timers to fire. These steps add up to far less than the throttle's interval.
  await expect
    .poll(async () => {
      await portal.clock.runFor(1);
      return portal.getByText('Urgent: Nausea grade 3').isVisible();
    })
    .toBe(true);
});
