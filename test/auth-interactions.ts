import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/apps/api/test/constants';

import { enterText, pressButton } from './interactions';

export const LOCK_TITLE = 'Openside is locked';
export const SIGN_IN_TITLE = 'Welcome back';
export const LOCK_TIMEOUT_MS = 300_000;

export function setAppState(device, appState) {
  act(() => device.appState.setState(appState));
}

/** Moves the app to the background, and back to the foreground after `durationMs`. */
export function backgroundApp(device, durationMs) {
  setAppState(device, 'background');
  device.clock.advanceTime(durationMs);
  setAppState(device, 'active');
}

/** Locks the running app and cancels the automatic prompt. */
export async function lockApp(device) {
  device.biometrics.result = 'cancelled';
  backgroundApp(device, LOCK_TIMEOUT_MS);
  await screen.findByRole('button', { name: 'Unlock with Face ID' });
}

export async function unlockApp(device) {
  device.biometrics.result = 'success';
  await pressButton('Unlock with Face ID');
  await waitFor(() => expect(screen.queryAllByText(LOCK_TITLE).length).toBe(0));
}

export async function submitCredentials(email, password = TEST_PASSWORD) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Waits until the latest mail has a match for `pattern`, and returns the match. */
export function findInLatestMail(api, pattern) {
  return waitFor(async () => pattern.exec((await api.getMails()).at(-1).text)[0]);
}

export async function submitInviteForm() {
  await enterText('Your name', 'Nina Faure');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Create account');
}
