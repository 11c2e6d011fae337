import { ApiError } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { Outbox, type OutboxOptions } from '../../services/sync/outbox';

type Send = OutboxOptions<string>['send'];

const echoId: Send = ({ id }) => Promise.resolve({ id });
const failWith = (status: number, code: string) => () =>
  Promise.reject(new ApiError(status, code, code));

async function openOutbox(send: Send, onSent = () => Promise.resolve()) {
  const outbox = new Outbox({ keyPrefix: 'queue/', payloadSchema: v.string(), send, onSent });
  await outbox.load();
  outbox.start();
  return outbox;
}

const listStates = (outbox: Outbox<string>) =>
  outbox.getState().map(({ id, status }) => `${id} ${status}`);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

it('sends stored items in order after a restart', async () => {
  const offline = await openOutbox(failWith(0, 'network'));
  await Promise.all(['c', 'a', 'b'].map((id) => offline.add(id, id, 'payload')));
  offline.stop();
  const send = jest.fn(echoId);

  await openOutbox(send);
  await jest.advanceTimersByTimeAsync(0);

  expect(send.mock.calls.map(([item]) => item.id)).toEqual(['c', 'a', 'b']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it.each([
  [0, 'network'],
  [408, 'incomplete_body'],
  [429, 'rate_limited'],
  [503, 'internal_error'],
])('retries after status %d', async (status, code) => {
  const outbox = await openOutbox(jest.fn(echoId).mockImplementationOnce(failWith(status, code)));

  await outbox.add('a', 'entry', 'payload');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listStates(outbox)).toEqual([]);
});

it.each([
  [401, 'unauthenticated'],
  [403, 'account_suspended'],
])('keeps an item waiting after %d %s', async (status, code) => {
  const outbox = await openOutbox(failWith(status, code));

  await outbox.add('a', 'entry', 'payload');
  await jest.advanceTimersByTimeAsync(0);

  expect(listStates(outbox)).toEqual(['a waiting']);
});

it('keeps an item whose id the response does not echo', async () => {
  const outbox = await openOutbox(() => Promise.resolve({ id: 'other' }));

  await outbox.add('a', 'entry', 'payload');
  await jest.advanceTimersByTimeAsync(0);

  expect(listStates(outbox)).toEqual(['a waiting']);
});

it('marks an item as refused and sends the next', async () => {
  const outbox = await openOutbox(
    jest.fn(echoId).mockImplementationOnce(failWith(422, 'unknown_symptom')),
  );

  await outbox.add('a', 'entry', 'payload');
  await outbox.add('b', 'entry', 'payload');
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.getState()).toMatchObject([
    { id: 'a', status: 'refused', refusalCode: 'unknown_symptom', payload: 'payload' },
  ]);
});

it('lets other resources pass an item that keeps getting 5xx', async () => {
  const outbox = await openOutbox((item) =>
    item.id === 'a' ? failWith(500, 'internal_error')() : echoId(item),
  );

  await outbox.add('a', 'event', 'payload');
  await outbox.add('b', 'event', 'payload');
  await outbox.add('c', 'entry', 'payload');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listStates(outbox)).toEqual(['a waiting', 'b waiting']);
});

it('keeps the other items when one is corrupt', async () => {
  const offline = await openOutbox(failWith(0, 'network'));
  await offline.add('a', 'entry', 'payload');
  await offline.add('b', 'entry', 'payload');
  offline.stop();
  await AsyncStorage.setItem('queue/a', '{"id":');

  expect(listStates(await openOutbox(failWith(0, 'network')))).toEqual(['b waiting']);
});

it('rejects an item that could not be stored, and does not send it', async () => {
  const send = jest.fn(echoId);
  const outbox = await openOutbox(send);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(outbox.add('a', 'entry', 'payload')).rejects.toThrow('disk is full');

  expect(send).not.toHaveBeenCalled();
});

it('does not send an item again while onSent keeps failing', async () => {
  const send = jest.fn(echoId);
  const outbox = await openOutbox(send, failWith(0, 'network'));

  await outbox.add('a', 'entry', 'payload');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listStates(outbox)).toEqual(['a sent']);
  expect(send).toHaveBeenCalledTimes(1);
});
