export function ScheduledRemindersScreen(): null {
  return null;
}
