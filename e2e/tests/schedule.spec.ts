import { shiftDate, toIsoDate } from '@calendula/common';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { signInToDemo, type Person } from '../support/site';

function planCycles(coordinator: Person, { participantId }: Person, startDate: string) {
  return coordinator.api.post('/participants/{participantId}/cycles', {
    path: { participantId },
    body: { regimen: 'AC', startDate, lengthDays: 21, cycleCount: 3 },
  });
}

function scheduleDoses(staff: Person, { participantId }: Person) {
  const details = {
    type: 'visit' as const,
    title: 'Chemotherapy',
    note: '',
    startTime: '09:30',
    endTime: '12:00',
  };
  return staff.api.post('/schedule', {
    body: { participantIds: [participantId], cycleDays: [1], details },
  });
}

test('a coordinator plans two blocks, and an overlap names the other cycle', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  const portal = await openPortal(site.coordinator, {
    path: `/patients/${patient.participantId}/cycles`,
  });
  await expect(portal.getByText('No cycles planned')).toBeVisible();
  await checkScreen(portal, 'cycles-empty');
  await portal.getByRole('button', { name: 'Plan cycles' }).click();
  await portal.getByLabel('Regimen').fill('AC');
  await portal.getByLabel('First day').fill('2041-03-04');
  await portal.getByRole('button', { name: 'Add cycles' }).click();
  await expect(portal.getByRole('row', { name: /Cycle 4 AC/ })).toBeVisible();

  await portal.getByRole('button', { name: 'Plan cycles' }).click();
  await portal.getByLabel('Regimen').fill('Paclitaxel');
  await expect(portal.getByLabel('First day')).toHaveValue('2041-05-27');
  await portal.getByLabel('First day').fill('2041-05-26');
  await portal.getByRole('button', { name: 'Add cycles' }).click();
  await expect(portal.getByText(/the dates overlap cycle 4 \(AC/)).toBeVisible();
  await checkScreen(portal, 'cycles-overlap');
  await portal.getByLabel('First day').fill('2041-05-27');
  await portal.getByRole('button', { name: 'Add cycles' }).click();

  await expect(portal.getByRole('row', { name: /Cycle 8 Paclitaxel/ })).toBeVisible();
});

test('postponing a cycle moves its visit in the open app', async ({
  site,
  openPortal,
  openApp,
}) => {
  const patient = await site.createPatient();
  await planCycles(site.coordinator, patient, '2041-03-04');
  await scheduleDoses(site.clinician, patient);
  const app = await openApp(patient, { path: '/calendar?date=2041-04-01' });
  await expect(app.getByText('Nothing is planned for this day.')).toBeVisible();
  const portal = await openPortal(site.coordinator, {
    path: `/patients/${patient.participantId}/cycles`,
  });

  await portal.getByRole('button', { name: 'Postpone cycle 2' }).click();
  await expect(
    portal.getByRole('row', { name: /Chemotherapy Mon 25 Mar 2041 Mon 1 Apr 2041/ }),
  ).toBeVisible();
  await checkScreen(portal, 'cycles-postpone');
  await portal.getByRole('button', { name: 'Postpone by 7 days' }).click();

  await expect(portal.getByText('7 days between cycles')).toBeVisible();
  await expect(app.getByText('Cycle 2 starts')).toBeVisible();
  await expect(app.getByRole('button', { name: /Chemotherapy, 0?9:30 to 12:00/ })).toBeVisible();
});

test('a coordinator edits one cycle and cancels the rest', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  await planCycles(site.coordinator, patient, shiftDate(toIsoDate(new Date()), -25));
  const portal = await openPortal(site.coordinator, {
    path: `/patients/${patient.participantId}/cycles`,
  });

  await portal.getByRole('button', { name: 'Edit cycle 2' }).click();
  await portal.getByLabel('Days in a cycle').fill('14');
  await portal.getByRole('button', { name: 'Save' }).click();
  await expect(portal.getByText('7 days between cycles')).toBeVisible();
  await checkScreen(portal, 'cycles');
  await portal.getByRole('button', { name: 'Cancel from cycle 3 on' }).click();
  await checkScreen(portal, 'cycles-cancel');
  await portal.getByRole('button', { name: 'Remove 1 cycle' }).click();

  await expect
    .poll(() => patient.api.get('/cycles'))
    .toMatchObject([{ lengthDays: 21 }, { lengthDays: 14 }]);
});

