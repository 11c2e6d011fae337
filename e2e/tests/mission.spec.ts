import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  chooseGrade,
  closeSheet,
  confirmAlertingPage,
  confirmPage,
  finishRecord,
  startRecord,
} from '../support/record';
import { createSite } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

function getButton(app: Page, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true });
}

/** Presses through an open deck of four cards. */
async function finishDeck(app: Page) {
  for (const number of [2, 3, 4]) {
    await getButton(app, 'Next').click();
    await expect(app.getByRole('img', { name: `Card ${number} of 4` })).toBeVisible();
  }
  await getButton(app, 'Done').click();
}

function readVideoTime(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('AC04 editing fatigue from grade 1 to 3 changes the missions and opens an alert', async ({
  stack,
  openApp,
  openPortal,
}) => {
  const site = await createSite(stack, { hasGuidance: true });
  const app = await openApp(await site.createPatient());
  const portal = await openPortal(site.clinician, { path: '/alerts' });
  await startRecord(app, 'Tiredness');
  await chooseGrade(app, 'Mild');
  await confirmPage(app);
  await finishRecord(app);
  await expect(getButton(app, /^Keeping your energy up/)).toBeVisible();
  await expect(portal.getByText('No open alerts')).toBeVisible();

  await getButton(app, 'Back to Today').click();
  await startRecord(app);
  await chooseGrade(app, 'Severe');
  await chooseAnswer(app, 'How much of the day did you spend resting?', 'Most of it');
  await confirmAlertingPage(app);
  await closeSheet(app);
  await finishRecord(app);

  await expect(getButton(app, /^Too tired to manage/)).toBeVisible();
  await expect(getButton(app, /^Keeping your energy up/)).toHaveCount(0);
  await expect(portal.getByRole('article')).toContainText('Tiredness grade 3');
  await checkScreen(app, 'mission-alerting');
  await getButton(app, /^Too tired to manage/).click();
  await expect(app.getByRole('heading', { name: 'Get help now' })).toBeVisible();
  await checkScreen(app, 'mission-deck-get-help');
});

test('a mission that still applies after an edit stays done, and staff see it', async ({
  stack,
  openApp,
  openPortal,
}) => {
  const site = await createSite(stack, { hasGuidance: true });
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 2)]);
  const app = await openApp(patient, { path: '/mission' });
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/missions`,
  });
  await getButton(app, /^Eating when you feel sick/).click();
  await expect(app.getByRole('img', { name: 'Card 1 of 4' })).toBeVisible();
  await checkScreen(app, 'mission-deck');
  await finishDeck(app);

  await saveEntry(patient, [buildItem('nausea', 2), buildItem('fatigue', 1)]);
  await expect(portal.getByText('1 of 4 done')).toBeVisible();
  await app.reload();

  await expect(getButton(app, /^Keeping your energy up/)).toBeVisible();
  await expect(getButton(app, /^Eating when you feel sick.*Done$/)).toBeVisible();
  await checkScreen(app, 'mission-list');
  await expect(
    portal.getByRole('listitem').filter({ hasText: 'Eating when you feel sick' }),
  ).toContainText('Done');
  await checkScreen(portal, 'patient-missions');
});

test('offline, a new record gets its missions and their pictures', async ({ stack, openApp }) => {
  const site = await createSite(stack, { hasGuidance: true });
  const patient = await site.createPatient();
  const library = await patient.api.get('/guidance');
  const pendingIds = new Set(
    library.flatMap(({ content }) => content.cards.map(({ imageId }) => imageId)),
  );
  const app = await openApp(patient, {
    prepare: (page) =>
      Promise.resolve(
        page.on('requestfinished', (request) => pendingIds.delete(request.url().split('/').at(-1))),
      ),
  });
  await expect.poll(() => pendingIds.size, { timeout: 60_000 }).toBe(0);
  await app.context().setOffline(true);

  await startRecord(app, 'Tiredness');
  await chooseGrade(app, 'Mild');
  await confirmPage(app);
  await finishRecord(app);
  await expect(getButton(app, /^Keeping your energy up/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await getButton(app, /^Keeping your energy up/).click();
  await finishDeck(app);

  await expect(app.getByText('Done. Waiting to sync')).toBeVisible();
  await checkScreen(app, 'mission-offline');
  await app.context().setOffline(false);
  await expect.poll(() => patient.api.get('/missions'), { timeout: 60_000 }).toHaveLength(1);
});

test('a video plays and seeks, with its captions', async ({ stack, openApp }) => {
  const patient = await (await createSite(stack, { hasGuidance: true })).createPatient();
  await saveEntry(patient, [buildItem('fatigue', 1)]);
  const app = await openApp(patient, { path: '/mission' });
  await getButton(app, /^Making your energy last/).click();
  await expect(app.getByRole('heading', { name: 'What the video says' })).toBeVisible();
  await checkScreen(app, 'mission-video-poster');

  await getButton(app, 'Play').click();
  await expect.poll(() => readVideoTime(app)).toBeGreaterThan(0);
  await getButton(app, 'Pause').click();
  for (let count = 0; count < 5; count += 1) await getButton(app, 'Go back 10 seconds').click();
  await getButton(app, 'Go forward 10 seconds').click();

  await expect.poll(() => readVideoTime(app)).toBe(10);
  // Once as the caption, and once in the transcript.
  await expect(app.getByText(/^Choose one or two jobs for today/)).toHaveCount(2);
  await checkScreen(app, 'mission-video');
});

test('a video pauses when a call comes in', async ({ stack, openApp }) => {
  const site = await createSite(stack, { hasGuidance: true });
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fatigue', 1)]);
  const app = await openApp(patient, { path: '/mission' });
  await getButton(app, /^Making your energy last/).click();
  await getButton(app, 'Play').click();
  await expect.poll(() => readVideoTime(app)).toBeGreaterThan(0);

  await site.clinician.api.post('/calls', {
    body: { participantId: patient.participantId, mode: 'voice' },
  });

  await expect(app.locator('video').first()).toHaveJSProperty('paused', true);
});

test('without a network a video offers its transcript', async ({ stack, openApp }) => {
  const patient = await (await createSite(stack, { hasGuidance: true })).createPatient();
  await saveEntry(patient, [buildItem('fatigue', 1)]);
  const app = await openApp(patient, { path: '/mission' });
  await getButton(app, /^Making your energy last/).click();
  await app.context().setOffline(true);

  await getButton(app, 'Play').click();

  await expect(app.getByText("The video can't play right now.")).toBeVisible();
  await expect(app.getByText(/^Choose one or two jobs for today/)).toBeVisible();
  await checkScreen(app, 'mission-video-offline');
});

test('Mission asks for a record, and is empty after one with no symptoms', async ({
  site,
  openApp,
}) => {
  const app = await openApp(await site.createPatient(), { path: '/mission' });
  await expect(app.getByText('Tell us about today first')).toBeVisible();
  await checkScreen(app, 'mission-unrecorded');

  await getButton(app, "Start today's record").click();
  await getButton(app, 'No symptoms today').click();
  await finishRecord(app);

  await expect(app.getByText('No missions today. Great work.')).toBeVisible();
  await expect(app.getByText("Today's record is sent. Thank you.")).toBeVisible();
  await checkScreen(app, 'mission-empty');
});

test('after an alerting record is corrected, Mission still asks her to call', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fever', 1)]);
  const app = await openApp(patient, { path: '/record' });
  await expect(app.getByRole('checkbox', { name: 'Fever or chills' })).toBeChecked();

  await getButton(app, 'No symptoms today').click();
  await getButton(app, 'Yes, it was a mistake').click();
  await finishRecord(app);

  await expect(app.getByText('No missions right now')).toBeVisible();
  await checkScreen(app, 'mission-after-alert');
});

test('a fever is told to call while the guidance loads, and after it fails', async ({
  site,
  openApp,
}) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fever', 1)]);
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const app = await openApp(patient, {
    path: '/mission',
    prepare: (page) => page.route('**/guidance', (route) => failure.then(() => route.abort())),
  });
  await expect(getButton(app, 'Call 020 7946 0123')).toBeVisible();
  await expect(app.getByText(/^You recorded fever or chills\. /)).toBeVisible();
  await checkScreen(app, 'mission-alerting-loading');

  failRequests();

  await expect(getButton(app, 'Try again')).toBeVisible();
  await expect(getButton(app, 'Call 020 7946 0123')).toBeVisible();
  await checkScreen(app, 'mission-alerting-unreachable');
});
