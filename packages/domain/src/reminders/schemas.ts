import { z } from 'zod';

export const reminderSettingsSchema = z.object({
  /** Local wall-clock time as `HH:mm`. */
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  clientScope: z.enum(['own', 'all']),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  reminderTime: '09:00',
  clientScope: 'own',
};

/** One notification. Grouping the ids by date keeps an entry at 39 bytes per deadline. */
const reminderLogEntrySchema = z.object({
  triggerTime: z.number(),
  /** The date of `triggerTime` in the time zone in which it was planned. */
  triggerDate: z.string(),
  sourceIdsByDeadlineDate: z.record(z.string(), z.array(z.string())),
});
export type ReminderLogEntry = z.infer<typeof reminderLogEntrySchema>;

export const reminderLogSchema = z.object({
  deliveredEntries: z.array(reminderLogEntrySchema),
  /** The notifications that the system accepted in the latest reconciliation. */
  scheduledEntries: z.array(reminderLogEntrySchema),
});
export type ReminderLog = z.infer<typeof reminderLogSchema>;

/** The payload of a notification, which decides the screen that a tap opens. */
export const reminderTargetSchema = z.object({
  kind: z.enum(['contract_end', 'option', 'exit', 'permit', 'mandate', 'mixed']),
  /** Absent when the notification covers several deadlines. */
  clientId: z.string().optional(),
});
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
