import type { Locator, Page } from '@playwright/test';
import path from 'node:path';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { ROOT_DIRECTORY } from '../support/paths';
import { chooseGrade, startRecord } from '../support/record';
import { createSite } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

const STARTER_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend/internal/guidance/starter');
const IMAGE_PATH = path.join(STARTER_DIRECTORY, 'images/sleep.png');
const VIDEO_PATH = path.join(STARTER_DIRECTORY, 'videos/saving-energy.mp4');

async function uploadFile(button: Locator, file: Parameters<Locator['setInputFiles']>[0]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

function getButton(page: Page | Locator, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test("a coordinator fills a gap, and the deck reaches a patient's open app", async ({
  site,
  openApp,
  openPortal,
}) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fatigue', 1)]);
  const app = await openApp(patient, { path: '/mission' });
  await expect(app.getByText('No missions today. Great work.')).toBeVisible();
  const portal = await openPortal(site.coordinator, { path: '/content' });
  await expect(portal.getByText('Nothing is published yet')).toBeVisible();
  await checkScreen(portal, 'content-empty');

  await portal
    .getByRole('link', { name: 'No self-care: add an item for Tiredness, grade 1' })
    .click();
  await portal.getByLabel('Title', { exact: true }).fill('Resting well');
  await portal.getByLabel('Heading').fill('Plan a rest');
  await portal.getByLabel('Text', { exact: true }).fill('Lie down for twenty minutes after lunch.');
  await uploadFile(getButton(portal, 'Upload picture'), IMAGE_PATH);
  await expect(
    portal.getByRole('region', { name: 'As on the phone' }).locator('img'),
  ).toBeVisible();
  await checkScreen(portal, 'content-deck-editor');
  await getButton(portal, 'Publish').click();

  await app.getByRole('button', { name: /^Resting well/ }).click();
  await expect(app.getByText('Lie down for twenty minutes after lunch.')).toBeVisible();
  await expect(app.locator('img').last()).toHaveJSProperty('naturalWidth', 800);
});

test('an uploaded video streams by range in the preview, after a wrong file is refused', async ({
  site,
  openPortal,
}) => {
  const portal = await openPortal(site.coordinator, {
    path: '/content/items/new?symptomId=fatigue',
  });
  await portal.getByLabel('Title', { exact: true }).fill('Saving energy');
  await portal.getByRole('radio', { name: 'Video' }).check();
  await uploadFile(getButton(portal, 'Upload video'), {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('Not a video'),
  });
  await expect(
    portal.getByText('This file is not a complete MP4 video. Nothing was stored.'),
  ).toBeVisible();

  const rangeResponse = portal.waitForResponse((response) => response.status() === 206);
  await uploadFile(getButton(portal, 'Upload video'), VIDEO_PATH);
  await rangeResponse;
  await uploadFile(getButton(portal, 'Upload picture'), IMAGE_PATH);
  await portal
    .getByRole('textbox', { name: 'Caption 1' })
    .fill('Spend your energy on what matters.');
  const seekedSeconds = await portal.locator('video').evaluate(async (video: HTMLVideoElement) => {
    video.currentTime = 3;
    await new Promise((resolve) => video.addEventListener('seeked', resolve));
    return video.currentTime;
  });
  expect(seekedSeconds).toBe(3);
  await checkScreen(portal, 'content-video-editor');
  await getButton(portal, 'Save without publishing').click();

  await expect(portal.getByRole('article', { name: 'Saving energy' })).toContainText(
    /Video, 45 s.*Draft/,
  );
});

test('starter items are marked unreviewed until an approval is recorded', async ({
  stack,
  openPortal,
}) => {
  const site = await createSite(stack, { hasGuidance: true });
  const portal = await openPortal(site.coordinator, { path: '/content' });
  await expect(portal.getByText(/items are model-written and unreviewed/)).toBeVisible();
  await expect(portal.getByRole('link', { name: /add an item for/ })).toHaveCount(0);
  await checkScreen(portal, 'content-overview');
  await portal.getByRole('link', { name: 'Tiredness' }).click();
  await expect(portal.getByText('Model-written, unreviewed')).toHaveCount(5);
  await checkScreen(portal, 'content-symptom');

  await getButton(portal, 'Record approval').click();
  await portal.getByLabel('Approved by').fill('Dr Okafor');
  await checkScreen(portal, 'content-approval');
  await getButton(portal.getByRole('dialog'), 'Record approval').click();

  await expect(portal.getByText(/^Approved by Dr Okafor/)).toHaveCount(5);
  await expect(portal.getByText('Model-written, unreviewed')).toHaveCount(0);
});

test("reordering and retiring items changes a patient's missions", async ({
  stack,
  openApp,
  openPortal,
}) => {
  const site = await createSite(stack, { hasGuidance: true });
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fatigue', 2)]);
  const app = await openApp(patient, { path: '/mission' });
  const missions = app.getByRole('button', { name: /Tiredness/ });
  const portal = await openPortal(site.coordinator, { path: '/content/symptoms/fatigue' });

  await getButton(portal, 'Move up: Making your energy last').click();
  await expect(missions).toContainText(['Making your energy last', 'When rest is not enough']);
  await getButton(portal, 'More actions: When rest is not enough').click();
  await portal.getByRole('menuitem', { name: 'Retire' }).click();
  await checkScreen(portal, 'content-retire');
  await getButton(portal.getByRole('dialog'), 'Retire').click();

  await expect(missions).toHaveCount(1);
  await getButton(portal, 'Preview: Keeping your energy up').click();
  await expect(portal.getByRole('dialog')).toContainText('A little movement helps');
  await checkScreen(portal, 'content-preview');
});

test('a card reuses a picture from the library', async ({ stack, openPortal }) => {
  const site = await createSite(stack, { hasGuidance: true });
  const portal = await openPortal(site.coordinator, { path: '/content/items/new' });
  await getButton(portal, 'Choose from library').click();
  const picture = portal.getByRole('dialog').getByRole('button').nth(1);
  await expect(picture.locator('img')).toHaveJSProperty('naturalWidth', 800);
  await checkScreen(portal, 'content-picture-library');

  await picture.click();

  await expect(
    portal.getByRole('region', { name: 'As on the phone' }).locator('img'),
  ).toBeVisible();
});

test('a symptom without guidance says so', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/content/symptoms/fatigue' });

  await expect(portal.getByText('No guidance for this symptom')).toBeVisible();
  await checkScreen(portal, 'content-symptom-empty');
});

