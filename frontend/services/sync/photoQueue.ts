import { ApiError, type ApiClient } from '@calendula/common';
import * as v from 'valibot';
import type { PhotoFiles } from '../record/ports';
import { Outbox, type OutboxItem } from './outbox';

const UPLOAD_TIMEOUT_MS = 120_000;

const photoSchema = v.object({ queuedAt: v.string() });

export type QueuedPhoto = OutboxItem<v.InferOutput<typeof photoSchema>>;
export type PhotoQueue = Outbox<v.InferOutput<typeof photoSchema>>;

/** Photos have their own queue, so that a slow upload never delays an entry. */
export function createPhotoQueue(accountId: string, api: ApiClient, files: PhotoFiles): PhotoQueue {
  return new Outbox({
    keyPrefix: `account/${accountId}/photos/`,
    payloadSchema: photoSchema,
    send: async ({ id }) => {
      // React Native reports a missing file as a network error, which would block the queue forever.
      if (!files.getUri(id)) throw new ApiError(404, 'file_missing', `Photo ${id} has no file`);
      const form = new FormData();
      form.append('id', id);
      await files.appendToForm(form, 'file', id);
      return api.post('/photos', { body: form, config: { timeout: UPLOAD_TIMEOUT_MS } });
    },
    onSent: ({ id }) => files.remove(id),
  });
}
