import { useSyncExternalStore } from 'react';

import { useIsLocked } from '../auth/use-is-locked';
import { useAdapters } from '../use-services';

/** True while the app is active and unlocked. The lock is decided on the return to `active`. */
export function useIsInteractive(): boolean {
  const { appState } = useAdapters();
  const isLocked = useIsLocked();
  return useSyncExternalStore(appState.subscribe, appState.getState) === 'active' && !isLocked;
}
