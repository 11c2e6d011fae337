import { submitEnrolment } from '../support/account';
import { expect, test as base } from '../support/fixtures';
import {
  extractArchive,
  listFhirResources,
  validateFhirResources,
} from '../support/productionArchive';
import { startProductionStack, type ProductionStack } from '../support/productionStack';
import {
  acknowledgeAlert,
  approveEnrolment,
  CLINICIAN_EMAIL,
  completeSiteSetup,
  COORDINATOR_EMAIL,
  createPatientClient,
  exportAllFormats,
  importRoster,
  PARTICIPANT_CODE,
  signInAsPatient,
  signInToPortal,
} from '../support/productionSteps';
import { chooseGrade, confirmAlertingPage, startRecord } from '../support/record';
import { TIME_ZONE } from '../support/site';
import { buildEnvelope } from '../support/writes';

const test = base.extend<{ production: ProductionStack }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  production: async ({}, provide) => {
    const production = await startProductionStack();
    await provide(production);
    await production.stop();
  },
});

const SET_UP_ARGUMENTS = [
  'set-up',
  '--registry-id=NCT01234567',
  '--title=Daily symptom reporting',
  '--site-name=Riverside Hospital',
  `--time-zone=${TIME_ZONE}`,
  '--coordinator-name=Helen Marsh',
  `--coordinator-email=${COORDINATOR_EMAIL}`,
];

const EXPECTED_AUDIT_ROWS = [
  /Calendula.*Created the site/,
  /Helen Marsh.*Signed in/,
  /Helen Marsh.*Changed the site's contacts/,
  /Helen Marsh.*Recorded the investigator's approval/,
  /Helen Marsh.*Invited a staff member/,
  /Helen Marsh.*Imported a roster file/,
  /LDN-0042.*Asked to join the trial/,
  /Helen Marsh.*Approved an enrolment.*LDN-0042/,
  /LDN-0042.*Saved a diary entry/,
  /Raised an alert.*LDN-0042/,
  /Grace Adeyemi.*Acknowledged an alert.*On her way to the ward.*LDN-0042/,
  /Helen Marsh.*Completed an export/,
];

test('the production binary runs a trial from an empty database to a restored backup', async ({
  production,
  openContext,
}) => {
  test.slow();
  const openPortal = async (baseURL: string, email: string) => {
    const portal = await (await openContext({ baseURL })).newPage();
    await signInToPortal(portal, production, email);
    return portal;
  };
  const databaseUrl = await production.createDatabase();
  await production.runSubcommand(databaseUrl, SET_UP_ARGUMENTS);
  const serverUrl = await production.serveDatabase(databaseUrl);
  const coordinator = await openPortal(serverUrl, COORDINATOR_EMAIL);
  const phone = await openContext({
    baseURL: production.appUrl,
    viewport: { width: 390, height: 844 },
  });
  await phone.addInitScript(`globalThis.calendulaApiUrl = ${JSON.stringify(serverUrl)}`);
  const app = await phone.newPage();

  await test.step('the coordinator sets up the site and imports the roster', async () => {
    await completeSiteSetup(coordinator);
    await importRoster(coordinator);
  });

  await test.step('a patient enrols and is approved', async () => {
    await signInAsPatient(app, production);
    await submitEnrolment(app, PARTICIPANT_CODE);
    await expect(app.getByText('Waiting for approval')).toBeVisible();
    await approveEnrolment(coordinator);
  });

  await test.step('she records a fever and a reading', async () => {
    await startRecord(app, 'Fever or chills');
    await chooseGrade(app, 'Mild');
    await app.getByLabel('What was your highest temperature?').fill('38.4');
    await confirmAlertingPage(app);
    await expect(app.getByText('Your team has this record')).toBeVisible();
    const api = await createPatientClient(app, serverUrl);
    await app.close();
    await api.post('/readings', {
      body: { ...buildEnvelope(), source: 'manual', systolic: 120, diastolic: 80, pulse: 70 },
    });
  });

  await test.step('her clinician is e-mailed, and acknowledges the alert', async () => {
    await expect
      .poll(() => production.listMessages(CLINICIAN_EMAIL))
      .toContainEqual(
        expect.objectContaining({ Subject: expect.stringMatching(/needs attention/) }),
      );
    await acknowledgeAlert(await openPortal(serverUrl, CLINICIAN_EMAIL));
  });

  const archives = await test.step('the coordinator exports the data', async () => {
    const exported = await exportAllFormats(coordinator);
    expect(extractArchive(exported.csv)['alerts.csv']).toMatch(
      /LDN-0042,.*,acknowledged,.*,sent_to_hospital/,
    );
    expect(extractArchive(exported.sdtm)['vs.csv']).toMatch(
      /NCT01234567-LDN-0042,.*,TEMP,Temperature,,38\.4,C/,
    );
    const resources = listFhirResources(exported.fhir);
    expect(resources).toContainEqual(
      expect.objectContaining({ resourceType: 'QuestionnaireResponse' }),
    );
    expect(validateFhirResources(resources)).toEqual([]);
    return exported;
  });

  await test.step('the audit trail holds each step', async () => {
    await coordinator.getByRole('link', { name: 'Audit trail' }).click();
    for (const name of EXPECTED_AUDIT_ROWS) {
      await expect(coordinator.getByRole('row', { name }).first()).toBeVisible();
    }
  });

  await test.step('a restored backup gives the same bytes', async () => {
    const restoredUrl = await production.serveDatabase(await production.restoreBackup(databaseUrl));
    expect(await exportAllFormats(await openPortal(restoredUrl, COORDINATOR_EMAIL))).toEqual(
      archives,
    );
  });
});