test('the editor asks before it discards changes', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/content/items/new' });
  await portal.getByLabel('Title', { exact: true }).fill('Resting well');

  await portal.getByRole('link', { name: 'Patients' }).click();
  await getButton(portal, 'Keep editing').click();

  await expect(portal.getByLabel('Title', { exact: true })).toHaveValue('Resting well');
});

test('weakening an alert rule needs an approver and a reason', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/content/symptoms/fever/edit' });
  await portal
    .getByRole('region', { name: 'Alerts' })
    .getByLabel('Alert from grade')
    .selectOption('2');
  await checkScreen(portal, 'content-symptom-editor');

  await getButton(portal, 'Save new version').click();
  await expect(portal.getByRole('dialog')).toContainText('Alerts start at grade 2 instead of 1.');
  await checkScreen(portal, 'content-weakening');
  await portal.getByLabel('Approved by').fill('Dr Okafor');
  await portal.getByLabel('Reason').fill('Protocol amendment 3');
  await getButton(portal, 'Record approval and save').click();

  await expect(portal.getByText(/Catalogue version 2/)).toBeVisible();
});

test("a coordinator's new question is asked on the phone in place of a retired one", async ({
  site,
  openApp,
  openPortal,
}) => {
  const portal = await openPortal(site.coordinator, { path: '/content/symptoms/fatigue/edit' });
  await portal.getByRole('switch', { name: 'Ask patients' }).uncheck();
  await getButton(portal, 'Add a question').click();
  const question = portal.getByRole('region', { name: 'Question 2' });
  await question.getByRole('textbox', { name: 'Question' }).fill('Did you go outside?');
  await question.getByRole('textbox', { name: 'Answer 1' }).fill('Yes');
  await question.getByRole('textbox', { name: 'Answer 2' }).fill('No');
  await getButton(portal, 'Save new version').click();
  await expect(portal.getByText(/Catalogue version 2/)).toBeVisible();

  const app = await openApp(await site.createPatient());
  await startRecord(app, 'Tiredness');
  await chooseGrade(app, 'Moderate');

  await expect(app.getByRole('radiogroup', { name: 'Did you go outside?' })).toBeVisible();
  await expect(app.getByText('How much of the day did you spend resting?')).toHaveCount(0);
});
