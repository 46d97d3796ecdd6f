import { useStore } from 'zustand';

import { useServices } from '../use-services';

/** One store update ends the cover and starts the lock, so no frame shows what lies below. */
export function useIsPrivacyCoverVisible(): boolean {
  return useStore(
    useServices().lock.store,
    ({ status, appState }) => status === 'unlocked' && appState !== 'active',
  );
}
