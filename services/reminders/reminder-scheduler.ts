import {
  type Deadline,
  type DeliveryState,
  listDeliveredEntries,
  planReminders,
  type Reminder,
  type ReminderLog,
  toLogEntry,
} from '@openside/domain';

import type { PlatformAdapters } from '@/platform/adapters';
import type { LocalNotification } from '@/platform/notifications';
import type { ReminderSchedule } from '@/stores/reminder-store';

import { buildNotification } from './reminder-notification';
import type { ReminderStorage } from './reminder-storage';

interface ScheduleInput {
  agentId: string;
  deadlines: readonly Deadline[];
  reminderTime: string;
  isPermitted: boolean;
}

/** Keeps the system's pending notifications and the log equal. Calls must not overlap. */
interface ReminderScheduler {
  updateSchedule(input: ScheduleInput): Promise<ReminderSchedule>;
  clearSchedule(): Promise<void>;
}

function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export function createReminderScheduler(
  { clock, notifications }: PlatformAdapters,
  storage: ReminderStorage,
): ReminderScheduler {
  /**
   * What this process has scheduled, by trigger time. It is empty at launch, so everything is
   * scheduled again: after a force stop Android lists notifications that have no alarm.
   */
  let scheduledNotifications = new Map<number, LocalNotification>();

  async function readDeliveryState(isPermitted: boolean): Promise<DeliveryState> {
    const now = clock.getTime();
    return { now, isPermitted, pendingTriggerTimes: await notifications.listPendingTriggerTimes() };
  }

  async function updateLog(agentId: string, log: ReminderLog): Promise<void> {
    if (!isSameJson(log, await storage.readLog(agentId))) await storage.storeLog(agentId, log);
  }

  /** Cancels before it adds, to stay within the limit. Returns the accepted reminders. */
  async function replaceNotifications(
    reminders: Reminder[],
    pendingTriggerTimes: readonly number[],
  ): Promise<Reminder[]> {
    const plannedTriggerTimes = new Set(reminders.map(({ triggerTime }) => triggerTime));
    for (const triggerTime of pendingTriggerTimes) {
      if (!plannedTriggerTimes.has(triggerTime)) {
        await notifications.cancelNotification(triggerTime);
      }
    }

    const previousNotifications = scheduledNotifications;
    scheduledNotifications = new Map();
    for (const notification of reminders.map(buildNotification)) {
      const { triggerTime } = notification;
      const isUnchanged =
        pendingTriggerTimes.includes(triggerTime) &&
        isSameJson(notification, previousNotifications.get(triggerTime));
      const isAccepted =
        isUnchanged ||
        (await notifications.scheduleNotification(notification).then(
          () => true,
          () => false,
        ));
      if (isAccepted) scheduledNotifications.set(triggerTime, notification);
    }
    return reminders.filter(({ triggerTime }) => scheduledNotifications.has(triggerTime));
  }

  return {
    async updateSchedule({ agentId, deadlines, reminderTime, isPermitted }) {
      const log = await storage.readLog(agentId);
      const deliveryState = await readDeliveryState(isPermitted);
      const { now, pendingTriggerTimes } = deliveryState;
      const deliveredEntries = listDeliveredEntries(log, deliveryState);
      const plan = planReminders({
        deadlines: isPermitted ? deadlines : [],
        deliveredEntries,
        reminderTime,
        now,
        hasMissedTrigger: pendingTriggerTimes.some((triggerTime) => triggerTime <= now),
      });

      // If the process ends during the replacement, the log must not list a cancelled reminder.
      if (!isSameJson(plan.reminders.map(toLogEntry), log.scheduledEntries)) {
        await updateLog(agentId, { deliveredEntries, scheduledEntries: [] });
      }
      const reminders = await replaceNotifications(plan.reminders, pendingTriggerTimes);
      await updateLog(agentId, { deliveredEntries, scheduledEntries: reminders.map(toLogEntry) });
      return { ...plan, reminders, hasFailed: reminders.length < plan.reminders.length };
    },

    async clearSchedule() {
      try {
        const { isGranted } = await notifications.getPermission();
        const deliveryState = await readDeliveryState(isGranted);
        // A launch without a session does not know whose notifications are pending.
        for (const agentId of await storage.listLoggedAgentIds()) {
          const log = await storage.readLog(agentId);
          const deliveredEntries = listDeliveredEntries(log, deliveryState);
          await updateLog(agentId, { deliveredEntries, scheduledEntries: [] });
        }
      } finally {
        await notifications.clearNotifications();
      }
    },
  };
}
