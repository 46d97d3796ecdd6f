import type { Notifications } from '@/platform/notifications';

export function createPreviewNotifications(): Notifications {
  return { cancelAllNotifications: async () => {} };
}
