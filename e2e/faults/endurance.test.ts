import { createApiClient } from '@calendula/common';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createSite, type Person } from '../support/site';
import { startStack, type Stack } from '../support/stack';
import { FAULTS, startFaultProxy } from './faultProxy';
import { startQueue } from './phone';
import { isOneIn, Workload, writeSpecs } from './workload';

const SEED = 20270110;
const WRITE_COUNT = 1_000;
/** The queue is flushed this often, as on a reconnect, so that the test need not wait out backoff. */
const FLUSH_INTERVAL_MS = 10;
const MAX_BACKLOG = 25;

const steps = fc.sample(
  fc.record({ write: writeSpecs, restartsApp: isOneIn(25), killsServer: isOneIn(150) }),
  { seed: SEED, numRuns: WRITE_COUNT, unbiased: true },
);
const faults = fc.sample(fc.option(fc.constantFrom(...FAULTS), { nil: undefined, freq: 2 }), {
  seed: SEED,
  numRuns: 10_007,
  unbiased: true,
});

describe(`${WRITE_COUNT} writes through network faults, app restarts and server kills`, () => {
  let stack: Stack;
  let patient: Person;
  let requestCount = 0;
  const workload = new Workload();
  const selectRows = <Row extends object>(sql: string) =>
    stack.runSql<Row>(sql, [patient.participantId]);

  beforeAll(async () => {
    stack = await startStack();
    patient = await (await createSite(stack)).createPatient();
    const proxy = await startFaultProxy(stack.apiUrl, () => faults[requestCount++ % faults.length]);
    const api = createApiClient({
      baseUrl: proxy.url,
      getHeaders: () => ({ Authorization: `Bearer ${patient.token}` }),
    });
    let queue = await startQueue(patient.accountId, api);
    const flushTimer = setInterval(() => queue.flush(), FLUSH_INTERVAL_MS);
    const waitForBacklog = (maxLength: number) =>
      vi.waitUntil(() => queue.getState().length <= maxLength, { timeout: 120_000, interval: 5 });

    for (const step of steps) {
      await workload.queueWrite(queue, step.write);
      await waitForBacklog(MAX_BACKLOG);
      if (step.killsServer) await stack.restartServer('SIGKILL');
      if (step.restartsApp) {
        // As when the app is killed, the request in flight reaches the server and its response is lost.
        queue.stop();
        proxy.closeConnections();
        queue = await startQueue(patient.accountId, api);
      }
    }
    await waitForBacklog(0);
    clearInterval(flushTimer);
    queue.stop();
    await proxy.stop();
  }, 900_000);

  afterAll(() => stack.stop());

  it("stores each day's revisions once, in order", async () => {
    const rows = await selectRows<{ date: string; ids: string[] }>(
      `SELECT date::text, array_agg(entry_revision.id::text ORDER BY number) AS ids
       FROM entry JOIN entry_revision ON entry_id = entry.id WHERE participant_id = $1 GROUP BY date`,
    );
    expect(Object.fromEntries(rows.map(({ date, ids }) => [date, ids]))).toEqual(
      workload.revisionIdsByDate,
    );
  });

  it('stores each reading once, in order', async () => {
    const rows = await selectRows<{ id: string }>(
      'SELECT id FROM reading WHERE participant_id = $1 ORDER BY sequence',
    );
    expect(rows.map(({ id }) => id)).toEqual(workload.readingIds);
  });

  it('leaves each event at its last edit', async () => {
    const rows = await selectRows<{ id: string; title: string }>(
      'SELECT id, title FROM personal_event WHERE participant_id = $1',
    );
    expect(Object.fromEntries(rows.map(({ id, title }) => [id, title]))).toEqual(
      workload.eventTitles,
    );
  });

  it("leaves each day's step total at its last value", async () => {
    const rows = await selectRows<{ date: string; steps: number }>(
      'SELECT date::text, steps FROM step_total WHERE participant_id = $1',
    );
    expect(Object.fromEntries(rows.map(({ date, steps }) => [date, steps]))).toEqual(
      workload.stepsByDate,
    );
  });

  it('alerts once for each cause', async () => {
    const rows = await selectRows<{ cause: string }>(
      `SELECT coalesce(reading_id::text, entry.date || ' ' || (cause ->> 'key')) AS cause
       FROM alert LEFT JOIN entry ON entry.id = entry_id, jsonb_array_elements(causes) AS cause
       WHERE alert.participant_id = $1`,
    );
    expect(rows.map(({ cause }) => cause).sort()).toEqual([...workload.alertCauses].sort());
    expect(rows.length).toBeGreaterThan(10);
  });

  it('enqueues one e-mail for each cause', async () => {
    const jobs = await selectRows(
      "SELECT FROM river_job WHERE kind = 'alert_email' AND args ->> 'participantId' = $1",
    );
    expect(jobs).toHaveLength(workload.alertCauses.size);
  });

  it('has applied every kind of fault', () => {
    expect(faults.slice(0, requestCount)).toEqual(expect.arrayContaining([...FAULTS]));
    expect(steps.filter((step) => step.killsServer).length).toBeGreaterThan(2);
    expect(steps.filter((step) => step.restartsApp).length).toBeGreaterThan(20);
  });
});
