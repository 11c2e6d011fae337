import type { Page } from '@playwright/test';
import { checkScreen } from './checkScreen';
import { expect } from './fixtures';

interface Options {
  /** Opens the screen, after running `prepare` on its page. */
  openScreen: (prepare: (page: Page) => Promise<unknown>) => Promise<Page>;
  url: string;
  name: string;
}

/**
 * Makes requests to `url` hang, then fail as if offline, then answer 500, and checks the screens
 * `<name>-loading`, `<name>-offline` and `<name>-error`. It then retries successfully.
 */
export async function checkRequestStates({ openScreen, url, name }: Options): Promise<Page> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const app = await openScreen((page) =>
    page.route(url, (route) => failure.then(() => route.abort())),
  );
  await expect(app.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await checkScreen(app, `${name}-loading`);

  failRequests();
  await expect(app.getByText("You're offline")).toBeVisible();
  await checkScreen(app, `${name}-offline`);

  await app.route(url, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await app.getByRole('button', { name: 'Try again' }).click();
  await expect(app.getByText("We couldn't load this")).toBeVisible();
  await checkScreen(app, `${name}-error`);

  await app.unroute(url);
  await app.getByRole('button', { name: 'Try again' }).click();
  return app;
}
