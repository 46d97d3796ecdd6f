import type { ReminderSettings } from '@openside/domain';
import { useStore } from 'zustand';

import type { ReminderState } from '@/stores/reminder-store';

import { useServices } from '../use-services';

interface RemindersState extends ReminderState {
  reconcileReminders(): Promise<void>;
  updateSettings(changes: Partial<ReminderSettings>): Promise<void>;
  openSystemSettings(): void;
}

export function useReminders(): RemindersState {
  const { adapters, feedback, reminders } = useServices();

  function openSystemSettings(): void {
    adapters.linking.openSystemSettings().catch(() =>
      feedback.showToast({
        tone: 'error',
        message: 'Open this device’s settings and choose Openside, then Notifications.',
      }),
    );
  }

  return {
    ...useStore(reminders.store),
    reconcileReminders: reminders.reconcileReminders,
    updateSettings: reminders.updateSettings,
    openSystemSettings,
  };
}