test('a clinician reads the cycles and cannot change them', async ({ site, openPortal }) => {
  const patient = await site.createPatient();
  await planCycles(site.coordinator, patient, '2041-03-04');

  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/cycles`,
  });

  const panel = portal.getByRole('region', { name: 'Treatment plan' });
  await expect(panel.getByRole('row', { name: /Cycle 3 AC/ })).toBeVisible();
  await expect(panel.getByRole('button')).toHaveCount(0);
});

test('a clinician adds weekly doses, then edits one and deletes the later ones', async ({
  site,
  openPortal,
}) => {
  const patient = await site.createPatient();
  await planCycles(site.coordinator, patient, '2041-03-04');
  const portal = await openPortal(site.clinician, {
    path: `/patients/${patient.participantId}/schedule`,
  });

  await portal.getByRole('button', { name: 'Add event' }).click();
  await portal.getByLabel('Title').fill('Dose');
  await portal.getByLabel('On days of every cycle').check();
  await portal.getByRole('combobox', { name: 'Cycle days' }).fill('Day 8');
  await portal.getByRole('option', { name: 'Day 8' }).click();
  await portal.getByLabel('Title').click();
  await checkScreen(portal, 'schedule-add-repeating');
  await portal.getByRole('button', { name: 'Add to calendar' }).click();
  await expect(portal.getByRole('button', { name: /Edit Dose/ })).toHaveCount(6);
  await checkScreen(portal, 'schedule-tab');

  await portal.getByRole('button', { name: 'Edit Dose, Mon 11 Mar 2041' }).click();
  await portal.getByLabel('Date').fill('2041-03-12');
  await checkScreen(portal, 'schedule-edit');
  await portal.getByRole('button', { name: 'Save' }).click();
  await portal.getByRole('button', { name: 'Delete Dose, Mon 25 Mar 2041' }).click();
  await portal.getByLabel('Delete the later ones too').check();
  await checkScreen(portal, 'schedule-delete');
  await portal.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect
    .poll(() => patient.api.get('/events'))
    .toMatchObject([{ start: '2041-03-04T09:00:00Z' }, { start: '2041-03-12T09:00:00Z' }]);
});

test('one event is added for several participants', async ({ site, openPortal }) => {
  await site.createPatient({ name: 'Anita Desai' });
  await site.createPatient({ name: 'Joan Whitfield' });
  const portal = await openPortal(site.coordinator, { path: '/schedule' });
  await expect(portal.getByText('Nothing on these days')).toBeVisible();
  await checkScreen(portal, 'schedule-empty');

  await portal.getByRole('button', { name: 'Add event' }).click();
  for (const name of ['Anita', 'Joan']) {
    await portal.getByRole('combobox', { name: 'Participants' }).fill(name);
    await portal.getByRole('option', { name }).click();
  }
  await portal.getByRole('heading', { name: 'Add event' }).click();
  await portal.getByLabel('Trial event').check();
  await portal.getByLabel('Title').fill('Information evening');
  await checkScreen(portal, 'schedule-add');
  await portal.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(portal.getByRole('row', { name: /Information evening/ })).toHaveCount(2);
});

test("the schedule lists the site's next seven days", async ({ stack, openPortal }) => {
  const portal = await openPortal(await signInToDemo(stack, 'nurse@example.org'), {
    path: '/schedule',
  });

  await expect(
    portal.getByRole('row', { name: /Margaret Ellis.*Research nurse check-in/ }),
  ).toBeVisible();
  await checkScreen(portal, 'schedule');
});
