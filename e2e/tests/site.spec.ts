import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { listMessages, signInToDemo } from '../support/site';

async function submitDialog(
  portal: Page,
  valuesByLabel: Record<string, string>,
  submitLabel = 'Save',
) {
  const dialog = portal.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await dialog.getByLabel(label).fill(value);
  }
  await dialog.getByRole('button', { name: submitLabel, exact: true }).click();
}

async function chooseStaffAction(portal: Page, name: string, action: string) {
  await portal.getByRole('button', { name: `Actions for ${name}` }).click();
  await portal.getByRole('menuitem', { name: action }).click();
}

test('the set-up notice leads to each missing step and then goes', async ({
  stack,
  site,
  openPortal,
}) => {
  await stack.runSql(
    "UPDATE site SET urgent_phone = '', content_approved_on = NULL WHERE id = $1",
    [site.id],
  );
  const portal = await openPortal(site.coordinator);

  await portal.getByRole('link', { name: 'Set the 24-hour number' }).click();
  await expect(portal.getByText('Not set')).toBeVisible();
  await checkScreen(portal, 'site-contacts');
  await portal.getByRole('button', { name: 'Edit Urgent help' }).click();
  await checkScreen(portal, 'site-contacts-form');
  await submitDialog(portal, { '24-hour number': '020 7946 0999' });
  await portal.getByRole('link', { name: "Record the investigator's approval" }).click();
  await portal.getByRole('button', { name: 'Record approval' }).click();
  await submitDialog(portal, { Investigator: 'Professor Ada Okafor', 'Approved on': '2024-05-01' });

  await expect(portal.getByText('Finish setting up this site')).toBeHidden();
  await checkScreen(portal, 'site-trial');
});

test('a fever threshold is refused above 38 °C, and otherwise reaches the patient', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.coordinator, { path: '/site/alerts' });
  await portal.getByRole('button', { name: 'Edit Thresholds' }).click();

  await submitDialog(portal, { 'Fever at or above': '39' });
  await expect(portal.getByText('Enter a number from 37 to 38.')).toBeVisible();
  await checkScreen(portal, 'site-alerts-form');
  await submitDialog(portal, { 'Fever at or above': '37.5' });

  await expect(portal.getByText('37.5 °C or more')).toBeVisible();
  expect((await patient.api.get('/me')).site?.thresholds.highTemperatureCelsius).toBe(37.5);
  await checkScreen(portal, 'site-alerts');
});

test('a last clinician is deactivated only after a hand-over to an invited colleague', async ({
  stack,
  site,
  openPortal,
}) => {
  await site.createPatient();
  const email = `samir-${randomUUID().slice(0, 8)}@example.org`;
  const portal = await openPortal(site.coordinator, { path: '/site/staff' });
  await chooseStaffAction(portal, 'Grace Adeyemi', 'Deactivate');
  await submitDialog(portal, { Reason: 'Left the hospital' }, 'Deactivate');
  await expect(portal.getByText('Reassign their participants first.')).toBeVisible();
  await checkScreen(portal, 'site-deactivate-refused');
  await portal.getByRole('button', { name: 'Cancel' }).click();
  await portal.getByRole('button', { name: 'Discard' }).click();

  await portal.getByRole('button', { name: 'Invite staff' }).click();
  await checkScreen(portal, 'site-invite');
  await submitDialog(
    portal,
    { 'Full name': 'Dr Samir Haddad', 'Work e-mail': email },
    'Send invitation',
  );
  await chooseStaffAction(portal, 'Grace Adeyemi', 'Reassign participants');
  await portal.getByLabel('Colleague').selectOption('Dr Samir Haddad');
  await portal.getByLabel('Hand over').check();
  await checkScreen(portal, 'site-reassign');
  await submitDialog(portal, { Reason: 'Leaving' }, 'Reassign');
  await chooseStaffAction(portal, 'Grace Adeyemi', 'Deactivate');
  await submitDialog(portal, { Reason: 'Left the hospital' }, 'Deactivate');

  await expect(portal.getByRole('row', { name: 'Grace Adeyemi' })).toContainText('Deactivated');
  await expect.poll(() => listMessages(stack, email)).toHaveLength(1);
  await checkScreen(portal, 'site-staff');
});

