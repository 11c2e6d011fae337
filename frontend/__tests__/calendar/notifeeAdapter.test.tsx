import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as ReactNative from 'react-native';
import { NativeModules, Platform } from 'react-native';
import { createNotifier } from '../../adapters/calendar/notifier';
import '../../i18n';

// Only the native module is fake, so Notifee's own validation checks the adapter's arguments.
jest.mock('@notifee/react-native', () => {
  const createMethod = () => jest.fn(() => Promise.resolve(null));
  jest.requireActual<typeof ReactNative>('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: createMethod(),
    createTriggerNotification: createMethod(),
    getInitialNotification: createMethod(),
    getNotificationSettings: createMethod(),
    requestPermission: createMethod(),
  };
  return jest.requireActual<object>('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule as Record<
  'createTriggerNotification' | 'getNotificationSettings' | 'requestPermission',
  jest.Mock
>;

beforeEach(() => AsyncStorage.clear());

it('schedules an inexact alarm, which needs no extra grant', async () => {
  const fireAt = new Date('2100-01-01T00:00Z');

  await createNotifier().schedule({
    id: 'a',
    channel: 'reminders',
    title: 'Title',
    body: 'Body',
    route: '/',
    fireAt,
  });

  expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'a', data: { route: '/' } },
    { timestamp: 4102444800000, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

it('delivers a background tap to a listener that subscribes later', async () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const notifier = createNotifier();
  const listener = jest.fn();
  const handleEvent = onBackgroundEvent.mock.lastCall?.[0];

  await handleEvent?.({
    type: EventType.PRESS,
    detail: { notification: { data: { route: '/survey' } } },
  });
  notifier.onOpen(listener);

  expect(listener.mock.calls).toEqual([['/survey']]);
});

it("reads Android's denial as undetermined until the first prompt", async () => {
  const settings = { authorizationStatus: AuthorizationStatus.DENIED, android: {}, ios: {} };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
  const notifier = createNotifier();

  expect(await notifier.getPermission()).toBe(
    Platform.OS === 'android' ? 'undetermined' : 'denied',
  );
  expect(await notifier.requestPermission()).toBe('denied');
});
