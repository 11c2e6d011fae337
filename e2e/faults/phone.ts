import type { ApiClient } from '@calendula/common';
import {
  createSyncQueue,
  type SyncQueue,
  type Write,
} from '../../frontend/services/sync/syncQueue';

/** Starts the app's real sync queue with whatever the account has on disk. */
export async function startQueue(accountId: string, api: ApiClient): Promise<SyncQueue> {
  const queue = createSyncQueue({ accountId, api, onSent: () => Promise.resolve() });
  await queue.load();
  queue.start();
  return queue;
}

export function addWrite(queue: SyncQueue, resourceKey: string, path: string, body: Write['body']) {
  return queue.add(body.id, resourceKey, { path, body, title: '', summary: '', isAlerting: false });
}