test("a clinician records an absence, and is offered no coordinator's action", async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/manage`,
  });

  await portal.getByRole('button', { name: 'Record absence' }).click();
  await checkScreen(portal, 'manage-absence');
  await submitDialog(portal, {
    'First day': '2026-03-02',
    'Last day': '2026-03-06',
    Reason: 'Hospital stay',
  });

  await expect(portal.getByText('2 Mar 2026 to 6 Mar 2026')).toBeVisible();
  await expect(portal.getByRole('button', { name: 'Mark completed' })).toBeVisible();
  await expect(
    portal.getByRole('button', { name: /Suspend|Withdraw|End all sessions|Edit Care team/ }),
  ).toHaveCount(0);
  await checkScreen(portal, 'manage-clinician');
});

test('a coordinator moves a participant to a new e-mail address', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  const email = `margaret-${randomUUID().slice(0, 8)}@example.org`;
  const portal = await openPortal(site.coordinator, {
    path: `/patients/${patient.participantId}/manage`,
  });
  await portal.getByRole('button', { name: 'Change e-mail address' }).click();

  await submitDialog(portal, { 'New e-mail address': site.clinician.email, Reason: 'Lost phone' });
  await expect(
    portal.getByText('Another participant or staff member uses this address.'),
  ).toBeVisible();
  await checkScreen(portal, 'manage-email-taken');
  await submitDialog(portal, { 'New e-mail address': email });

  await expect(portal.getByRole('region', { name: 'Contact details' })).toContainText(email);
  await expect(patient.api.get('/me')).rejects.toMatchObject({ status: 401 });
  await checkScreen(portal, 'manage-coordinator');
});

test('a coordinator renames a staff member', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/site/staff' });
  await chooseStaffAction(portal, 'Grace Adeyemi', 'Change name');
  await expect(portal.getByLabel('Full name')).toHaveValue('Grace Adeyemi');
  await checkScreen(portal, 'site-rename');

  await submitDialog(portal, { 'Full name': 'Grace Okafor' });

  await expect(portal.getByRole('row', { name: site.clinician.email })).toContainText(
    'Grace Okafor',
  );
});

test('a coordinator resends an invitation', async ({ stack, site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/site/staff' });
  await chooseStaffAction(portal, 'Grace Adeyemi', 'Resend invitation');
  await expect(portal.getByRole('dialog')).toContainText(site.clinician.email);
  await checkScreen(portal, 'site-resend');

  await submitDialog(portal, {}, 'Resend invitation');

  await expect
    .poll(() => listMessages(stack, site.clinician.email))
    .toMatchObject([{ Body: expect.stringContaining('/portal') }]);
});

test('a coordinator adds a clinician to a care team', async ({ site, openPortal }) => {
  await site.createStaff('clinician', 'Dr Samir Haddad');
  const { participantId } = await site.createPatient();
  const portal = await openPortal(site.coordinator, { path: `/patients/${participantId}/manage` });
  await portal.getByRole('button', { name: 'Edit Care team' }).click();
  await portal.getByLabel('Dr Samir Haddad').check();
  await checkScreen(portal, 'manage-care-team');

  await submitDialog(portal, {});

  await expect(portal.getByRole('region', { name: 'Care team' })).toContainText('Dr Samir Haddad');
});

test("only the lead site's coordinator can edit the trial's details", async ({
  stack,
  site,
  openPortal,
}) => {
  const path = '/site/trial';
  const leadPortal = await openPortal(await signInToDemo(stack, 'coordinator@example.org'), {
    path,
  });
  const otherPortal = await openPortal(site.coordinator, { path });

  await expect(otherPortal.getByText('A coordinator of the lead site edits them.')).toBeVisible();
  await expect(otherPortal.getByRole('button', { name: 'Edit Trial details' })).toBeHidden();
  await leadPortal.getByRole('button', { name: 'Edit Trial details' }).click();
  await expect(leadPortal.getByLabel('NCT number')).toHaveValue('NCT00000000');
  await checkScreen(leadPortal, 'site-trial-form');
});
