import { parseIso, toIsoDate } from '@calendula/common';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const IDLE_MS = 30 * 60_000;

/**
 * Installs a clock at noon, and a socket that expects no pings. The real server pings in real time,
 * so its socket would time out, reconnect and refetch when the page's clock runs ahead.
 */
async function prepareIdlePage(page: Page) {
  await page.clock.install({ time: parseIso(`${toIsoDate(new Date())}T12:00`) });
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const handshake = { sid: 'engine', upgrades: [], pingInterval: IDLE_MS * 4, pingTimeout: 1 };
    socket.send(`0${JSON.stringify(handshake)}`);
    socket.onMessage(
      (packet) => String(packet).startsWith('40') && socket.send('40{"sid":"socket"}'),
    );
  });
}

/** Lets the page finish loading, runs its clock on, and returns the paths that it then requested. */
async function listIdleRequests(page: Page): Promise<string[]> {
  await page.waitForLoadState('networkidle');
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await page.clock.runFor(IDLE_MS);
  // Requests are reported in order, so this one shows that all earlier ones have been.
  await page.evaluate(() => fetch('/marker'));
  return paths;
}

test('an idle app sends no HTTP requests', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { prepare: prepareIdlePage });
  await expect(app.getByText('Before treatment')).toBeVisible();

  expect(await listIdleRequests(app)).toEqual(['/marker']);
});

test('an idle portal sends no HTTP requests', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, { prepare: prepareIdlePage });
  await expect(portal.getByText('Live', { exact: true })).toBeVisible();
  await expect(portal.getByText(patient.name)).toBeVisible();

  expect(await listIdleRequests(portal)).toEqual(['/marker']);
});
