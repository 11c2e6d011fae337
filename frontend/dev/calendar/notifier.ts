import type {
  LocalNotification,
  Notifier,
  ScheduledNotification,
} from '../../services/calendar/ports';
import { createRouteRelay } from '../../services/calendar/routeRelay';
import type { PermissionState } from '../../services/permissions';

export interface NotifierScript {
  /** The permission at start-up. */
  permission?: PermissionState;
  /** The answer to the first prompt. */
  promptResult?: PermissionState;
}

export interface NotifierStandIn extends Notifier {
  scheduled: Map<string, ScheduledNotification>;
  shown: Map<string, LocalNotification>;
  /** Acts as the patient's tap on a scheduled or shown notification. */
  tap: (id: string) => void;
}

/** Returns a notifier that keeps its notifications in memory and displays none. */
export function createNotifierStandIn(script: NotifierScript = {}): NotifierStandIn {
  let permission = script.permission ?? 'undetermined';
  const scheduled = new Map<string, ScheduledNotification>();
  const shown = new Map<string, LocalNotification>();
  const relay = createRouteRelay();
  return {
    scheduled,
    shown,
    tap(id) {
      const notification = shown.get(id) ?? scheduled.get(id);
      if (!notification) throw new Error(`No notification has the id ${id}`);
      relay.emit(notification.route);
    },
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = script.promptResult ?? 'granted';
      return Promise.resolve(permission);
    },
    show(notification) {
      if (permission === 'granted') shown.set(notification.id, notification);
      return Promise.resolve();
    },
    schedule(notification) {
      if (notification.fireAt.getTime() <= Date.now()) {
        return Promise.reject(new Error(`fireAt of ${notification.id} is not in the future`));
      }
      scheduled.set(notification.id, notification);
      return Promise.resolve();
    },
    cancel(id) {
      scheduled.delete(id);
      shown.delete(id);
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve([...scheduled.keys()]),
    onOpen: relay.subscribe,
  };
}
