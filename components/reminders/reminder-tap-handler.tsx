import { useReminderTaps } from '@/hooks/reminders/use-reminder-taps';

/** Must be rendered inside the navigation container. */
export function ReminderTapHandler(): null {
  useReminderTaps();
  return null;
}
