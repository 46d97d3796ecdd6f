import {
  type ClockReading,
  INITIAL_LOCK_STATE,
  isAutomaticPromptDue,
  isSignOutDue,
  type LockEvent,
  type LockState,
  reduceLockState,
  type Session,
  type UnlockResult,
} from '@openside/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECURE_STORAGE_KEYS } from '@/constants/storage-keys';
import type { AppState, Unsubscribe } from '@/platform/device';
import type { SessionState } from '@/stores/session-store';

import type { ApiResult } from '../api-result';
import type { CoreServices } from '../core-services';
import { reportStorageWrite } from '../storage-writes';
import { checkPassword } from './password-verifier';

/** Feeds device and session events to `reduceLockState`, and runs the effects that become due. */
export interface LockService {
  store: StoreApi<LockState>;
  /** Call before the session is restored, so that its first render is already locked. */
  startWatching(): Unsubscribe;
  /** Resolves to null when no biometric is enrolled. */
  getBiometricName(): Promise<string | null>;
  unlockWithBiometrics(): Promise<void>;
  unlockWithPassword(password: string): Promise<ApiResult<unknown>>;
  selectPasswordMethod(): void;
}

export function createLockService(core: CoreServices): LockService {
  const { adapters, stores } = core;
  const { biometrics, clock, secureStorage } = adapters;
  const store = createStore<LockState>(() => INITIAL_LOCK_STATE);

  function readClocks(): ClockReading {
    return { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
  }

  function dispatchEvent(event: LockEvent): void {
    const previousState = store.getState();
    const state = reduceLockState(previousState, event);
    store.setState(state);

    if (isSignOutDue(state)) void core.session.endSession('unlock_failed');
    else if (isAutomaticPromptDue(state)) void unlockWithBiometrics();
    else if (state.status === 'locked' && previousState.status !== 'locked') void prepareLock();
  }

  async function getBiometricName(): Promise<string | null> {
    return (await biometrics.isEnrolled()) ? biometrics.getMethodName() : null;
  }

  async function prepareLock(): Promise<void> {
    const [biometricName, storedCount] = await Promise.all([
      getBiometricName(),
      secureStorage.getItem(SECURE_STORAGE_KEYS.failedUnlockCount),
    ]);
    dispatchEvent({
      type: 'lock_prepared',
      biometricName,
      failedAttemptCount: Number(storedCount),
    });
  }

  /** Discards the result when `attemptSession` has ended since the attempt began. */
  async function endAttempt(attemptSession: Session | null, result: UnlockResult): Promise<void> {
    if (stores.session.getState().session !== attemptSession) return;
    const previousCount = store.getState().failedAttemptCount;
    dispatchEvent({ type: 'attempt_ended', result, now: readClocks() });

    const { status, failedAttemptCount } = store.getState();
    if (status === 'signed_out' || failedAttemptCount === previousCount) return;
    await reportStorageWrite(
      stores,
      secureStorage.setItem(SECURE_STORAGE_KEYS.failedUnlockCount, String(failedAttemptCount)),
    );
  }

  async function unlockWithBiometrics(): Promise<void> {
    const { session } = stores.session.getState();
    dispatchEvent({ type: 'prompt_started' });
    await endAttempt(session, await biometrics.authenticateUser('Unlock Openside'));
  }

  async function unlockWithPassword(password: string): Promise<ApiResult<unknown>> {
    const { session } = stores.session.getState();
    const result = await checkPassword(core, password);
    if (result.ok) await endAttempt(session, 'success');
    else if (result.error.code === 'WRONG_PASSWORD') await endAttempt(session, 'failure');
    return result;
  }

  function handleAppStateChange(appState: AppState): void {
    dispatchEvent({ type: 'app_state_changed', appState, now: readClocks() });
  }

  function handleSessionChange(state: SessionState, previousState: SessionState): void {
    if (state.session === previousState.session) return;
    if (!state.session) dispatchEvent({ type: 'signed_out' });
    else dispatchEvent({ type: state.isRestored ? 'session_restored' : 'signed_in' });
  }

  return {
    store,
    getBiometricName,
    unlockWithBiometrics,
    unlockWithPassword,
    selectPasswordMethod: () => dispatchEvent({ type: 'password_selected' }),
    startWatching() {
      void adapters.enableScreenPrivacy();
      handleAppStateChange(adapters.appState.getState());
      const subscriptions = [
        adapters.appState.subscribe(handleAppStateChange),
        stores.session.subscribe(handleSessionChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
