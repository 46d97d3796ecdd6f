import type { Notifications } from '@/platform/notifications';

/** Keeps the schedule in memory and shows nothing. `?notifications=denied` denies the permission. */
export function createPreviewNotifications(): Notifications {
  const isGranted = new URLSearchParams(window.location.search).get('notifications') !== 'denied';
  const triggerTimes = new Set<number>();
  return {
    getPermission: async () => ({ isGranted, canAskAgain: false }),
    requestPermission: async () => {},
    listPendingTriggerTimes: async () => [...triggerTimes].filter((time) => time > Date.now()),
    scheduleNotification: async ({ triggerTime }) => void triggerTimes.add(triggerTime),
    cancelNotification: async (triggerTime) => void triggerTimes.delete(triggerTime),
    clearNotifications: async () => triggerTimes.clear(),
    consumeLastTap: () => null,
    subscribeToTaps: () => () => {},
  };
}
