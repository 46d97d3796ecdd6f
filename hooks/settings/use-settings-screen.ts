import type { Agent } from '@openside/domain';
import { useStore } from 'zustand';

import type { Appearance } from '@/stores/create-stores';
import { formatCount } from '@/utils/format';

import { useSyncStatus } from '../sync/use-sync-status';
import { useCurrentAgent } from '../use-current-agent';
import { useServices } from '../use-services';

interface SettingsScreenState {
  agent: Agent;
  appearance: Appearance;
  appVersion: string;
  handleChangeAppearance(appearance: Appearance): void;
  /** Asks first when edits have not reached the server. */
  handleSignOut(): Promise<void>;
}

export function useSettingsScreen(): SettingsScreenState {
  const { adapters, appearance, feedback, session, stores } = useServices();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const unsyncedCount = pendingCount + rejectedCount;

  async function handleSignOut(): Promise<void> {
    const isConfirmed =
      unsyncedCount === 0 ||
      (await feedback.requestConfirmation({
        title: `Sign out with ${formatCount(unsyncedCount, 'edit')} not synced?`,
        message: 'Unsynced edits stay on this device until you sign in here again.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await session.endSession('requested');
  }

  return {
    agent: useCurrentAgent(),
    appearance: useStore(stores.appearance, (state) => state.appearance),
    appVersion: adapters.appVersion,
    handleChangeAppearance: (value) => void appearance.setAppearance(value),
    handleSignOut,
  };
}
