import type { Confirmation } from '@/stores/feedback-store';
import { formatCount } from '@/utils/format';

import { useSyncStatus } from '../sync/use-sync-status';

/** Returns the question to ask before a voluntary sign-out, or null when every edit is synced. */
export function useSignOutConfirmation(): Required<Confirmation> | null {
  const { pendingCount, rejectedCount } = useSyncStatus();
  const unsyncedCount = pendingCount + rejectedCount;
  if (unsyncedCount === 0) return null;
  return {
    title: `Sign out with ${formatCount(unsyncedCount, 'edit')} not synced?`,
    message: 'Unsynced edits stay on this device until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}
