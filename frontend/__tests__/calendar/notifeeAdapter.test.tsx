import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createNotifier } from '../../adapters/calendar/notifier';
import '../../i18n';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const mockNotifee = jest.mocked(notifee);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

it('schedules an inexact alarm, which needs no extra grant', async () => {
  const fireAt = new Date('2100-01-01T00:00Z');

  await createNotifier().schedule({
    id: 'a',
    channel: 'reminders',
    title: '',
    body: '',
    route: '/',
    fireAt,
  });

  expect(mockNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'a', android: { channelId: 'reminders', smallIcon: 'notification_icon' } },
    { timestamp: 4102444800000, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

it('delivers a background tap to a listener that subscribes later', async () => {
  const notifier = createNotifier();
  const listener = jest.fn();
  const handleEvent = mockNotifee.onBackgroundEvent.mock.lastCall?.[0];

  await handleEvent?.({
    type: EventType.PRESS,
    detail: { notification: { data: { route: '/survey' } } },
  });
  notifier.onOpen(listener);

  expect(listener.mock.calls).toEqual([['/survey']]);
});

it("reads Android's denial before the first prompt as undetermined", async () => {
  const settings = await notifee.getNotificationSettings();
  mockNotifee.getNotificationSettings.mockResolvedValue({
    ...settings,
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  const notifier = createNotifier();

  expect(await notifier.getPermission()).toBe(
    Platform.OS === 'android' ? 'undetermined' : 'denied',
  );
  expect(await notifier.requestPermission()).toBe('denied');
});
