import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'deadline-reminders';
/** A DATE trigger that has passed when native code reads it is dropped (Android) or rejected (iOS). */
const MIN_TRIGGER_DELAY_MS = 3_000;

/** Creates the Android channel if it is missing, and returns it with the user's changes. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadline reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const channel = await ensureChannel();
  if (channel?.importance === ExpoNotifications.AndroidImportance.NONE) {
    return { isGranted: false, canAskAgain: false };
  }
  // On Android `granted` stays true when notifications are switched off, so `status` decides.
  // A provisional iOS permission is `undetermined`, which leads to a request for the full one.
  const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  return { isGranted: status === ExpoNotifications.PermissionStatus.GRANTED, canAskAgain };
}

function buildTrigger(triggerTime: number): ExpoNotifications.NotificationTriggerInput {
  if (triggerTime - Date.now() < MIN_TRIGGER_DELAY_MS) return { channelId: CHANNEL_ID };
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
    date: triggerTime,
    channelId: CHANNEL_ID,
  };
}

/** Call before the first render: without a handler, foreground notifications are not shown. */
export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up banner without sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await ensureChannel();
      await ExpoNotifications.requestPermissionsAsync();
    },
    async listPendingTriggerTimes() {
      // iOS lists a DATE trigger as an interval with no date, so the identifier holds the time.
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => Number(identifier));
    },
    async scheduleNotification({ triggerTime, title, body, data }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: String(triggerTime),
        content: { title, body, data, sound: true },
        trigger: buildTrigger(triggerTime),
      });
    },
    cancelNotification: (triggerTime) =>
      ExpoNotifications.cancelScheduledNotificationAsync(String(triggerTime)),
    async clearNotifications() {
      ExpoNotifications.clearLastNotificationResponse();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    consumeLastTap() {
      const response = ExpoNotifications.getLastNotificationResponse();
      if (!response) return null;
      ExpoNotifications.clearLastNotificationResponse();
      return response.notification.request.content.data;
    },
    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
