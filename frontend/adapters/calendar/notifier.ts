import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier } from '../../services/calendar/ports';
import { createRouteRelay } from '../../services/calendar/routeRelay';
import type { PermissionState } from '../../services/permissions';

const HAS_PROMPTED_KEY = 'notifications/hasPrompted';

const CHANNELS = {
  reminders: { importance: AndroidImportance.DEFAULT, category: AndroidCategory.REMINDER },
  unsent: { importance: AndroidImportance.HIGH, category: AndroidCategory.ERROR },
  calls: { importance: AndroidImportance.HIGH, category: AndroidCategory.CALL },
};

async function getPermission(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before the first prompt.
  const isBeforePrompt =
    Platform.OS === 'android' && !(await AsyncStorage.getItem(HAS_PROMPTED_KEY));
  return isBeforePrompt ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionState> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return getPermission();
}

/** Creates the notification's Android channel, and returns the notification in Notifee's form. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, channel, title, body, route } = notification;
  const { importance, category } = CHANNELS[channel];
  const name = t(`channels.${channel}`, { ns: 'calendar' });
  await notifee.createChannel({ id: channel, name, importance, sound: 'default' });
  return {
    id,
    title,
    body,
    data: { route },
    android: {
      channelId: channel,
      category,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Call this at start-up: Notifee needs its background handler before the first event arrives. */
export function createNotifier(): Notifier {
  const relay = createRouteRelay();
  const emitRoute = (notification?: Notification) => {
    const route = notification?.data?.route;
    if (typeof route === 'string') relay.emit(route);
  };
  const handleEvent = ({ type, detail }: Event) => {
    if (type === EventType.PRESS) emitRoute(detail.notification);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // iOS reports the tap that started the app as a foreground event instead.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => emitRoute(initial?.notification), console.warn);
  }

  return {
    getPermission,
    requestPermission,
    async show(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async schedule(notification) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt.getTime(),
        repeatFrequency: notification.repeatsHourly ? RepeatFrequency.HOURLY : RepeatFrequency.NONE,
        // An exact alarm needs a grant, without which Android schedules nothing and reports no error.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancel: (id) => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    onOpen: relay.subscribe,
  };
}
