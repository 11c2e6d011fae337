import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { downloadArchive, extractArchive } from '../support/productionArchive';
import type { Person, Site } from '../support/site';
import { buildItem, saveEntry } from '../support/writes';

const EVENTS_ROUTE = /\/audit\/events/;

function suspendParticipant(site: Site, { participantId }: Person, reason: string) {
  return site.coordinator.api.post('/participants/{participantId}/status-changes', {
    path: { participantId },
    body: { action: 'suspend', reason },
  });
}

test('an event shows who changed what, from what and why', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  await saveEntry(patient, [buildItem('nausea', 3)]);
  await site.clinician.api.get('/participants/{participantId}', {
    path: { participantId: patient.participantId },
  });
  await suspendParticipant(site, patient, 'Consent form is missing');
  const portal = await openPortal(site.coordinator, { path: '/audit' });
  const row = portal.getByRole('row', { name: 'Suspended a participant' });

  await row.getByRole('button').click();
  await portal.getByRole('button', { name: 'Details: Saved a diary entry' }).click();

  await expect(row).toContainText(
    new RegExp(`Helen Marsh.*Consent form is missing${patient.code}`),
  );
  await expect(
    portal.getByRole('row', { name: 'Status active suspended', exact: true }),
  ).toBeVisible();
  await checkScreen(portal, 'audit');
});

test('a view of a list names the list', async ({ site, openPortal }) => {
  await site.createPatient();
  await site.clinician.api.get('/participants');

  const portal = await openPortal(site.coordinator, { path: '/audit' });

  await expect(portal.getByRole('row', { name: 'Grace Adeyemi' })).toContainText(
    'Viewed a listPatients',
  );
});

test('the filters narrow the page and its export alike', async ({ site, openPortal }) => {
  const [patient, other] = [
    await site.createPatient(),
    await site.createPatient({ name: 'Priya Nair' }),
  ];
  await saveEntry(patient, []);
  await suspendParticipant(site, patient, 'Consent form is missing');
  await suspendParticipant(site, other, 'Eligibility is being checked');
  const portal = await openPortal(site.coordinator, { path: '/audit' });

  await portal.getByLabel('Action').selectOption('Suspended a participant');
  await portal.getByLabel('Staff member').selectOption('Helen Marsh');
  await portal.getByRole('combobox', { name: 'Participant' }).fill('ellis');
  await portal.getByRole('option', { name: patient.code }).click();

  await expect(portal.getByText('1 event', { exact: true })).toBeVisible();
  const files = extractArchive(await downloadArchive(portal, 'Export'));
  expect(files['audit_trail.csv']).toMatch(
    /^event_id,.+\n.+,Helen Marsh,.+,Consent form is missing\n$/,
  );
  await checkScreen(portal, 'audit-filtered');
});

test('clearing the filters recovers from an empty result', async ({ site, openPortal }) => {
  await saveEntry(await site.createPatient(), []);
  const portal = await openPortal(site.coordinator, { path: '/audit' });
  await portal.getByLabel('Last day').fill('2020-01-01');
  await expect(portal.getByText('No events match')).toBeVisible();
  await checkScreen(portal, 'audit-empty');

  await portal.getByRole('button', { name: 'Clear filters' }).click();

  await expect(portal.getByRole('row', { name: 'Saved a diary entry' })).toBeVisible();
});

test('older events load on request, and an unknown action is still worded', async ({
  stack,
  site,
  openPortal,
}) => {
  await stack.runSql(
    "INSERT INTO audit_event (occurred_at, site_id, action) SELECT now(), $1, 'lab_result.sign_off' FROM generate_series(1, 51)",
    [site.id],
  );
  const portal = await openPortal(site.coordinator, { path: '/audit' });

  await portal.getByRole('button', { name: 'Show more' }).click();

  await expect(portal.getByRole('row', { name: 'Lab result: sign off' })).toHaveCount(51);
});

test('a trail that failed to load does not look empty', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, {
    path: '/audit',
    prepare: (page) => page.route(EVENTS_ROUTE, () => undefined),
  });
  await expect(portal.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await checkScreen(portal, 'audit-loading');

  await portal.route(EVENTS_ROUTE, (route) => route.abort());
  await portal.reload();

  await expect(portal.getByRole('button', { name: 'Try again' })).toBeVisible();
  await checkScreen(portal, 'audit-error');
});
