import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useIsLocked } from '../auth/use-is-locked';
import { useServices } from '../use-services';

/**
 * True while neither the lock nor an invite, each with its biometric prompt, covers the app. It is
 * false in the background, because the lock is decided on the return to `active`.
 */
export function useIsInteractive(): boolean {
  const { adapters, inviteLinks } = useServices();
  const appState = useSyncExternalStore(adapters.appState.subscribe, adapters.appState.getState);
  const isInviteOpen = useStore(inviteLinks.store, (state) => state.token !== null);
  const isLocked = useIsLocked();
  return appState === 'active' && !isLocked && !isInviteOpen;
}
