import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test as base } from '../support/fixtures';
import { confirmPage, finishRecord, startGradedRecord } from '../support/record';
import type { Person } from '../support/site';

const test = base.extend<{ patient: Person; app: Page; photo: Buffer }>({
  patient: async ({ site }, provide) => provide(await site.createPatient()),

  /** The patient's app, at a graded symptom's page. */
  app: async ({ patient, openApp }, provide) => {
    const app = await openApp(patient);
    await startGradedRecord(app, 'Hair loss', 'Mild');
    await provide(app);
  },

  /** A PNG image of 2400 by 1800 pixels. */
  photo: async ({ openContext }, provide) => {
    const context = await openContext({ viewport: { width: 2400, height: 1800 } });
    const page = await context.newPage();
    await page.setContent('<html style="height: 100%; background: radial-gradient(brown, tan)">');
    await provide(await page.screenshot());
  },
});

async function choosePhoto(app: Page, buffer: Buffer) {
  const fileChooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Saves the record with `photo`, and opens its diary page once the server has the photo. */
async function openUploadedPhotoInDiary(app: Page, photo: Buffer) {
  await choosePhoto(app, photo);
  await expect(app.getByRole('button', { name: 'Enlarge photo 1' })).toBeVisible();
  await confirmPage(app);
  const upload = app.waitForResponse((response) => response.url().endsWith('/photos'));
  await finishRecord(app);
  await upload;
  await app.goto('/diary');
  await app.getByRole('button', { name: /Hair loss/ }).click();
}

function enlargePhoto(app: Page) {
  return app.getByRole('button', { name: 'Enlarge photo 1' }).click();
}

async function expectFullWidthPhoto(app: Page) {
  const image = app.getByRole('img', { name: 'Your photo of this symptom' });
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
  await expect(image).toHaveJSProperty('clientWidth', 390);
  await expect(app.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

test('a photo is resized to 1600 px and uploaded as JPEG', async ({
  stack,
  patient,
  app,
  photo,
}) => {
  await choosePhoto(app, photo);
  await app.getByRole('button', { name: 'Remove photo 1' }).scrollIntoViewIfNeeded();
  await checkScreen(app, 'record-photo');
  await confirmPage(app);
  await finishRecord(app);

  await expect
    .poll(() =>
      stack.runSql('SELECT width, height FROM photo WHERE participant_id = $1', [
        patient.participantId,
      ]),
    )
    .toEqual([{ width: 1600, height: 1200 }]);
});

test('a refused camera is explained, and a photo can still be chosen', async ({ app }) => {
  await app.evaluate('globalThis.calendulaRecord = { refusesCamera: true }');

  await app.getByRole('button', { name: 'Take a photo' }).click();

  await app.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
  await expect(app.getByText(/isn't allowed to use the camera/)).toBeVisible();
  await expect(app.getByRole('button', { name: 'Choose a photo' })).toBeEnabled();
  await checkScreen(app, 'record-camera-refused');
});

test('a photo that cannot be read is refused with a message', async ({ app }) => {
  await choosePhoto(app, Buffer.from('text'));

  const message = app.getByText('That photo could not be added.');
  await expect(message).toBeVisible();
  await message.scrollIntoViewIfNeeded();
  await checkScreen(app, 'record-photo-failed');
});

test('a photo in the form is enlarged offline', async ({ app, photo }) => {
  await choosePhoto(app, photo);
  await app.context().setOffline(true);

  await enlargePhoto(app);

  await expectFullWidthPhoto(app);
  await checkScreen(app, 'photo');
});

test('closing an enlarged photo returns to the form as she left it', async ({ app, photo }) => {
  await choosePhoto(app, photo);
  await enlargePhoto(app);

  await app.getByRole('button', { name: 'Close' }).click();

  await expect(app.getByRole('radio', { name: /^Mild,/ })).toBeChecked();
  await expect(app.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
});

test('an uploaded photo is enlarged from the diary', async ({ app, photo }) => {
  await openUploadedPhotoInDiary(app, photo);

  await enlargePhoto(app);

  await expectFullWidthPhoto(app);
});

test('an uploaded photo says that it needs a connection', async ({ app, photo }) => {
  await app.route('**/photos/*', (route) => route.abort());
  await openUploadedPhotoInDiary(app, photo);

  await enlargePhoto(app);

  await expect(app.getByText("We couldn't show this photo")).toBeVisible();
  await checkScreen(app, 'photo-failed');
});
