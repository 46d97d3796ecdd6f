import type { Session } from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SignOutReason = 'requested' | 'session_ended' | 'unlock_failed';

export interface SessionState {
  /** True until the stored session has been read at launch. */
  isLoading: boolean;
  session: Session | null;
  /** True when `session` came from storage at launch, false when it came from a sign-in. */
  isRestored: boolean;
  signOutReason: SignOutReason | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isLoading: true,
    session: null,
    isRestored: false,
    signOutReason: null,
  }));
}
