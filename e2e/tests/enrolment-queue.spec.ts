import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import type { Person } from '../support/site';
import { buildEnvelope } from '../support/writes';

async function decide(portal: Page, person: Person, action: string, reason: string) {
  await portal
    .getByRole('row', { name: person.code })
    .getByRole('button', { name: action })
    .click();
  const dialog = portal.getByRole('dialog');
  await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: action }).click();
  await expect(dialog).toBeHidden();
}

const getOwnParticipant = async (patient: Person) => (await patient.api.get('/me')).participant;

test('a coordinator approves an applicant once she has a care team', async ({
  site,
  openPortal,
}) => {
  const applicant = await site.createPatient({
    name: 'Priya Nair',
    status: 'pending',
    careTeamIds: [],
  });
  const portal = await openPortal(site.coordinator, { path: '/enrolment' });
  await portal.getByRole('button', { name: 'Approve' }).click();
  const dialog = portal.getByRole('dialog');

  await dialog.getByRole('button', { name: 'Approve' }).click();
  await expect(dialog.getByText('Choose at least one clinician.')).toBeVisible();
  await checkScreen(portal, 'enrolment-approve');
  await dialog.getByLabel('Grace Adeyemi').check();
  await dialog.getByRole('button', { name: 'Approve' }).click();

  await expect(portal.getByText('Nobody is waiting')).toBeVisible();
  expect(await getOwnParticipant(applicant)).toMatchObject({ status: 'active' });
  await checkScreen(portal, 'enrolment-empty');
});

test('a withdrawal request reaches the open queue, and is granted', async ({
  site,
  openPortal,
}) => {
  await site.createPatient({ name: 'Priya Nair', status: 'pending', careTeamIds: [] });
  const patient = await site.createPatient();
  const portal = await openPortal(site.coordinator, { path: '/enrolment' });
  await expect(portal.getByRole('link', { name: 'Enrolment 1' })).toBeVisible();

  await patient.api.post('/withdrawal-requests', {
    body: { ...buildEnvelope(), note: 'I am moving to live with my daughter.' },
  });

  await expect(portal.getByText('I am moving to live with my daughter.')).toBeVisible();
  await expect(portal.getByRole('link', { name: 'Enrolment 2' })).toBeVisible();
  await checkScreen(portal, 'enrolment-waiting');
  await decide(portal, patient, 'Withdraw', 'Confirmed by phone');
  expect(await getOwnParticipant(patient)).toMatchObject({ status: 'withdrawn' });
});

test('a participant found by search is suspended and reinstated', async ({ site, openPortal }) => {
  await site.createPatient({ name: 'Anita Desai' });
  const patient = await site.createPatient();
  const portal = await openPortal(site.coordinator, { path: '/enrolment/active' });
  await expect(portal.getByText('Anita Desai')).toBeVisible();
  await checkScreen(portal, 'enrolment-active');
  await portal.getByRole('searchbox').fill('ellis');
  await expect(portal.getByText('Anita Desai')).toBeHidden();

  await decide(portal, patient, 'Suspend', 'Consent form is missing');
  await portal.getByRole('tab', { name: 'Suspended' }).click();
  await expect(portal.getByText('Consent form is missing')).toBeVisible();
  await decide(portal, patient, 'Reinstate', 'Consent form found');

  expect(await getOwnParticipant(patient)).toMatchObject({ status: 'active' });
});

test('a queue that failed to load does not look empty', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, {
    path: '/enrolment',
    prepare: (page) => page.route(/\/enrolments\?/, (route) => route.abort()),
  });

  await expect(portal.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen(portal, 'enrolment-error');
});

test('a rejected applicant is given the reason', async ({ site, openPortal }) => {
  const applicant = await site.createPatient({ status: 'pending', careTeamIds: [] });
  const portal = await openPortal(site.coordinator, { path: '/enrolment' });
  await portal.getByRole('button', { name: 'Reject' }).click();
  await portal.getByLabel('Reason').fill('This is not your code.');
  await checkScreen(portal, 'enrolment-reject');

  await portal.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await expect
    .poll(() => getOwnParticipant(applicant))
    .toMatchObject({ status: 'rejected', rejectionReason: 'This is not your code.' });
});
