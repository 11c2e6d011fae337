import { toIsoDate } from '@calendula/common';
import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { signInToDemo, type Person } from '../support/site';
import { buildEnvelope, buildItem, saveEntry } from '../support/writes';

async function uploadPhoto(page: Page, patient: Person, photoId: string) {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const body = new FormData();
  body.append('id', photoId);
  body.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  await patient.api.post('/photos', { body });
}

test('a nurse opens a flagged patient from the list', async ({ stack, openPortal }) => {
  const portal = await openPortal(await signInToDemo(stack, 'nurse@example.org'));
  await expect(portal.getByRole('row', { name: /Beatrice Okoro/ })).toContainText(
    'No record for 4 days',
  );
  await expect(portal.getByRole('row', { name: /Sofia Marchetti/ })).toContainText(
    'Withdrawal requested',
  );
  await checkScreen(portal, 'patients-list');

  await portal.getByRole('link', { name: 'Anita Desai' }).click();

  await expect(portal.getByRole('region', { name: /^Today/ })).toContainText('38.2 °C');
  await expect(portal.getByRole('region', { name: 'Past alerts' })).toContainText(
    'Asked to come to the clinic',
  );
  await checkScreen(portal, 'patients-detail');
});

test('an alerting entry moves its patient to the top of the open list', async ({
  site,
  openPortal,
}) => {
  await saveEntry(await site.createPatient(), [buildItem('fatigue', 2)]);
  const patient = await site.createPatient({ name: 'Joan Whitfield' });
  const portal = await openPortal(site.clinician);
  const firstRow = portal.getByRole('row').nth(1);
  await expect(firstRow).toContainText('Margaret Ellis');

  await saveEntry(patient, [buildItem('nausea', 3)]);

  await expect(firstRow).toContainText('Joan Whitfield');
  await expect(firstRow).toContainText('Urgent: Nausea grade 3');
  await expect(firstRow.getByRole('img', { name: 'Today: Grade 3' })).toBeVisible();
});

test('a search from the second page looks through every page', async ({ site, openPortal }) => {
  await saveEntry(await site.createPatient({ name: 'Joan Whitfield' }), []);
  await Promise.all(Array.from({ length: 26 }, () => site.createPatient()));
  const portal = await openPortal(site.clinician);
  await portal.getByRole('button', { name: 'Next' }).click();
  await expect(portal.getByText('Patients 26 to 27')).toBeVisible();

  await portal.getByRole('searchbox').fill('whit');

  await expect(portal.getByRole('row')).toHaveText([/Participant/, /Joan Whitfield/]);
});

test('a reviewed patient leaves the filter for new entries', async ({ site, openPortal }) => {
  await saveEntry(await site.createPatient(), []);
  const portal = await openPortal(site.clinician);
  await portal.getByText('New since I last reviewed').click();
  await portal.getByRole('link', { name: 'Margaret Ellis' }).click();

  await portal.getByRole('button', { name: 'Mark as reviewed' }).click();
  await expect(portal.getByText('New since you last reviewed')).toBeHidden();
  await portal.goBack();

  await expect(portal.getByText('No patients match')).toBeVisible();
  await checkScreen(portal, 'patients-no-match');
});

test('a failed list never looks empty', async ({ site, openPortal }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const portal = await openPortal(site.coordinator, {
    prepare: (page) =>
      page.route('**/participants?*', (route) => failure.then(() => route.abort())),
  });
  await expect(portal.getByRole('progressbar')).toBeVisible();
  await checkScreen(portal, 'patients-loading');

  failRequests();
  await expect(portal.getByText('This could not be loaded')).toBeVisible();
  await checkScreen(portal, 'patients-error');

  await portal.unrouteAll();
  await portal.getByRole('button', { name: 'Try again' }).click();
  await expect(portal.getByText('No patients yet')).toBeVisible();
  await checkScreen(portal, 'patients-empty');
});

