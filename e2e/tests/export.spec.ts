import { shiftDate, toIsoDate } from '@calendula/common';
import type { QuestionnaireItem, QuestionnaireResponseItem, Resource } from '@medplum/fhirtypes';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  downloadArchive,
  extractArchive,
  listFhirResources,
  validateFhirResources,
} from '../support/productionArchive';
import { signInToDemo, type Person } from '../support/site';
import { buildEnvelope, buildItem, saveEntry } from '../support/writes';

const EXPORT_ROUTE = /\/exports\/trial-data/;

async function exportFhir(coordinator: Person): Promise<Resource[]> {
  const archive = await coordinator.api.get('/exports/trial-data', {
    query: { format: 'fhir' },
    config: { responseType: 'arraybuffer', timeout: 0 },
  });
  return listFhirResources(archive);
}

function listLinkIds(items: (QuestionnaireItem | QuestionnaireResponseItem)[] = []): string[] {
  return items.flatMap((item) => [item.linkId, ...listLinkIds(item.item)]);
}

test("a coordinator exports one participant's dates", async ({ stack, openPortal }) => {
  const patient = await signInToDemo(stack, 'patient@example.org');
  const portal = await openPortal(await signInToDemo(stack, 'coordinator@example.org'), {
    path: '/exports',
  });
  await downloadArchive(portal, 'Download ZIP');

  await portal.getByRole('combobox', { name: 'Participant' }).fill(patient.name);
  await portal.getByRole('option', { name: patient.code }).click();
  await portal.getByLabel('Last day').fill(shiftDate(toIsoDate(new Date()), -2));
  await expect(portal.getByRole('status', { name: 'In this export' })).toContainText(
    '1participant',
  );
  const files = extractArchive(await downloadArchive(portal, 'Download ZIP'));

  expect(files['participants.csv']).toMatch(
    new RegExp(`^[^\n]+\n${patient.code},active,[^\n]+\n$`),
  );
  await expect(portal.getByRole('row', { name: patient.code })).toContainText('Complete');
  await checkScreen(portal, 'exports');
});

test("every FHIR resource of the demo site passes Medplum's validator", async ({ stack }) => {
  const resources = await exportFhir(await signInToDemo(stack, 'coordinator@example.org'));

  expect(validateFhirResources(resources)).toEqual([]);
  expect(new Set(resources.map((resource) => resource.resourceType))).toEqual(
    new Set(['Patient', 'Questionnaire', 'QuestionnaireResponse', 'Observation', 'Communication']),
  );
  for (const code of ['85354-9', '8480-6', '8462-4', '8867-4', '41950-7', '8310-5']) {
    expect(JSON.stringify(resources).includes(`"code":"${code}"`), `LOINC ${code}`).toBe(true);
  }
});

test('a FHIR blood pressure has the components that its profile requires', async ({ site }) => {
  const patient = await site.createPatient();
  await patient.api.post('/readings', {
    body: { ...buildEnvelope(), source: 'manual', systolic: 120, diastolic: 80 },
  });
  const buildComponent = (code: string, value: number) => ({
    code: { coding: [{ system: 'http://loinc.org', code }] },
    valueQuantity: { value, system: 'http://unitsofmeasure.org', code: 'mm[Hg]' },
  });

  const resources = await exportFhir(site.coordinator);

  expect(resources.filter((resource) => resource.resourceType === 'Observation')).toMatchObject([
    {
      code: { coding: [{ code: '85354-9' }] },
      component: [buildComponent('8480-6', 120), buildComponent('8462-4', 80)],
    },
  ]);
});

test('each FHIR response follows the items and order of its Questionnaire', async ({ stack }) => {
  const resources = await exportFhir(await signInToDemo(stack, 'coordinator@example.org'));
  const forms = resources.filter((resource) => resource.resourceType === 'Questionnaire');

  for (const response of resources.filter(
    (resource) => resource.resourceType === 'QuestionnaireResponse',
  )) {
    const answered = listLinkIds(response.item);
    const defined = listLinkIds(forms.find((form) => form.url === response.questionnaire)?.item);
    expect(defined.filter((linkId) => answered.includes(linkId))).toEqual(answered);
  }
});

test('blank text, control characters and empty choices give valid FHIR', async ({ site }) => {
  for (const text of [' ', 'Itchy\u0007 eyes']) {
    await saveEntry(await site.createPatient(), [
      buildItem('other', 1, [{ questionId: 'description', text }]),
      buildItem('fever', 1, [
        { questionId: 'signs', optionIds: [] },
        { questionId: 'temperature', number: 100.4, unit: 'F' },
      ]),
    ]);
  }

  expect(validateFhirResources(await exportFhir(site.coordinator))).toEqual([]);
});

test('reversed dates cannot be exported', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/exports' });

  await portal.getByLabel('First day').fill('2026-03-02');
  await portal.getByLabel('Last day').fill('2026-03-01');

  await expect(portal.getByText('This is before the first day.')).toBeVisible();
  await expect(portal.getByRole('button', { name: 'Download ZIP' })).toBeDisabled();
  await checkScreen(portal, 'exports-empty');
});

test('a download can be cancelled', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/exports' });
  await portal.route(EXPORT_ROUTE, () => undefined);
  await portal.getByRole('button', { name: 'Download ZIP' }).click();
  await expect(portal.getByText('Keep this tab open')).toBeVisible();
  await checkScreen(portal, 'exports-downloading');

  await portal.getByRole('button', { name: 'Cancel' }).click();

  await expect(portal.getByRole('button', { name: 'Download ZIP' })).toBeEnabled();
  await expect(portal.getByText('The download did not finish')).toBeHidden();
});

test('a broken download says that no file was saved', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/exports' });
  await portal.route(EXPORT_ROUTE, (route) => route.abort('connectionreset'));

  await portal.getByRole('button', { name: 'Download ZIP' }).click();

  await expect(
    portal.getByText('The download did not finish, so no file was saved.'),
  ).toBeVisible();
  await checkScreen(portal, 'exports-failed');
});

test('a busy server asks the coordinator to try again', async ({ site, openPortal }) => {
  const portal = await openPortal(site.coordinator, { path: '/exports' });
  await portal.route(EXPORT_ROUTE, (route) =>
    route.fulfill({
      status: 429,
      contentType: 'application/problem+json',
      json: { code: 'export_busy' },
    }),
  );

  await portal.getByRole('button', { name: 'Download ZIP' }).click();

  await expect(portal.getByText('Two other exports are running.')).toBeVisible();
});
