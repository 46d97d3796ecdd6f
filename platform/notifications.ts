import type { Unsubscribe } from './device';

export interface NotificationPermission {
  isGranted: boolean;
  /** False when only the system settings can change the permission. */
  canAskAgain: boolean;
}

export interface LocalNotification {
  /** Milliseconds since the Unix epoch. It also identifies the notification. */
  triggerTime: number;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt and resolves when it closes. */
  requestPermission(): Promise<void>;
  /** Includes past times on Android, for an alarm that is late or that a force stop cleared. */
  listPendingTriggerTimes(): Promise<number[]>;
  /** Replaces a pending notification with the same `triggerTime`. A due one is shown at once. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(triggerTime: number): Promise<void>;
  /** Cancels the pending notifications, dismisses the shown ones and discards the last tap. */
  clearNotifications(): Promise<void>;
  /** Returns, once, the `data` of the last tapped notification, also one that launched the app. */
  consumeLastTap(): unknown;
  subscribeToTaps(listener: () => void): Unsubscribe;
}
