export interface Notifications {
  cancelAllNotifications(): Promise<void>;
}
