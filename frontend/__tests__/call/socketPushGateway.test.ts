import { AppState } from 'react-native';
import type { Socket } from 'socket.io-client';
import { createNotifierStandIn } from '../../dev/calendar/notifier';
import '../../i18n';
import { createSocketPushGateway } from '../../services/call/socketPushGateway';

function startGateway(appState: 'active' | 'background') {
  AppState.currentState = appState;
  let emitEvent: (event: string, ids?: object) => void = () => undefined;
  const socket = { onAny: (listener: typeof emitEvent) => (emitEvent = listener) };
  const notifier = createNotifierStandIn({ permission: 'granted' });
  const gateway = createSocketPushGateway(socket as unknown as Socket, notifier);
  const listener = jest.fn();
  gateway.onMessage(listener);
  const listRoutes = () => [...notifier.shown.values()].map(({ route }) => route);
  return { gateway, emitEvent, listener, listRoutes };
}

it('invents no push token', async () => {
  expect(await startGateway('active').gateway.register()).toBeNull();
});

it('relays a ring to its listener', () => {
  const { emitEvent, listener } = startGateway('active');

  emitEvent('call:ringing', { callId: 'call-1' });

  expect(listener).toHaveBeenCalledWith({ type: 'call:ringing', callId: 'call-1' });
});

it.each([
  ['call:ringing', ['/call']],
  ['alert:acknowledged', ['/']],
  ['schedule:changed', ['/calendar']],
  ['guidance:changed', []],
])('in the background, shows %s with the routes %j', (event, expected) => {
  const { emitEvent, listRoutes } = startGateway('background');

  emitEvent(event);

  expect(listRoutes()).toEqual(expected);
});

it('shows no calendar notification in the foreground', () => {
  const { emitEvent, listRoutes } = startGateway('active');

  emitEvent('schedule:changed');

  expect(listRoutes()).toEqual([]);
});
