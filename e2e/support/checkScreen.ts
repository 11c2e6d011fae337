import { AxeBuilder } from '@axe-core/playwright';
import { colorsByScheme, type ColorScheme } from '@calendula/common';
import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1100 };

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

/**
 * Checks what the page shows now against WCAG 2.2 AA, in the light and the dark theme. Under
 * `npm run screenshots` it also saves both, and a narrow layout, as screenshots/app|portal/<name>.
 */
export async function checkScreen(page: Page, name: string) {
  const isPortal = new URL(page.url()).pathname.startsWith('/portal');
  const shouldSave = test.info().config.metadata.savesScreenshots === true;
  const saveScreenshot = (suffix: string) =>
    page.screenshot({
      path: path.join(
        ROOT_DIRECTORY,
        'screenshots',
        isPortal ? 'portal' : 'app',
        `${name}${suffix}.png`,
      ),
      fullPage: isPortal,
    });

  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    expect.soft(await listViolations(page), `${name}, ${colorScheme} theme`).toEqual([]);
    if (shouldSave) await saveScreenshot(colorScheme === 'dark' ? '.dark' : '');
  }
  const viewport = page.viewportSize();
  if (!shouldSave || !viewport) return;
  await page.setViewportSize(isPortal ? TABLET : SMALL_PHONE);
  await waitForPaint(page);
  await saveScreenshot('.narrow');
  await page.setViewportSize(viewport);
}
