import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { throttleTask } from '../../src/services/throttle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Calls a task that takes `durationMs`, throttled to 200 ms, and returns the times at which it started. */
async function listStartTimes(callTimes: number[], durationMs = 10) {
  const origin = Date.now();
  const startTimes: number[] = [];
  const requestRun = throttleTask(() => {
    startTimes.push(Date.now() - origin);
    return new Promise((resolve) => setTimeout(resolve, durationMs));
  }, 200);
  for (const time of callTimes) setTimeout(requestRun, time);
  await vi.runAllTimersAsync();
  return startTimes;
}

it('runs at once after an idle interval', async () => {
  expect(await listStartTimes([0, 250])).toEqual([0, 250]);
});

it('runs once more for all the calls within the interval', async () => {
  expect(await listStartTimes([0, 20, 40, 60])).toEqual([0, 200]);
});

it('keeps running while calls never pause', async () => {
  const callTimes = Array.from({ length: 20 }, (_, index) => index * 29);

  expect(await listStartTimes(callTimes)).toEqual([0, 200, 400, 600]);
});

it('waits for a run that exceeds the interval', async () => {
  expect(await listStartTimes([0, 300], 500)).toEqual([0, 500]);
});

it('runs again after a run has failed', async () => {
  const task = vi.fn(() => Promise.reject(new Error('request failed')));
  const requestRun = throttleTask(task, 200);

  requestRun();
  requestRun();
  await vi.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});
