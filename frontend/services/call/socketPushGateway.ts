import type { EventIds } from '@calendula/common';
import { t } from 'i18next';
import { AppState } from 'react-native';
import type { Socket } from 'socket.io-client';
import type { LocalNotification, Notifier } from '../calendar/ports';
import type { PushGateway, PushMessage } from './ports';

export const RING_NOTIFICATION_ID = 'push-ring';

const NOTIFICATIONS = {
  'call:ringing': { name: 'ring', id: RING_NOTIFICATION_ID, channel: 'calls', route: '/call' },
  'alert:acknowledged': { name: 'seen', id: 'push-seen', channel: 'reminders', route: '/' },
  'schedule:changed': {
    name: 'schedule',
    id: 'push-schedule',
    channel: 'reminders',
    route: '/calendar',
  },
} as const;

function buildNotification({ type }: PushMessage): LocalNotification {
  const { name, ...notification } = NOTIFICATIONS[type];
  return {
    ...notification,
    title: t(`call:push.${name}.title`),
    body: t(`call:push.${name}.body`),
  };
}

/** Shows a message's notification. In the foreground only a ring is shown, for its sound. */
export function showPushMessage(notifier: Notifier, message: PushMessage) {
  if (message.type !== 'call:ringing' && AppState.currentState === 'active') return;
  notifier.show(buildNotification(message)).catch(console.warn);
}

/** Relays socket events while the app's process lives. With no push vendor, it has no token. */
export function createSocketPushGateway(socket: Socket, notifier: Notifier): PushGateway {
  return {
    register: () => Promise.resolve(null),
    onMessage(listener) {
      const relayEvent = (event: string, ids: EventIds = {}) => {
        if (!(event in NOTIFICATIONS)) return;
        const message = { type: event as PushMessage['type'], callId: ids.callId };
        showPushMessage(notifier, message);
        listener(message);
      };
      socket.onAny(relayEvent);
      return () => void socket.offAny(relayEvent);
    },
  };
}
