export function ReminderTapHandler(): null {
  return null;
}
