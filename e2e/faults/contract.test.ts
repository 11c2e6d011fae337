import { createApiClient } from '@calendula/common';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BUILD } from '../support/paths';
import { buildEnvelope } from '../support/writes';
import { addWrite, startQueue } from './phone';

/** Starts backend/dev/memoryapi with `faults` for its first requests, and queues two writes. */
async function sendTwoWrites(...faults: string[]) {
  const server = spawn(BUILD.memoryApi);
  const baseUrl = String((await once(server.stdout, 'data'))[0]).trim();
  await fetch(`${baseUrl}/script/faults`, { method: 'PUT', body: JSON.stringify(faults) });
  const onSessionEnd = vi.fn((): void => queue.stop());
  const queue = await startQueue(randomUUID(), createApiClient({ baseUrl, onSessionEnd }));
  onTestFinished(() => {
    queue.stop();
    server.stdin.end();
  });

  const [entry, reading] = [buildEnvelope(), buildEnvelope()];
  await addWrite(queue, 'entry', '/entries', entry);
  await addWrite(queue, 'reading', '/readings', reading);
  const getOutcome = async (): Promise<unknown> =>
    (await fetch(`${baseUrl}/script/outcome`)).json();
  return { queue, entry, reading, getOutcome, onSessionEnd };
}

it.each(['slow', 'server_error', 'login_page'])('retries in order after %s', async (fault) => {
  const { entry, reading, getOutcome } = await sendTwoWrites(fault);

  await expect.poll(getOutcome).toEqual({ requestCount: 3, storedIds: [entry.id, reading.id] });
});

it('ends the session after a 401, and keeps both writes', async () => {
  const { queue, onSessionEnd } = await sendTwoWrites('unauthenticated');

  await expect.poll(() => onSessionEnd).toHaveBeenCalled();

  expect(queue.getState().map(({ status }) => status)).toEqual(['waiting', 'waiting']);
});

it('marks a write as refused after a validation error, and sends the next', async () => {
  const { queue, entry, reading, getOutcome } = await sendTwoWrites('invalid');

  await expect.poll(getOutcome).toEqual({ requestCount: 2, storedIds: [reading.id] });

  expect(queue.getState()[0]).toMatchObject({
    id: entry.id,
    status: 'refused',
    refusalCode: 'unknown_symptom',
  });
});
