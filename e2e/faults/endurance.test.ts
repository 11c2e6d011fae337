import { createApiClient, toIsoDate } from '@calendula/common';
import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import type { SyncQueue } from '../../frontend/services/sync/syncQueue';
import { createSite, type Person } from '../support/site';
import { startStack, type Stack } from '../support/stack';
import { buildEnvelope, buildItem } from '../support/writes';
import { FAULTS, startFaultProxy } from './faultProxy';
import { addWrite, startQueue } from './phone';

const SEED = 20270110;
const WRITE_COUNT = 1_000;
const DATE_COUNT = 40;
const EVENT_COUNT = 10;
/** The queue is flushed this often, as on a reconnect, so that the test need not wait out backoff. */
const FLUSH_INTERVAL_MS = 10;
const MAX_BACKLOG = 25;

const isOneIn = (count: number) => fc.noBias(fc.nat(count - 1)).map((value) => value === 0);

const steps = fc.sample(
  fc.record({
    kind: fc.constantFrom('entry', 'entry', 'reading', 'event'),
    resourceIndex: fc.nat(DATE_COUNT - 1),
    isAlerting: isOneIn(20),
    restartsApp: isOneIn(25),
    killsServer: isOneIn(150),
  }),
  { seed: SEED, numRuns: WRITE_COUNT, unbiased: true },
);
const faults = fc.sample(fc.option(fc.constantFrom(...FAULTS), { nil: undefined, freq: 2 }), {
  seed: SEED,
  numRuns: 10_007,
  unbiased: true,
});

/** What the phone saved, in order. */
const saved = {
  revisionIdsByDate: {} as Record<string, string[]>,
  alertingDates: new Set<string>(),
  readingIds: [] as string[],
  alertingReadingIds: [] as string[],
  eventTitles: {} as Record<string, string>,
};
const eventIds = Array.from({ length: EVENT_COUNT }, () => randomUUID());

function saveStep(queue: SyncQueue, { kind, resourceIndex, isAlerting }: (typeof steps)[number]) {
  const recordedAt = kind === 'entry' ? subDays(new Date(), resourceIndex) : new Date();
  const envelope = buildEnvelope(recordedAt);
  if (kind === 'entry') {
    const date = toIsoDate(recordedAt);
    const revisionIds = (saved.revisionIdsByDate[date] ??= []);
    const items = [buildItem('nausea', isAlerting ? 3 : 1)];
    const body = {
      ...envelope,
      date,
      baseRevisionId: revisionIds.at(-1),
      catalogueVersion: 1,
      isPartial: false,
      emotionTemp: 50,
      items,
    };
    revisionIds.push(envelope.id);
    if (isAlerting) saved.alertingDates.add(date);
    return addWrite(queue, `entry/${date}`, '/entries', body);
  }
  if (kind === 'reading') {
    saved.readingIds.push(envelope.id);
    if (isAlerting) saved.alertingReadingIds.push(envelope.id);
    return addWrite(queue, 'reading', '/readings', {
      ...envelope,
      source: 'manual',
      systolic: isAlerting ? 190 : 120,
      diastolic: 80,
    });
  }
  const eventId = eventIds[resourceIndex % EVENT_COUNT] ?? '';
  saved.eventTitles[eventId] = envelope.id;
  const content = {
    title: envelope.id,
    note: '',
    start: '2027-01-12T10:00:00Z',
    end: '2027-01-12T11:00:00Z',
  };
  return addWrite(queue, `event/${eventId}`, '/events', { ...envelope, eventId, content });
}

describe(`${WRITE_COUNT} writes through network faults, app restarts and server kills`, () => {
  let stack: Stack;
  let patient: Person;
  const selectRows = <Row extends object>(sql: string) =>
    stack.runSql<Row>(sql, [patient.participantId]);

  beforeAll(async () => {
    stack = await startStack();
    patient = await (await createSite(stack)).createPatient();
    let requestCount = 0;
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
      await saveStep(queue, step);
      await waitForBacklog(MAX_BACKLOG);
      if (step.killsServer) await stack.restartServer('SIGKILL');
      if (step.restartsApp) {
        // The old queue's request stays in flight, so the new one may send the same write at once.
        queue.stop();
        queue = await startQueue(patient.accountId, api);
      }
    }
    await waitForBacklog(0);
    clearInterval(flushTimer);
    queue.stop();
    proxy.stop();
  }, 900_000);

  afterAll(() => stack.stop());

  it("stores each day's revisions once, in order", async () => {
    const rows = await selectRows<{ date: string; ids: string[] }>(
      `SELECT date::text, array_agg(entry_revision.id::text ORDER BY number) AS ids
       FROM entry JOIN entry_revision ON entry_id = entry.id WHERE participant_id = $1 GROUP BY date`,
    );
    expect(Object.fromEntries(rows.map(({ date, ids }) => [date, ids]))).toEqual(
      saved.revisionIdsByDate,
    );
  });

  it('stores each reading once, in order', async () => {
    const rows = await selectRows<{ id: string }>(
      'SELECT id FROM reading WHERE participant_id = $1 ORDER BY sequence',
    );
    expect(rows.map(({ id }) => id)).toEqual(saved.readingIds);
  });

  it('leaves each event at its last edit', async () => {
    const rows = await selectRows<{ id: string; title: string }>(
      'SELECT id, title FROM personal_event WHERE participant_id = $1',
    );
    expect(Object.fromEntries(rows.map(({ id, title }) => [id, title]))).toEqual(saved.eventTitles);
  });

  it('opens one alert for each alerting day and reading', async () => {
    const rows = await selectRows<{ source: string }>(
      `SELECT coalesce(entry.date::text, reading_id::text) AS source
       FROM alert LEFT JOIN entry ON entry.id = entry_id WHERE alert.participant_id = $1`,
    );
    expect(rows.map(({ source }) => source).sort()).toEqual(
      [...saved.alertingDates, ...saved.alertingReadingIds].sort(),
    );
    expect(rows.length).toBeGreaterThan(10);
  });
});