test('the open timeline shows a photo as uploading until it arrives', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const photoId = randomUUID();
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });
  await expect(portal.getByText('No records yet')).toBeVisible();
  await checkScreen(portal, 'patients-timeline-empty');

  await saveEntry(patient, [{ ...buildItem('rash', 1), photoIds: [photoId] }]);
  await expect(portal.getByText('Photo uploading')).toBeVisible();
  await uploadPhoto(portal, patient, photoId);
  await portal.getByRole('button', { name: /^Photo 1/ }).click();

  await expect(portal.getByRole('dialog').getByAltText('Photo 1: Rash')).toHaveJSProperty(
    'naturalWidth',
    1280,
  );
  await checkScreen(portal, 'patients-photo');
});

test('each revision keeps the wording and the marks that it was saved with', async ({
  stack,
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const recordedAt = subDays(new Date(), 3);
  const first = {
    ...buildEnvelope(recordedAt),
    sentAt: recordedAt.toISOString(),
    date: toIsoDate(recordedAt),
    catalogueVersion: 1,
    isPartial: true,
    items: [buildItem('nausea', 1)],
  };
  await patient.api.post('/entries', { body: first });
  await stack.runSql(
    `INSERT INTO catalogue (site_id, version, symptoms)
     SELECT site_id, 2, replace(symptoms::text, '"Nausea"', '"Queasiness"')::jsonb FROM catalogue WHERE site_id = $1`,
    [site.id],
  );
  await patient.api.post('/entries', {
    body: {
      ...first,
      ...buildEnvelope(recordedAt),
      baseRevisionId: first.id,
      catalogueVersion: 2,
      isPartial: false,
      emotionTemp: 40,
    },
  });
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });

  await portal.getByRole('button', { name: '1 earlier version' }).click();

  await expect(portal.getByRole('tabpanel')).toContainText(
    /Received late.*Queasiness.*Version 1.*Partial.*Phone clock 3 days slow.*Nausea/,
  );
  await checkScreen(portal, 'patients-revisions');
});

test('a grade that the app derived is not worded as her choice', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('fever', 1)], { recordedAt: subDays(new Date(), 1) });
  await saveEntry(patient, [{ ...buildItem('fever', 1), isGradeDerived: true }]);

  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });

  const derivedDay = portal.getByRole('region', { name: /^Today/ });
  const chosenDay = portal.getByRole('region', { name: /^Yesterday/ });
  await expect(derivedDay).toContainText(
    'She chose no grade. The app set this one to send the alert.',
  );
  await expect(derivedDay).not.toContainText('or I felt shivery');
  await expect(chosenDay).toContainText('or I felt shivery');
  await expect(chosenDay).not.toContainText('She chose no grade');
});

test('the timeline loads earlier days on request', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  for (let daysAgo = 0; daysAgo < 9; daysAgo++) {
    await saveEntry(patient, [], { recordedAt: subDays(new Date(), daysAgo) });
  }
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });
  await expect(portal.getByText('No symptoms', { exact: true })).toHaveCount(7);

  await portal.getByRole('button', { name: 'Show earlier days' }).click();

  await expect(portal.getByText('No symptoms', { exact: true })).toHaveCount(9);
});

test('a clinician annotates a locked entry', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 2)], { recordedAt: subDays(new Date(), 1) });
  const portal = await openPortal(site.clinician, { path: `/patients/${patient.participantId}` });

  await portal.getByRole('button', { name: 'Add note' }).click();
  await portal.getByRole('textbox', { name: 'Note' }).fill('<b>She meant grade 1.</b>');
  await checkScreen(portal, 'patients-annotate');
  await portal.getByRole('button', { name: 'Save note' }).click();

  await expect(portal.getByRole('region', { name: /^Yesterday/ }).getByRole('note')).toContainText(
    '<b>She meant grade 1.</b>Grace Adeyemi',
  );
});
