import { createEmitter } from './emitter';

/** The system's notification centre. A notification fires when `clock` reaches its trigger time. */
export function createFakeNotifications(clock) {
  const { subscribe, emitEvent } = createEmitter();
  const pendingNotifications = new Map();
  /** Android keeps the alarms apart from the list of pending notifications. */
  const alarmTimes = new Set();
  const deliveredNotifications = [];
  let dismissedCount = 0;
  let permissionStatus = 'granted';
  let lastTap = null;

  function sortPendingNotifications() {
    return [...pendingNotifications.values()].sort(
      (left, right) => left.triggerTime - right.triggerTime,
    );
  }

  function fireDueAlarms() {
    for (const notification of sortPendingNotifications()) {
      if (notification.triggerTime > clock.getTime()) return;
      if (!alarmTimes.delete(notification.triggerTime)) continue;
      pendingNotifications.delete(notification.triggerTime);
      if (permissionStatus === 'granted') deliveredNotifications.push(notification);
    }
  }

  const notifications = {
    /** The status that the permission prompt leads to. */
    promptResult: 'granted',
    promptCount: 0,
    scheduleCount: 0,
    maxPendingCount: 0,
    /** A test replaces this to make `scheduleNotification` reject. */
    shouldRejectSchedule: (_notification) => false,

    getPendingNotifications() {
      fireDueAlarms();
      return sortPendingNotifications();
    },
    /** Returns every notification that was shown, dismissed ones included. */
    getDeliveredNotifications() {
      fireDueAlarms();
      return [...deliveredNotifications];
    },
    getVisibleNotifications: () => notifications.getDeliveredNotifications().slice(dismissedCount),
    /** `status` is `granted`, `denied` or `undetermined`. */
    setPermissionStatus(status) {
      fireDueAlarms();
      permissionStatus = status;
    },
    /** Acts as Android's force stop: the notifications stay pending but never fire. */
    clearAlarms() {
      fireDueAlarms();
      alarmTimes.clear();
    },
    tapNotification({ data }) {
      lastTap = JSON.parse(JSON.stringify(data));
      emitEvent();
    },

    getPermission: async () => ({
      isGranted: permissionStatus === 'granted',
      canAskAgain: permissionStatus !== 'denied',
    }),
    async requestPermission() {
      notifications.promptCount += 1;
      notifications.setPermissionStatus(notifications.promptResult);
    },
    listPendingTriggerTimes: async () =>
      notifications.getPendingNotifications().map(({ triggerTime }) => triggerTime),
    async scheduleNotification(notification) {
      fireDueAlarms();
      notifications.scheduleCount += 1;
      if (notifications.shouldRejectSchedule(notification)) {
        throw new Error(`Failed to schedule triggerTime ${notification.triggerTime}`);
      }
      pendingNotifications.set(notification.triggerTime, notification);
      alarmTimes.add(notification.triggerTime);
      notifications.maxPendingCount = Math.max(
        notifications.maxPendingCount,
        pendingNotifications.size,
      );
    },
    async cancelNotification(triggerTime) {
      fireDueAlarms();
      pendingNotifications.delete(triggerTime);
    },
    async clearNotifications() {
      fireDueAlarms();
      pendingNotifications.clear();
      dismissedCount = deliveredNotifications.length;
      lastTap = null;
    },
    consumeLastTap() {
      const data = lastTap;
      lastTap = null;
      return data;
    },
    subscribeToTaps: subscribe,
  };
  return notifications;
}
