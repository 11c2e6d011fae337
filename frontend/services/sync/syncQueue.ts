import type { ApiClient, PathWith, RequestBody, Schema } from '@calendula/common';
import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';
import { Outbox, type OutboxItem } from './outbox';

type Envelope = Schema<'WriteEnvelope'>;

/** The paths whose POST body includes `WriteEnvelope`. */
export type WritePath = {
  [P in PathWith<'post'>]: [RequestBody<'post', P>] extends [never]
    ? never
    : RequestBody<'post', P> extends Envelope
      ? P
      : never;
}[PathWith<'post'>];

/** A write's body as stored. `sentAt` is added at each attempt. */
export type WriteBody<P extends WritePath> = Omit<RequestBody<'post', P>, 'sentAt'>;

const writeSchema = v.object({
  path: v.string(),
  body: v.looseObject({ id: v.string(), recordedAt: v.string(), timeZone: v.string() }),
  /** Names the write in the patient's words, such as "Daily record". */
  title: v.string(),
  /** Its content in the patient's words, shown if the server refuses it. */
  summary: v.string(),
  isAlerting: v.boolean(),
});

export type Write = v.InferOutput<typeof writeSchema>;
export type QueuedWrite = OutboxItem<Write>;
export type SyncQueue = Outbox<Write>;

interface SyncQueueOptions {
  accountId: string;
  api: ApiClient;
  onSent: (item: QueuedWrite) => Promise<void>;
}

/** Returns the queue through which all of an account's writes reach the server. */
export function createSyncQueue({ accountId, api, onSent }: SyncQueueOptions): SyncQueue {
  return new Outbox({
    keyPrefix: `account/${accountId}/queue/`,
    payloadSchema: writeSchema,
    send: ({ payload }) =>
      api.post(payload.path as WritePath, {
        body: { ...payload.body, sentAt: formatISO(new Date()) },
      }),
    onSent,
  });
}
