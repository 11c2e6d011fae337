import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { buildCall, buildTicket } from '../../dev/callFixtures';
import { createSimulatedCallClient, type CallScript } from '../../dev/simulatedCallClient';
import { ApiError, CallController, formatCallDuration, type ApiClient } from '../../src';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

interface Options {
  script?: CallScript;
  side?: 'patient' | 'staff';
  responses?: Record<string, () => Promise<unknown>>;
}

function createController({ script = {}, side = 'patient', responses }: Options = {}) {
  const requests: { path: string; body: object }[] = [];
  const post = (path: string, { body }: { body: object }) => {
    requests.push({ path, body });
    const status = path === '/calls' ? 'ringing' : 'active';
    return responses?.[path]?.() ?? Promise.resolve(buildTicket({ ...body, status }));
  };
  const api = { post } as unknown as ApiClient;
  const controller = new CallController({ api, client: createSimulatedCallClient(script), side });
  const listBodies = (path: string) =>
    requests.filter((request) => request.path === path).map(({ body }) => body);
  return { controller, script, listBodies, getCurrent: controller.getCurrent };
}

async function answerCall(options?: Options) {
  const harness = createController(options);
  harness.controller.join(buildCall());
  await vi.advanceTimersByTimeAsync(1000);
  return harness;
}

async function startCall(options?: Options) {
  const harness = createController(options);
  harness.controller.start('video');
  await vi.advanceTimersByTimeAsync(1000);
  return harness;
}

it('stays outgoing until the server says that the call was answered', async () => {
  const { getCurrent } = await startCall();
  expect(getCurrent()?.phase).toBe('outgoing');

  getCurrent()?.session.applyCall(buildCall({ status: 'active' }));

  expect(getCurrent()?.phase).toBe('active');
});

it('ignores a ringing record that arrives after the answer', async () => {
  const { getCurrent } = await answerCall();

  getCurrent()?.session.applyCall(buildCall());

  expect(getCurrent()?.phase).toBe('active');
});

it("answers as voice when the patient's camera is refused", async () => {
  const { listBodies } = await answerCall({ script: { refusedDevices: ['camera'] } });

  expect(listBodies('/calls/{callId}/join')).toEqual([{ mode: 'voice' }]);
});

it('still shows the patient to staff whose camera is refused', async () => {
  const { getCurrent } = await answerCall({
    side: 'staff',
    script: { refusedDevices: ['camera'] },
  });

  expect(getCurrent()).toMatchObject({ mode: 'video', isCameraOn: false, phase: 'active' });
});

it('turns the camera off when the other side answers as voice', async () => {
  const { getCurrent } = await startCall({ side: 'staff' });

  getCurrent()?.session.applyCall(buildCall({ status: 'active', mode: 'voice' }));

  expect(getCurrent()).toMatchObject({ mode: 'voice', localVideoTrack: undefined });
});

it('creates no call when the microphone is refused', async () => {
  const { getCurrent, listBodies } = await startCall({
    script: { refusedDevices: ['microphone'] },
  });

  expect(getCurrent()?.outcome).toBe('microphoneRefused');
  expect(listBodies('/calls')).toEqual([]);
});

it('reports a failed join, so that the call counts as missed', async () => {
  const { listBodies } = await answerCall({ script: { joinFault: 'fail' } });

  expect(listBodies('/calls/{callId}/end')).toEqual([{ hasFailed: true }]);
});

it('fails a join that takes 30 s', async () => {
  const { getCurrent } = await answerCall({ script: { joinFault: 'hang' } });

  await vi.advanceTimersByTimeAsync(29_000);

  expect(getCurrent()?.outcome).toBe('failed');
});

it('recovers from an interruption', async () => {
  const { getCurrent, script } = await answerCall();
  script.emitMediaEvent?.({ type: 'network', isInterrupted: true });
  expect(getCurrent()?.phase).toBe('reconnecting');

  script.emitMediaEvent?.({ type: 'network', isInterrupted: false });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(getCurrent()?.phase).toBe('active');
});

it('ends the call when the other person has been gone for 45 s', async () => {
  const { getCurrent, script, listBodies } = await answerCall();

  script.emitMediaEvent?.({ type: 'participants' });
  await vi.advanceTimersByTimeAsync(45_000);

  expect(getCurrent()?.outcome).toBe('dropped');
  expect(listBodies('/calls/{callId}/end')).toEqual([{ hasFailed: false }]);
});

it('stops ringing without declining when no event arrives', async () => {
  const { controller, getCurrent, listBodies } = createController();
  controller.ring(buildCall());

  await vi.advanceTimersByTimeAsync(50_000);

  expect(getCurrent()?.outcome).toBe('missed');
  expect(listBodies('/calls/{callId}/end')).toEqual([]);
});

it('does not ring again for a declined call', () => {
  const { controller } = createController();
  controller.ring(buildCall());
  controller.dismiss();

  expect(controller.ring(buildCall())).toBe(false);
});

it('cancels a call that the server creates after the hang-up', async () => {
  const createLate = () => new Promise((resolve) => setTimeout(resolve, 2000, buildTicket()));
  const { getCurrent, listBodies, script } = await startCall({
    responses: { '/calls': createLate },
  });

  getCurrent()?.session.hangUp();
  await vi.advanceTimersByTimeAsync(2000);

  expect(listBodies('/calls/{callId}/end')).toEqual([{ hasFailed: false }]);
  expect(script.emitMediaEvent).toBeUndefined();
});

it('starts one call for a double tap', async () => {
  const { controller, listBodies } = createController();

  controller.start('voice');
  controller.start('voice');
  await vi.advanceTimersByTimeAsync(0);

  expect(listBodies('/calls')).toHaveLength(1);
});

it('says so when a colleague answered first', async () => {
  const refuseJoin = () => Promise.reject(new ApiError(409, 'call_taken', 'taken'));
  const { getCurrent } = await answerCall({ responses: { '/calls/{callId}/join': refuseJoin } });

  expect(getCurrent()?.outcome).toBe('answeredElsewhere');
});

it.each([
  [7_900, '0:07'],
  [754_000, '12:34'],
  [3_847_000, '1:04:07'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatCallDuration(durationMs)).toBe(expected);
});
