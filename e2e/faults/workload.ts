import { toIsoDate } from '@calendula/common';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import type { SyncQueue } from '../../frontend/services/sync/syncQueue';
import { buildEnvelope, buildItem } from '../support/writes';
import { addWrite } from './phone';

const DATE_COUNT = 40;
const EVENT_COUNT = 10;

export const isOneIn = (count: number) => fc.noBias(fc.nat(count - 1)).map((value) => value === 0);

export interface WriteSpec {
  kind: 'entry' | 'reading' | 'event' | 'steps';
  resourceIndex: number;
  isAlerting: boolean;
  symptomId: 'nausea' | 'diarrhoea';
}

export const writeSpecs: fc.Arbitrary<WriteSpec> = fc.record({
  kind: fc.constantFrom('entry', 'entry', 'reading', 'event', 'steps'),
  resourceIndex: fc.nat(DATE_COUNT - 1),
  isAlerting: isOneIn(10),
  symptomId: fc.constantFrom('nausea', 'diarrhoea'),
});

/** Queues writes, and records what the server must hold after them. */
export class Workload {
  readonly revisionIdsByDate: Record<string, string[]> = {};
  readonly readingIds: string[] = [];
  readonly eventTitles: Record<string, string> = {};
  readonly stepsByDate: Record<string, number> = {};
  /** A reading's id, or an entry's date and the key of one of its causes. */
  readonly alertCauses = new Set<string>();
  private readonly eventIds = Array.from({ length: EVENT_COUNT }, () => randomUUID());
  private stepsReadAt = subDays(new Date(), DATE_COUNT);

  queueWrite(queue: SyncQueue, spec: WriteSpec) {
    switch (spec.kind) {
      case 'entry':
        return this.queueEntry(queue, spec);
      case 'reading':
        return this.queueReading(queue, spec);
      case 'event':
        return this.queueEvent(queue, spec);
      case 'steps':
        return this.queueSteps(queue, spec);
    }
  }

  private queueEntry(queue: SyncQueue, { resourceIndex, isAlerting, symptomId }: WriteSpec) {
    const recordedAt = subDays(new Date(), resourceIndex);
    const date = toIsoDate(recordedAt);
    const revisionIds = (this.revisionIdsByDate[date] ??= []);
    const body = {
      ...buildEnvelope(recordedAt),
      date,
      baseRevisionId: revisionIds.at(-1),
      catalogueVersion: 1,
      isPartial: false,
      emotionTemp: 50,
      items: [buildItem(symptomId, isAlerting ? 3 : 1)],
    };
    revisionIds.push(body.id);
    if (isAlerting) this.alertCauses.add(`${date} ${symptomId}:grade`);
    return addWrite(queue, `entry/${date}`, '/entries', body);
  }

  private queueReading(queue: SyncQueue, { isAlerting }: WriteSpec) {
    const body = {
      ...buildEnvelope(),
      source: 'manual',
      systolic: isAlerting ? 190 : 120,
      diastolic: 80,
    };
    this.readingIds.push(body.id);
    if (isAlerting) this.alertCauses.add(body.id);
    return addWrite(queue, 'reading', '/readings', body);
  }

  private queueEvent(queue: SyncQueue, { resourceIndex }: WriteSpec) {
    const eventId = this.eventIds[resourceIndex % EVENT_COUNT] ?? '';
    const envelope = buildEnvelope();
    const content = {
      title: envelope.id,
      note: '',
      start: '2027-01-12T10:00:00Z',
      end: '2027-01-12T11:00:00Z',
    };
    this.eventTitles[eventId] = content.title;
    return addWrite(queue, `event/${eventId}`, '/events', { ...envelope, eventId, content });
  }

  private queueSteps(queue: SyncQueue, { resourceIndex }: WriteSpec) {
    this.stepsReadAt = addMinutes(this.stepsReadAt, 30);
    const date = toIsoDate(this.stepsReadAt);
    const steps = (this.stepsByDate[date] ?? 0) + resourceIndex;
    this.stepsByDate[date] = steps;
    const body = {
      ...buildEnvelope(this.stepsReadAt),
      firstSignInDate: date,
      totals: [{ date, steps }],
    };
    return addWrite(queue, 'steps', '/readings/steps', body);
  }
}
