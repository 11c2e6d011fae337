import { createApiClient, type ApiClient, type Schema } from '@calendula/common';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Stack } from './stack';

/** The zone of the test sites and browsers. playwright.config.ts gives the test process the same. */
export const TIME_ZONE = 'Europe/London';

/** A signed-in person. `participantId` and `code` are set for patients. */
export interface Person {
  accountId: string;
  participantId: string;
  siteId: string;
  role: Schema<'Role'>;
  code: string;
  email: string;
  name: string;
  token: string;
  api: ApiClient;
}

interface PatientOptions {
  name?: string;
  status?: Schema<'ParticipantStatus'>;
  careTeamIds?: string[];
  timeZone?: string;
  enrolledAt?: string;
}

export type Site = Awaited<ReturnType<typeof createSite>>;

async function createPerson(stack: Stack, route: string, body: object): Promise<Person> {
  const person = await stack.callControl<Omit<Person, 'api'>>(route, body);
  const getHeaders = () => ({ Authorization: `Bearer ${person.token}` });
  return { ...person, api: createApiClient({ baseUrl: stack.apiUrl, getHeaders }) };
}

/** Creates a site with a coordinator and a clinician, apart from every other test's data. */
export async function createSite(stack: Stack, { hasGuidance = false } = {}) {
  const siteId = await stack.callControl<string>('/sites', { timeZone: TIME_ZONE, hasGuidance });
  const createStaff = (role: Schema<'Role'>, name: string) =>
    createPerson(stack, '/staff', { siteId, role, name });
  const coordinator = await createStaff('coordinator', 'Helen Marsh');
  const clinician = await createStaff('clinician', 'Grace Adeyemi');
  return {
    id: siteId,
    coordinator,
    clinician,
    createStaff,
    /** Creates an active participant in the care of the site's clinician. */
    createPatient: (options: PatientOptions = {}) =>
      createPerson(stack, '/participants', {
        siteId,
        name: 'Margaret Ellis',
        careTeamIds: [clinician.accountId],
        ...options,
      }),
    /** Returns the code of a new roster row whose date of birth is 14 March 1961. */
    async createRosterRow() {
      const code = `R-${randomUUID().slice(0, 6).toUpperCase()}`;
      await stack.runSql(
        "INSERT INTO roster_row (site_id, participant_code, birth_date) VALUES ($1, $2, '1961-03-14')",
        [siteId, code],
      );
      return code;
    },
  };
}

/** Signs in to an account of the demo site, such as `patient@example.org` or `nurse@example.org`. */
export async function signInToDemo(stack: Stack, email: string): Promise<Person> {
  const [person] = await stack.runSql(
    `SELECT account.id AS "accountId", participant.id AS "participantId", role, email, participant_code AS code,
            coalesce(account.site_id, participant.site_id) AS "siteId", coalesce(account.name, participant.name) AS name
     FROM account LEFT JOIN participant ON participant.account_id = account.id WHERE email = $1`,
    [email],
  );
  if (!person) throw new Error(`The demo data has no account ${email}`);
  return createPerson(stack, '/sessions', person);
}

export function listMessages(stack: Stack, email: string) {
  return stack.callControl<{ Subject: string; Body: string }[]>(
    `/messages?to=${encodeURIComponent(email)}`,
  );
}

/** Waits for the latest e-mail to an address to hold a code, and returns it. */
export async function readSignInCode(stack: Stack, email: string): Promise<string> {
  const deadline = Date.now() + 30_000;
  while (Date.now() < deadline) {
    const code = (await listMessages(stack, email)).at(-1)?.Body.match(/code is (\d{6})/)?.[1];
    if (code) return code;
    await sleep(50);
  }
  throw new Error(`No sign-in code reached ${email}`);
}
