import type { Agent } from '@openside/domain';
import { useStore } from 'zustand';

import type { Appearance } from '@/stores/create-stores';

import { useSignOutConfirmation } from '../auth/use-sign-out-confirmation';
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
  const confirmation = useSignOutConfirmation();

  async function handleSignOut(): Promise<void> {
    if (confirmation && !(await feedback.requestConfirmation(confirmation))) return;
    await session.endSession('requested');
  }

  return {
    agent: useCurrentAgent(),
    appearance: useStore(stores.appearance, (state) => state.appearance),
    appVersion: adapters.appVersion,
    handleChangeAppearance: (value) => void appearance.setAppearance(value),
    handleSignOut,
  };
}
