import { addDays, type CalendarDate, toCalendarDate } from '../common';
import type { Reminder } from './reminder-plan';
import type { ReminderLog, ReminderLogEntry } from './schemas';

/** What the system reports about the app's notifications at `now`. */
export interface DeliveryState {
  now: number;
  isPermitted: boolean;
  pendingTriggerTimes: readonly number[];
}

export function toLogEntry({ triggerTime, triggerDate, deadlines }: Reminder): ReminderLogEntry {
  const sourceIdsByDeadlineDate: Record<CalendarDate, string[]> = {};
  for (const { date, sourceId } of deadlines) (sourceIdsByDeadlineDate[date] ??= []).push(sourceId);
  return { triggerTime, triggerDate, sourceIdsByDeadlineDate };
}

function removePastDeadlines(entries: ReminderLogEntry[], now: number): ReminderLogEntry[] {
  // Yesterday is kept because it becomes today again after a westward time-zone change.
  const firstDate = addDays(toCalendarDate(now), -1);
  return entries.flatMap((entry) => {
    const groups = Object.entries(entry.sourceIdsByDeadlineDate).filter(
      ([date]) => date >= firstDate,
    );
    return groups.length > 0
      ? [{ ...entry, sourceIdsByDeadlineDate: Object.fromEntries(groups) }]
      : [];
  });
}

/**
 * Returns the entries of `log` whose trigger time has passed, oldest first. A scheduled entry does
 * not count while the system still holds it, nor when the permission is gone, as it may have been
 * revoked before the trigger time.
 */
export function listDeliveredEntries(
  log: ReminderLog,
  { now, isPermitted, pendingTriggerTimes }: DeliveryState,
): ReminderLogEntry[] {
  const firedEntries = log.scheduledEntries.filter(
    ({ triggerTime }) => isPermitted && !pendingTriggerTimes.includes(triggerTime),
  );
  return removePastDeadlines(
    [...log.deliveredEntries, ...firedEntries].filter(({ triggerTime }) => triggerTime <= now),
    now,
  );
}
