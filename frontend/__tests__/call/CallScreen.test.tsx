import { buildCall, buildTicket } from '@calendula/common/dev/callFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CallEffects } from '../../components/call/CallEffects';
import { CallScreen } from '../../components/call/CallScreen';
import { CallTeamButtons } from '../../components/call/CallTeamButtons';
import { MissedCallNotice } from '../../components/call/MissedCallNotice';
import { createCallStandIns } from '../../dev/call';
import type { FakeRoutes } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

type Script = NonNullable<typeof globalThis.calendulaCall>;

const NO_CALLS = { isAvailable: true, openCalls: [] };
const RINGING = { isAvailable: true, openCalls: [buildCall()] };

function HomeScreen() {
  return (
    <>
      <MissedCallNotice />
      <CallTeamButtons />
      <CallEffects />
    </>
  );
}

function renderHome(api: FakeRoutes, script: Script = {}) {
  return renderScreen(HomeScreen, {
    routes: { call: CallScreen },
    adapters: createCallStandIns(script),
    api: {
      'GET /calls': NO_CALLS,
      'GET /calls/call-1': buildCall(),
      'POST /calls/call-1/delivery': null,
      'POST /calls/call-1/join': buildTicket({ status: 'active' }),
      'POST /calls/call-1/end': buildCall({ status: 'ended' }),
      ...api,
    },
  });
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

async function answerCall() {
  const view = await renderHome({ 'GET /calls': RINGING });
  await pressButton('Answer');
  await advanceTime(1000);
  return view;
}

it('rings on open when push is unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderHome({ 'GET /calls': RINGING }, { isPushUnavailable: true });

  expect(await screen.findByText('Incoming video call')).toBeOnTheScreen();
});

it('tells the server that a pushed ring reached the phone', async () => {
  const script: Script = {};
  const { api } = await renderHome({}, script);

  api.routes['GET /calls'] = RINGING;
  act(() => script.emitPush?.({ type: 'call:ringing', callId: 'call-1' }));
  await screen.findByText('Incoming video call');

  expect(api.listBodies('POST /calls/call-1/delivery')).toHaveLength(1);
});

it('shows how long the call has lasted', async () => {
  await answerCall();

  await advanceTime(3000);

  expect(screen.getByText('Video call · 0:03')).toBeOnTheScreen();
});

it("hides the patient's picture when she stops her video", async () => {
  await answerCall();
  expect(screen.getByRole('img', { name: 'Your video' })).toBeOnTheScreen();

  await pressButton('Stop video');

  expect(screen.queryByRole('img', { name: 'Your video' })).toBeNull();
});

it('ignores the back gesture during a call', async () => {
  await answerCall();

  act(() => router.back());

  expect(screen.getByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
});

it('does not hang up on a double tap of Answer', async () => {
  const { api } = await renderHome({ 'GET /calls': RINGING });

  await pressButton('Answer');
  await pressButton('Hang up');

  expect(api.listBodies('POST /calls/call-1/end')).toEqual([]);
});

it('offers the 24-hour number when a call is started offline', async () => {
  await renderHome({});

  await pressButton('Voice call');

  expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Call 020 7946 0123/ })).toBeOnTheScreen();
});

it('says so when the server has no calls', async () => {
  await renderHome({ 'GET /calls': { isAvailable: false, openCalls: [] } });

  expect(await screen.findByText(/has not set up calls/)).toBeOnTheScreen();
});

it('returns to a call that was active before a restart', async () => {
  await renderHome({ 'GET /calls': { ...NO_CALLS, openCalls: [buildCall({ status: 'active' })] } });

  await pressButton(/Tap to return/);

  expect(await screen.findByRole('img', { name: 'Video of Grace Adeyemi' })).toBeOnTheScreen();
});
