import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { buildItem, saveEntry } from '../support/writes';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Each screen, with the API path that it cannot render without. */
const SCREENS = [
  { name: 'record', path: '/record', apiPath: '/catalogue' },
  { name: 'diary', path: '/diary', apiPath: '/entries' },
  { name: 'diary-day', path: '/diary/2026-03-12', apiPath: '/entries' },
  { name: 'mission-list', path: '/mission', apiPath: '/guidance' },
  { name: 'mission-deck', path: `/mission/${UNKNOWN_ID}`, apiPath: '/guidance' },
  { name: 'condition', path: '/condition', apiPath: '/readings' },
  { name: 'condition-history', path: '/readings/history', apiPath: '/readings' },
  { name: 'calendar', path: '/calendar', apiPath: '/events' },
  { name: 'calendar-event', path: `/event/${UNKNOWN_ID}`, apiPath: '/events' },
  { name: 'reports', path: '/reports', apiPath: '/reports' },
  { name: 'report', path: `/reports/${UNKNOWN_ID}`, apiPath: '/reports' },
];

for (const { name, path, apiPath } of SCREENS) {
  test(`${name} tells loading, a lost connection and a server error apart`, async ({
    stack,
    site,
    openApp,
  }) => {
    const patient = await site.createPatient();
    await saveEntry(patient, [buildItem('nausea', 1)]);
    const isRequest = (url: URL) => url.origin === stack.apiUrl && url.pathname === apiPath;
    const app = await openApp(patient, {
      path,
      prepare: (page) => page.route(isRequest, () => undefined),
    });
    // A stack keeps the screen beneath mounted, and it can show the same failure.
    const getMessage = (text: RegExp) => app.getByText(text).filter({ visible: true }).first();
    await expect(app.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await checkScreen(app, `${name}-loading`);

    await app.route(isRequest, (route) => route.abort());
    await app.reload();
    await expect(getMessage(/We can't reach Calendula/)).toBeVisible();
    await checkScreen(app, `${name}-unreachable`);

    await app.route(isRequest, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    );
    await app.getByRole('button', { name: 'Try again' }).first().click();
    await expect(getMessage(/Calendula is having a problem/)).toBeVisible();
    await checkScreen(app, `${name}-error`);
  });
}

const ABSENT_ITEMS = [
  { name: 'diary-day', path: '/diary/2026-03-12', title: 'No record for this day' },
  {
    name: 'mission-deck',
    path: `/mission/${UNKNOWN_ID}`,
    title: "This is not one of today's missions",
  },
  {
    name: 'calendar-event',
    path: `/event/${UNKNOWN_ID}`,
    title: 'This is no longer in your calendar',
  },
  { name: 'report', path: `/reports/${UNKNOWN_ID}`, title: "This report isn't here" },
];

for (const { name, path, title } of ABSENT_ITEMS) {
  test(`${name} says when its item does not exist`, async ({ site, openApp }) => {
    const app = await openApp(await site.createPatient(), { path });

    await expect(app.getByRole('heading', { name: title })).toBeVisible();
    await checkScreen(app, `${name}-missing`);
  });
}
