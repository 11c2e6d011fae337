import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { installSocketFake, waitUntilLive } from '../support/portal';
import { buildItem, saveEntry } from '../support/writes';

const MINUTE_MS = 60_000;
const CHIME_NOTE_COUNT = 3;

/** Counts the notes that the page plays, and starts with audio blocked, as a browser does. */
function spyOnAudio(page: Page) {
  return page.addInitScript(`
    globalThis.noteCount = 0;
    globalThis.OscillatorNode = class extends OscillatorNode {
      start(time) { noteCount += 1; super.start(time); }
    };
    globalThis.AudioContext = class extends AudioContext {
      constructor() { super(); this.suspend(); }
    };`);
}

const countChimes = async (portal: Page) =>
  (await portal.evaluate<number>('noteCount')) / CHIME_NOTE_COUNT;

const getSoundButton = (portal: Page, name: string) => portal.getByRole('button', { name });

async function allowSound(portal: Page) {
  await waitUntilLive(portal);
  await portal.getByRole('heading', { level: 1 }).click();
  await expect(getSoundButton(portal, 'Allow alert sound')).toBeHidden();
}

test('a new alert chimes', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, { prepare: spyOnAudio });
  await allowSound(portal);

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect.poll(() => countChimes(portal)).toBe(1);
});

test("the browser's block on sound is shown, and lifting it does not mute", async ({
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.clinician, { prepare: spyOnAudio });

  await getSoundButton(portal, 'Allow alert sound').click();

  await expect(getSoundButton(portal, 'Alert sound on')).toBeVisible();
});

test('a muted portal stays silent after a reload', async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician, { prepare: spyOnAudio });
  await allowSound(portal);
  await getSoundButton(portal, 'Alert sound on').click();
  await portal.reload();
  await allowSound(portal);

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect(portal.getByText('Urgent: Nausea grade 3')).toBeVisible();
  await expect(getSoundButton(portal, 'Alert sound off')).toBeVisible();
  expect(await countChimes(portal)).toBe(0);
  await checkScreen(portal, 'sound-muted');
});

test("an open alert turns the tab's icon red", async ({ site, openPortal }) => {
  const portal = await openPortal(site.clinician);

  await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);

  await expect(portal.locator('link[rel="icon"]')).toHaveAttribute(
    'href',
    '/portal/favicon-attention.svg',
  );
});

test.describe('in a background tab', () => {
  let portal: Page;
  let sendEvent: Awaited<ReturnType<typeof installSocketFake>>;

  test.beforeEach(async ({ site, openPortal }) => {
    await saveEntry(await site.createPatient(), [buildItem('nausea', 3)]);
    portal = await openPortal(site.clinician, {
      prepare: async (page) => {
        await spyOnAudio(page);
        await page.clock.install();
        await page.addInitScript('document.hasFocus = () => false');
        sendEvent = await installSocketFake(page);
      },
    });
    await allowSound(portal);
    await expect(portal.getByRole('link', { name: 'Alerts 1' })).toBeVisible();
    sendEvent('alert:open', { alertId: 'new' });
    await expect.poll(() => countChimes(portal)).toBe(1);
  });

  test('the chime repeats every minute', async () => {
    await portal.clock.runFor(2 * MINUTE_MS);

    expect(await countChimes(portal)).toBe(3);
  });

  test('the chime stops when the nurse returns', async () => {
    await portal.evaluate("dispatchEvent(new Event('focus'))");
    await portal.clock.runFor(2 * MINUTE_MS);

    expect(await countChimes(portal)).toBe(1);
  });

  test('the chime stops when a colleague acknowledges the alert', async () => {
    const refetch = portal.waitForResponse('**/alerts/count');
    sendEvent('alert:acknowledged', { alertId: 'new' });
    await refetch;
    await portal.clock.runFor(2 * MINUTE_MS);

    expect(await countChimes(portal)).toBe(1);
  });
});
