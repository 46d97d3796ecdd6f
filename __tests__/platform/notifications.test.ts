import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '@/platform/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';
const content = {
  title: 'Léo Barrère',
  body: 'Visa expires on 1 May 2025',
  data: { kind: 'permit' },
};
let notifications;

beforeEach(() => {
  for (const member of Object.values(library)) member.mockReset?.();
  notifications = createNotifications();
});

test('a notification is shown with sound while the app is in the foreground', async () => {
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('the permission follows status, not granted', async () => {
  library.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: true,
    canAskAgain: true,
  });

  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('a blocked channel counts as a denied permission on Android only', async () => {
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  library.setNotificationChannelAsync.mockResolvedValue({
    importance: library.AndroidImportance.NONE,
  });

  expect(await notifications.getPermission()).toMatchObject({ isGranted: !isAndroid });
});

test('on Android only, a channel of high importance exists before the prompt', async () => {
  let channelCalls;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCalls = [...library.setNotificationChannelAsync.mock.calls];
  });

  await notifications.requestPermission();

  const channel = { name: 'Deadline reminders', importance: library.AndroidImportance.HIGH };
  expect(channelCalls).toEqual(isAndroid ? [['deadline-reminders', channel]] : []);
});

test('a future notification has a DATE trigger and its trigger time as identifier', async () => {
  const triggerTime = Date.now() + 3_600_000;

  await notifications.scheduleNotification({ ...content, triggerTime });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: String(triggerTime),
    content: { ...content, sound: true },
    trigger: { type: 'date', date: triggerTime, channelId: 'deadline-reminders' },
  });
});

test.each([-60_000, 0, 1_000])('a notification due in %i ms is shown at once', async (delayMs) => {
  await notifications.scheduleNotification({ ...content, triggerTime: Date.now() + delayMs });

  const [{ trigger }] = library.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ channelId: 'deadline-reminders' });
});

test('a listed trigger time cancels its request', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: '1743490800000', trigger: { type: 'timeInterval', seconds: 60 } },
  ]);

  const [triggerTime] = await notifications.listPendingTriggerTimes();
  await notifications.cancelNotification(triggerTime);

  expect(triggerTime).toBe(1743490800000);
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('1743490800000');
});

test('clearing cancels, dismisses and discards the last tap', async () => {
  await notifications.clearNotifications();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('consuming the last tap returns its data and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request: { content } } });

  expect(notifications.consumeLastTap()).toEqual(content.data);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('unsubscribing from taps removes the listener', () => {
  const remove = jest.fn();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

  notifications.subscribeToTaps(() => {})();

  expect(remove).toHaveBeenCalled();
});
