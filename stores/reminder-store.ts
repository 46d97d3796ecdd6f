import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderPlan,
  type ReminderSettings,
} from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `undetermined` lasts until the permission has been read and, where possible, requested. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The part of the plan that the system accepted. */
export interface ReminderSchedule extends ReminderPlan {
  /** True when a call to the system failed in the latest reconciliation. */
  hasFailed: boolean;
}

export interface ReminderState extends ReminderSchedule {
  settings: ReminderSettings;
  permissionStatus: PermissionStatus;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({
    settings: DEFAULT_REMINDER_SETTINGS,
    permissionStatus: 'undetermined',
    reminders: [],
    deferredCount: 0,
    hasFailed: false,
  }));
}
