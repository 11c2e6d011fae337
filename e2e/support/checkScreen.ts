import { AxeBuilder } from '@axe-core/playwright';
import { colorsByScheme, type ColorScheme } from '@calendula/common';
import { expect, test, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1100 };
const MAX_SCREENSHOT_HEIGHT = 4000;
const MAX_CAPTURE_COUNT = 5;

function isPortal(page: Page): boolean {
  return new URL(page.url()).pathname.startsWith('/portal');
}

async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finite = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map((animation) => animation.finished));
  });
  // A screenshot forces a frame even while a test has paused the page's clock.
  await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
}

/** Whether any element has that CSS colour as its background. It runs in the page. */
function hasBackground(color: string): boolean {
  const probe = new Option().style;
  probe.color = color;
  return [...document.querySelectorAll('body, div')].some(
    (element) => getComputedStyle(element).backgroundColor === probe.color,
  );
}

/** Chromium drops the change event if the page reads the media query first, so a retry toggles it. */
async function applyColorScheme(page: Page, colorScheme: ColorScheme) {
  let isRetry = false;
  await expect(async () => {
    if (isRetry) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await waitForPaint(page);
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await expect
      .poll(() => page.evaluate(hasBackground, colorsByScheme[colorScheme].background), {
        timeout: 3_000,
      })
      .toBe(true);
  }).toPass({ timeout: 30_000 });
}

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/** Captures until two captures agree, because charts and lists take several frames to resize. */
async function saveScreenshot(page: Page, fileName: string) {
  const options = {
    path: path.join(ROOT_DIRECTORY, 'screenshots', isPortal(page) ? 'portal' : 'app', fileName),
    fullPage: isPortal(page),
    animations: 'disabled',
  } as const;
  await waitForPaint(page);
  let previous = await page.screenshot(options);
  for (let attempt = 1; attempt < MAX_CAPTURE_COUNT; attempt++) {
    const current = await page.screenshot(options);
    if (current.equals(previous)) return;
    previous = current;
  }
}

async function resizeViewport(page: Page, size: ViewportSize) {
  await page.setViewportSize(size);
  await expect
    .poll(() => page.evaluate(() => ({ width: innerWidth, height: innerHeight })))
    .toEqual(size);
  await waitForPaint(page);
}

/** Returns the most that any scroll view hides, in pixels. It runs in the page. */
function measureVerticalOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Saves the app's screen at 200% text size and, if it scrolls, its whole length as well. */
async function saveLargeTextScreenshots(page: Page, name: string, viewport: ViewportSize) {
  await page.evaluate("calendulaSetTextSize('largest')");
  await saveScreenshot(page, `${name}.large.png`);
  const overflow = await page.evaluate(measureVerticalOverflow);
  if (overflow > 0) {
    const height = Math.min(viewport.height + overflow, MAX_SCREENSHOT_HEIGHT);
    await resizeViewport(page, { ...viewport, height });
    await saveScreenshot(page, `${name}.large-full.png`);
    await resizeViewport(page, viewport);
  }
  await page.evaluate("calendulaSetTextSize('standard')");
  await waitForPaint(page);
}

/**
 * Checks what the page shows now against WCAG 2.2 AA, in the light and the dark theme. Under
 * `npm run screenshots` it also saves both, a narrow layout and the app's largest text size, as
 * screenshots/app|portal/<name>.
 */
export async function checkScreen(page: Page, name: string) {
  const shouldSave = test.info().config.metadata.savesScreenshots === true;
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    expect.soft(await listViolations(page), `${name}, ${colorScheme} theme`).toEqual([]);
    if (shouldSave)
      await saveScreenshot(page, colorScheme === 'dark' ? `${name}.dark.png` : `${name}.png`);
  }
  const viewport = page.viewportSize();
  if (!shouldSave || !viewport) return;
  await resizeViewport(page, isPortal(page) ? TABLET : SMALL_PHONE);
  await saveScreenshot(page, `${name}.narrow.png`);
  await resizeViewport(page, viewport);
  if (!isPortal(page)) await saveLargeTextScreenshots(page, name, viewport);
}
