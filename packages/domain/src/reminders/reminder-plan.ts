import dayjs from 'dayjs';

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  groupItems,
  toCalendarDate,
} from '../common';
import type { Deadline } from '../contracts';
import type { ReminderLogEntry } from './schemas';

/** iOS holds 64 pending notifications and does not define which ones survive an overflow. */
export const MAX_SCHEDULED_REMINDERS = 60;

/** The day offset of the reminder that fires at once. It sorts before today, which is 0. */
const IMMEDIATE_OFFSET = -1;

/** One notification. */
export interface Reminder {
  /** Milliseconds since the Unix epoch; equal to `now` for a reminder that fires at once. */
  triggerTime: number;
  triggerDate: CalendarDate;
  /** Earliest first, never empty. */
  deadlines: Deadline[];
}

export interface ReminderPlan {
  /** Nearest first, at most `MAX_SCHEDULED_REMINDERS`. */
  reminders: Reminder[];
  /** The number of deadlines whose reminder waits for a free slot. */
  deferredCount: number;
}

interface PlanInput {
  deadlines: readonly Deadline[];
  deliveredEntries: readonly ReminderLogEntry[];
  reminderTime: string;
  now: number;
  /** True when the system failed to fire a due notification. Late reminders then fire at once. */
  hasMissedTrigger?: boolean;
}

function getTriggerTime(date: CalendarDate, reminderTime: string): number {
  return dayjs(`${date}T${reminderTime}`).valueOf();
}

/** Maps deadline date, then source id, to the day offset from `today` of its latest delivery. */
function indexDeliveryOffsets(
  deliveredEntries: readonly ReminderLogEntry[],
  today: CalendarDate,
): Map<CalendarDate, Map<string, number>> {
  const offsetsByDate = new Map<CalendarDate, Map<string, number>>();
  for (const { triggerDate, sourceIdsByDeadlineDate } of deliveredEntries) {
    const deliveryOffset = countDaysBetween(today, triggerDate);
    for (const [date, sourceIds] of Object.entries(sourceIdsByDeadlineDate)) {
      const offsets = offsetsByDate.get(date) ?? new Map<string, number>();
      for (const sourceId of sourceIds) offsets.set(sourceId, deliveryOffset);
      offsetsByDate.set(date, offsets);
    }
  }
  return offsetsByDate;
}

/**
 * Groups the deadlines that still need a reminder by the day offset from `today` on which it fires.
 * With offsets, a date is parsed once and not once per deadline.
 */
function groupByTriggerOffset(
  { deadlines, deliveredEntries, reminderTime, now, hasMissedTrigger }: PlanInput,
  today: CalendarDate,
): Map<number, Deadline[]> {
  const nextOffset = getTriggerTime(today, reminderTime) > now ? 0 : 1;
  const deliveryOffsetsByDate = indexDeliveryOffsets(deliveredEntries, today);
  const deadlinesByDate = groupItems(deadlines, (deadline) => deadline.date);
  const upcomingDates = [...deadlinesByDate.keys()].filter((date) => date >= today).sort();
  const groups = new Map<number, Deadline[]>();

  for (const date of upcomingDates) {
    const deadlineOffset = countDaysBetween(today, date);
    const deliveryOffsets = deliveryOffsetsByDate.get(date);
    const lateOffset =
      hasMissedTrigger || nextOffset > deadlineOffset ? IMMEDIATE_OFFSET : nextOffset;

    for (const deadline of deadlinesByDate.get(date) ?? []) {
      if (deadline.kind === 'permit' && deadline.isRenewed) continue;
      const reminderOffset = deadlineOffset - deadline.leadDays;
      // A delivery before the reminder date does not count: `leadDays` was reduced after it.
      if ((deliveryOffsets?.get(deadline.sourceId) ?? -Infinity) >= reminderOffset) continue;

      const triggerOffset = reminderOffset >= nextOffset ? reminderOffset : lateOffset;
      const group = groups.get(triggerOffset);
      if (group) group.push(deadline);
      else groups.set(triggerOffset, [deadline]);
    }
  }
  return groups;
}

/**
 * Plans one notification per date, `leadDays` before each deadline at the local `reminderTime`.
 * An undelivered reminder whose time has passed fires at the next `reminderTime`, or at once when
 * that is after its deadline.
 */
export function planReminders(input: PlanInput): ReminderPlan {
  const { reminderTime, now } = input;
  const today = toCalendarDate(now);
  const groups = groupByTriggerOffset(input, today);
  const plan: ReminderPlan = { reminders: [], deferredCount: 0 };

  for (const offset of [...groups.keys()].sort((left, right) => left - right)) {
    const deadlines = groups.get(offset) ?? [];
    if (plan.reminders.length === MAX_SCHEDULED_REMINDERS) {
      plan.deferredCount += deadlines.length;
    } else if (offset === IMMEDIATE_OFFSET) {
      plan.reminders.push({ triggerTime: now, triggerDate: today, deadlines });
    } else {
      const triggerDate = addDays(today, offset);
      const triggerTime = getTriggerTime(triggerDate, reminderTime);
      plan.reminders.push({ triggerTime, triggerDate, deadlines });
    }
  }
  return plan;
}
