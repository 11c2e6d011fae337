import { QueryClient, QueryObserver } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { connectRealtime } from '../src/realtime';

const RESPONSE_DELAY_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Observes a query of the number of events that the server had published when the fetch began. */
function observeEventCount() {
  let eventCount = 0;
  let handleEvent: (event: string) => void = vi.fn();
  const socket = {
    on: () => socket,
    connect: () => socket,
    onAny: (listener: typeof handleEvent) => {
      handleEvent = listener;
      return socket;
    },
  } as unknown as Socket;
  const queryClient = new QueryClient();
  const queryFn = vi.fn(
    () => new Promise<number>((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, eventCount)),
  );
  const meta = { refetchOn: ['entry:saved'] };
  new QueryObserver(queryClient, { queryKey: ['count'], queryFn, meta }).subscribe(vi.fn());
  connectRealtime(socket, queryClient, vi.fn());
  const publishEvent = () => {
    eventCount++;
    handleEvent('entry:saved');
  };
  return { queryFn, publishEvent, getData: () => queryClient.getQueryData(['count']) };
}

it('refetches once for all the events that arrive during a fetch', async () => {
  const { queryFn, publishEvent, getData } = observeEventCount();

  publishEvent();
  publishEvent();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(getData()).toBe(2);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('delivers data while events arrive faster than responses', async () => {
  const { publishEvent, getData } = observeEventCount();

  for (let index = 0; index < 7; index++) {
    publishEvent();
    await vi.advanceTimersByTimeAsync(30);
  }

  expect(getData()).toBe(4);
});
