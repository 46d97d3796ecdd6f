import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  INITIAL_LOCK_STATE,
  isAutomaticPromptDue,
  isSignOutDue,
  reduceLockState,
} from './lock-state';

function applyEvents(state, ...events) {
  return events.reduce(reduceLockState, state);
}

function readClocks(wallSeconds, monotonicSeconds = wallSeconds) {
  return { wallTime: wallSeconds * 1000, monotonicTime: monotonicSeconds * 1000 };
}

function changeAppState(appState, wallSeconds = 0, monotonicSeconds = wallSeconds) {
  return { type: 'app_state_changed', appState, now: readClocks(wallSeconds, monotonicSeconds) };
}

function endAttempt(result, seconds = 0) {
  return { type: 'attempt_ended', result, now: readClocks(seconds) };
}

function buildLockedState(overrides = {}) {
  return applyEvents(
    INITIAL_LOCK_STATE,
    { type: 'session_restored' },
    { type: 'lock_prepared', biometricName: 'Face ID', failedAttemptCount: 0, ...overrides },
  );
}

const unlockedState = applyEvents(INITIAL_LOCK_STATE, { type: 'signed_in' });
const backgroundState = applyEvents(unlockedState, changeAppState('background'));

for (const [name, wallSeconds, monotonicSeconds, expectedStatus] of [
  ['4:59 in the background does not lock', 299, 299, 'unlocked'],
  ['5:00 in the background locks', 300, 300, 'locked'],
  ['device sleep, which stops the monotonic clock, counts', 300, 10, 'locked'],
  ['a clock set back locks', -3600, 10, 'locked'],
  ['a clock set back by less than the absence locks', 30, 120, 'locked'],
  ['a time correction of one second does not lock', 59, 60, 'unlocked'],
]) {
  test(name, () => {
    const state = applyEvents(
      backgroundState,
      changeAppState('active', wallSeconds, monotonicSeconds),
    );
    assert.equal(state.status, expectedStatus);
  });
}

test('time in the inactive state does not lock', () => {
  const state = applyEvents(
    unlockedState,
    changeAppState('inactive'),
    changeAppState('active', 600),
  );
  assert.equal(state.status, 'unlocked');
});

test('the timer runs from the first of several background events', () => {
  const state = applyEvents(
    backgroundState,
    changeAppState('inactive', 200),
    changeAppState('background', 201),
    changeAppState('active', 300),
  );
  assert.equal(state.status, 'locked');
});

test('time on the passcode screen of Android does not lock again', () => {
  const state = applyEvents(
    buildLockedState(),
    changeAppState('background'),
    endAttempt('success', 400),
    changeAppState('active', 401),
  );
  assert.equal(state.status, 'unlocked');
});

test('an unlock that completes in the background starts the timer', () => {
  const state = applyEvents(
    buildLockedState(),
    changeAppState('background'),
    endAttempt('success', 1),
    changeAppState('active', 301),
  );
  assert.equal(state.status, 'locked');
});

test('the automatic prompt waits until the app is active', () => {
  const inactiveState = applyEvents(buildLockedState(), changeAppState('inactive'));
  assert.equal(isAutomaticPromptDue(inactiveState), false);
  assert.equal(isAutomaticPromptDue(applyEvents(inactiveState, changeAppState('active'))), true);
});

test('without an enrolled biometric the method is the password', () => {
  assert.equal(buildLockedState({ biometricName: null }).method, 'password');
});

for (const [result, expectedCount, expectedMethod] of [
  ['failure', 1, 'biometric'],
  ['lockout', 1, 'password'],
  ['cancelled', 0, 'biometric'],
  ['unavailable', 0, 'password'],
]) {
  test(`the result ${result} gives a count of ${expectedCount} and the ${expectedMethod} method`, () => {
    const { failedAttemptCount, method } = applyEvents(buildLockedState(), endAttempt(result));
    assert.deepEqual([failedAttemptCount, method], [expectedCount, expectedMethod]);
  });
}

test('sign-out is due at the fifth failure and not before', () => {
  const state = buildLockedState({ failedAttemptCount: 4 });
  assert.equal(isSignOutDue(state), false);
  assert.equal(isSignOutDue(applyEvents(state, endAttempt('failure'))), true);
});

test('a success that arrives after sign-out does not unlock', () => {
  const state = applyEvents(buildLockedState(), { type: 'signed_out' }, endAttempt('success'));
  assert.equal(state.status, 'signed_out');
});
