import { expect, it, vi } from 'vitest';
import { createDailyJoin, type MediaEvent } from '../../src';

const OPTIONS = { roomUrl: 'http://127.0.0.1/room-1', token: 'meeting-token', hasCamera: true };
const VIDEO_TRACK = { kind: 'video' };

function createCallObject() {
  const handlers = new Map<string, (event: never) => void>();
  const tracks = {
    audio: { state: 'off' },
    video: { state: 'playable', persistentTrack: VIDEO_TRACK },
  };
  return {
    on: (name: string, handler: (event: never) => void) => handlers.set(name, handler),
    emit: (name: string, event?: object) => handlers.get(name)?.(event as never),
    participants: () => ({ other: { local: false, tracks } }),
    join: vi.fn(() => Promise.resolve()),
    setLocalAudio: vi.fn(),
    setLocalVideo: vi.fn(),
    cycleCamera: () => Promise.resolve(),
    destroy: vi.fn(() => Promise.resolve()),
  };
}

async function joinRoom(callObject = createCallObject()) {
  const events: MediaEvent[] = [];
  const connection = createDailyJoin(() => callObject)(OPTIONS, (event) => events.push(event));
  await vi.waitFor(() => expect(events).not.toEqual([]));
  return { callObject, connection, events };
}

it('reports the person who is already in the room', async () => {
  const { events } = await joinRoom();

  expect(events).toEqual([
    { type: 'joined' },
    { type: 'participants', peer: { videoTrack: VIDEO_TRACK, isMuted: true } },
  ]);
});

it('reports a rejected join as leaving', async () => {
  const callObject = createCallObject();
  callObject.join.mockRejectedValue(new Error('no-room'));

  expect((await joinRoom(callObject)).events).toEqual([{ type: 'left' }]);
});

it('keeps a mute that was set before the join', async () => {
  const callObject = createCallObject();

  createDailyJoin(() => callObject)(OPTIONS, () => undefined).setMicrophoneOn(false);

  await vi.waitFor(() => expect(callObject.setLocalAudio).toHaveBeenLastCalledWith(false));
});

it('goes on after a camera error that leaves the microphone working', async () => {
  const { callObject, events } = await joinRoom();

  callObject.emit('camera-error', { errorMsg: { audioOk: true } });

  expect(events.at(-1)).toEqual({ type: 'camera-failed' });
});

it('fires no event after leaving', async () => {
  const { callObject, connection, events } = await joinRoom();

  connection.leave();
  callObject.emit('left-meeting');

  expect(events).toHaveLength(2);
});

it('creates the next call object only after the last one is destroyed', async () => {
  const steps: string[] = [];
  const join = createDailyJoin(() => {
    steps.push('create');
    const destroy = () => Promise.resolve().then(() => void steps.push('destroyed'));
    return { ...createCallObject(), destroy };
  });

  join(OPTIONS, () => undefined).leave();
  join(OPTIONS, () => undefined);

  await vi.waitFor(() => expect(steps).toEqual(['create', 'destroyed', 'create']));
});
