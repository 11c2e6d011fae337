import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { signInToDemo } from '../support/site';

test('Today shows the cycle day and leads to the care team', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'));

  await expect(app.getByText('Cycle 2, Day 5')).toBeVisible();
  await checkScreen(app, 'today');
  await app.getByRole('button', { name: /Not a medical device/ }).click();
  await expect(app.getByRole('button', { name: /020 7946 0123/ })).toBeVisible();
  await checkScreen(app, 'contacts');
});

test('Today offers the record while nothing has loaded, and when loading fails', async ({
  stack,
  site,
  openApp,
}) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const app = await openApp(await site.createPatient(), {
    prepare: (page) =>
      page.route(`${stack.apiUrl}/**`, (route) => failure.then(() => route.abort())),
  });
  await expect(app.getByRole('progressbar').first()).toBeVisible();
  await expect(app.getByRole('button', { name: /^Record,/ })).toBeVisible();
  await checkScreen(app, 'today-loading');

  failRequests();

  await expect(app.getByText("We couldn't load your cycle.")).toBeVisible();
  await expect(app.getByRole('button', { name: /^Record,/ })).toBeVisible();
  await checkScreen(app, 'today-offline');
});

test('a crash shows the phone numbers, and a retry drops the cached response that caused it', async ({
  stack,
  site,
  openApp,
}) => {
  const app = await openApp(await site.createPatient(), {
    prepare: (page) =>
      page.route(`${stack.apiUrl}/cycles`, (route) => route.fulfill({ json: [null] })),
  });
  await expect(app.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expect(app.getByRole('button', { name: /020 7946 0123/ })).toBeVisible();
  await checkScreen(app, 'crash');
  await app.unrouteAll();

  await app.getByRole('button', { name: 'Try again' }).click();

  await expect(app.getByText('Before treatment')).toBeVisible();
});

test('pressing the active tab returns to its first screen', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'), { path: '/reports' });
  await app.getByRole('button', { name: /^Cycle 1/ }).click();
  await expect(app).toHaveURL(/\/reports\/.+/);

  await app.getByRole('tab', { name: 'Reports' }).click();

  await expect(app).toHaveURL(/\/reports$/);
});
