import type { CalendarDate, Deadline, Reminder } from '@openside/domain';
import { useMemo } from 'react';

import { useReminders } from './use-reminders';

interface ScheduledRemindersScreenState {
  /** Each reminder, followed by its deadlines. */
  items: (Reminder | Deadline)[];
  reminderCount: number;
  deadlineCount: number;
  deferredCount: number;
  lastTriggerDate: CalendarDate | undefined;
  /** True when the permission or a failure keeps reminders from being scheduled. */
  isBlocked: boolean;
}

export function useScheduledRemindersScreen(): ScheduledRemindersScreenState {
  const { reminders, deferredCount, permissionStatus, hasFailed } = useReminders();
  const items = useMemo(
    () => reminders.flatMap((reminder) => [reminder, ...reminder.deadlines]),
    [reminders],
  );
  return {
    items,
    reminderCount: reminders.length,
    deadlineCount: items.length - reminders.length,
    deferredCount,
    lastTriggerDate: reminders.at(-1)?.triggerDate,
    isBlocked: permissionStatus === 'denied' || hasFailed,
  };
}
