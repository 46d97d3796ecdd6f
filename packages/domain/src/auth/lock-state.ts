import { MAX_FAILED_UNLOCK_COUNT } from './schemas';

export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;
/** Allows for a network time correction while the app is in the background. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 2_000;

export interface ClockReading {
  /** Continues during device sleep, but the user can change it. */
  wallTime: number;
  /** Ignores clock changes, but stops during device sleep. */
  monotonicTime: number;
}

/** `failure` and `lockout` are failed attempts; `cancelled` and `unavailable` are not. */
export type UnlockResult = 'success' | 'failure' | 'lockout' | 'cancelled' | 'unavailable';

export interface LockState {
  status: 'signed_out' | 'locked' | 'unlocked';
  appState: 'active' | 'inactive' | 'background';
  /** The start of the current stay in the background. */
  backgroundedAt: ClockReading | null;
  /** Null until the `lock_prepared` event of the current lock. */
  method: 'biometric' | 'password' | null;
  /** The enrolled biometric in the user's words; null when there is none. */
  biometricName: string | null;
  /** True once the current lock has shown a biometric prompt. */
  hasPrompted: boolean;
  failedAttemptCount: number;
}

export type LockEvent =
  | { type: 'session_restored' | 'signed_in' | 'signed_out' }
  | { type: 'app_state_changed'; appState: LockState['appState']; now: ClockReading }
  | { type: 'lock_prepared'; biometricName: string | null; failedAttemptCount: number }
  | { type: 'password_selected' | 'prompt_started' }
  | { type: 'attempt_ended'; result: UnlockResult; now: ClockReading };

export const INITIAL_LOCK_STATE: LockState = {
  status: 'signed_out',
  appState: 'active',
  backgroundedAt: null,
  method: null,
  biometricName: null,
  hasPrompted: false,
  failedAttemptCount: 0,
};

function enterStatus(
  { appState, backgroundedAt }: LockState,
  status: LockState['status'],
): LockState {
  return { ...INITIAL_LOCK_STATE, appState, backgroundedAt, status };
}

function isLockDue(backgroundedAt: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallTime - backgroundedAt.wallTime;
  const monotonicElapsedMs = now.monotonicTime - backgroundedAt.monotonicTime;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_ROLLBACK_TOLERANCE_MS;
  return isClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}

function applyAppState(
  state: LockState,
  appState: LockState['appState'],
  now: ClockReading,
): LockState {
  const { status, backgroundedAt } = state;
  // iOS reports `inactive` for the biometric prompt itself, so it neither starts nor ends the timer.
  if (appState === 'inactive') return { ...state, appState };
  if (appState === 'background') {
    return { ...state, appState, backgroundedAt: backgroundedAt ?? now };
  }

  const activeState = { ...state, appState, backgroundedAt: null };
  const shouldLock = status === 'unlocked' && backgroundedAt && isLockDue(backgroundedAt, now);
  return shouldLock ? enterStatus(activeState, 'locked') : activeState;
}

function applyUnlockResult(state: LockState, result: UnlockResult, now: ClockReading): LockState {
  if (state.status !== 'locked' || isSignOutDue(state)) return state;
  const failedAttemptCount = state.failedAttemptCount + 1;
  switch (result) {
    case 'success':
      // Android's passcode screen keeps the app in the background; the timer restarts at the unlock.
      return { ...enterStatus(state, 'unlocked'), backgroundedAt: state.backgroundedAt && now };
    case 'failure':
      return { ...state, failedAttemptCount };
    case 'lockout':
      return { ...state, failedAttemptCount, method: 'password' };
    case 'unavailable':
      return { ...state, method: 'password' };
    case 'cancelled':
      return state;
  }
}

/** Holds every transition of the lock. The app's lock service runs the side effects. */
export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'session_restored':
      return enterStatus(state, 'locked');
    case 'signed_in':
      return enterStatus(state, 'unlocked');
    case 'signed_out':
      return enterStatus(state, 'signed_out');
    case 'app_state_changed':
      return applyAppState(state, event.appState, event.now);
    case 'lock_prepared': {
      const { biometricName, failedAttemptCount } = event;
      const method = biometricName ? 'biometric' : 'password';
      return state.status === 'locked'
        ? { ...state, method, biometricName, failedAttemptCount }
        : state;
    }
    case 'password_selected':
      return { ...state, method: 'password' };
    case 'prompt_started':
      return { ...state, hasPrompted: true };
    case 'attempt_ended':
      return applyUnlockResult(state, event.result, event.now);
  }
}

/** The prompt opens by itself once per lock, and only while active: iOS fails it otherwise. */
export function isAutomaticPromptDue({
  status,
  method,
  hasPrompted,
  appState,
}: LockState): boolean {
  return status === 'locked' && method === 'biometric' && !hasPrompted && appState === 'active';
}

export function isSignOutDue({ failedAttemptCount }: LockState): boolean {
  return failedAttemptCount >= MAX_FAILED_UNLOCK_COUNT;
}
