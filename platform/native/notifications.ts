import * as ExpoNotifications from 'expo-notifications';

import type { Notifications } from '../notifications';

export function createNotifications(): Notifications {
  return { cancelAllNotifications: ExpoNotifications.cancelAllScheduledNotificationsAsync };
}
