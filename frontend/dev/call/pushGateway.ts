import type { Socket } from 'socket.io-client';
import type { Notifier } from '../../services/calendar/ports';
import type { PushGateway, PushMessage } from '../../services/call/ports';
import { createSocketPushGateway, showPushMessage } from '../../services/call/socketPushGateway';

export interface PushScript {
  /** Makes the gateway refuse to register, and deliver nothing. */
  isPushUnavailable?: boolean;
  /** Set while the app listens. It delivers a message as if the server had pushed it. */
  emitPush?: (message: PushMessage) => void;
}

/** Returns a gateway that delivers scripted messages as well as the dev server's. */
export function createScriptedPushGateway(
  script: PushScript,
  socket: Socket,
  notifier: Notifier,
): PushGateway {
  if (script.isPushUnavailable) {
    return {
      register: () => Promise.reject(new Error('Push is scripted to be unavailable')),
      onMessage: () => () => undefined,
    };
  }
  const socketGateway = createSocketPushGateway(socket, notifier);
  return {
    register: socketGateway.register,
    onMessage(listener) {
      script.emitPush = (message) => {
        showPushMessage(notifier, message);
        listener(message);
      };
      const stopRelaying = socketGateway.onMessage(listener);
      return () => {
        script.emitPush = undefined;
        stopRelaying();
      };
    },
  };
}
