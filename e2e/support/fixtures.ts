import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createSite, TIME_ZONE, type Person, type Site } from './site';
import { startStack, type Stack } from './stack';

export { expect } from '@playwright/test';

interface OpenOptions extends BrowserContextOptions {
  path?: string;
  /** Runs before the first navigation, to install a clock, routes or init scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens a new browser profile, signed in as `person` if one is given. */
type OpenPage = (person?: Person, options?: OpenOptions) => Promise<Page>;

interface Fixtures {
  site: Site;
  openApp: OpenPage;
  openPortal: OpenPage;
  openContext: (options: BrowserContextOptions) => Promise<BrowserContext>;
}

async function buildAppStorage(stack: Stack, patient: Person) {
  const account = await patient.api.get('/me');
  const session = JSON.stringify({ account, contacts: account.site?.contacts });
  const localStorage = [
    { name: 'dev/token', value: patient.token },
    { name: 'session', value: session },
  ];
  return { cookies: [], origins: [{ origin: stack.appUrl, localStorage }] };
}

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  site: async ({ stack }, provide) => provide(await createSite(stack)),

  /** Fails the test if a page throws an uncaught error. */
  openContext: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: Error[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({
        locale: 'en-GB',
        timezoneId: TIME_ZONE,
        reducedMotion: 'reduce',
        ...options,
      });
      context.on('weberror', (webError) => errors.push(webError.error()));
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
    base.expect(errors).toEqual([]);
  },

  openApp: async ({ stack, openContext }, provide) =>
    provide(async (patient, { path = '/', prepare, ...options } = {}) => {
      const storageState = patient && (await buildAppStorage(stack, patient));
      const context = await openContext({
        baseURL: stack.appUrl,
        viewport: { width: 390, height: 844 },
        storageState,
        ...options,
      });
      await context.addInitScript(`globalThis.calendulaApiUrl = ${JSON.stringify(stack.apiUrl)}`);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    }),

  openPortal: async ({ stack, openContext }, provide) =>
    provide(async (staff, { path = '/', prepare, ...options } = {}) => {
      const context = await openContext({
        baseURL: stack.apiUrl,
        viewport: { width: 1280, height: 800 },
        ...options,
      });
      if (staff)
        await context.addCookies([
          { name: 'calendula_session', value: staff.token, url: stack.apiUrl },
        ]);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(`/portal${path}`);
      return page;
    }),
});
