import { useStore } from 'zustand';

import { useServices } from '../use-services';

/** True while the lock screen is up, from the first render of a restored session. */
export function useIsLocked(): boolean {
  return useStore(useServices().lock.store, (state) => state.status === 'locked');
}
