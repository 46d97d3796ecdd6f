import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { TEST_PASSWORD } from '@/apps/api/test/constants';
import { SECURE_STORAGE_KEYS } from '@/constants/storage-keys';
import {
  backgroundApp,
  LOCK_TIMEOUT_MS,
  LOCK_TITLE,
  lockApp,
  setAppState,
  SIGN_IN_TITLE,
  submitCredentials,
  unlockApp,
} from '@/test/auth-interactions';
import { enterText, pressButton, pressTab } from '@/test/interactions';
import { createDevice, launchApp, relaunchApp, renderApp, waitForToday } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

async function launchLockedApp(biometrics) {
  const device = await createDevice(api, await api.createAgent());
  Object.assign(device.biometrics, biometrics);
  renderApp(device);
  await screen.findAllByRole('button', { name: /^Unlock/ });
  return device;
}

/** Signs in with the password, then relaunches offline with no biometric enrolled. */
async function launchLockedAppOffline() {
  const { agent } = await api.createAgent();
  const device = await createDevice(api);
  device.biometrics.hasEnrolment = false;
  renderApp(device);
  await submitCredentials(agent.email);
  await waitForToday();
  await waitFor(() =>
    expect(device.secureStorage.values.has(SECURE_STORAGE_KEYS.passwordVerifier)).toBe(true),
  );
  device.network.setOnline(false);
  relaunchApp(device);
  return device;
}

async function submitPassword(password) {
  await enterText('Password', password);
  await screen.findByRole('button', { name: 'Unlock', busy: false });
  await pressButton('Unlock');
}

async function launchAppWithTypedName() {
  const device = await launchApp(api, await api.createAgent());
  await pressButton('Settings');
  await pressButton('Change name');
  await enterText('Your name', 'Paul Marin');
  return device;
}

function waitForRemainingTries(count) {
  return screen.findByText(new RegExp(`^${count} tr(y|ies) left`));
}

describe('locking', () => {
  test('a restored session is locked before the enrolment is known', async () => {
    const device = await launchApp(api, await api.createAgent());
    device.biometrics.isEnrolled = () => new Promise(() => {});

    relaunchApp(device);

    expect(await screen.findByText('To-dos', { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('4:59 in the background does not lock, and 5:00 does', async () => {
    const device = await launchApp(api, await api.createAgent());

    backgroundApp(device, LOCK_TIMEOUT_MS - 1000);
    expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();

    backgroundApp(device, LOCK_TIMEOUT_MS);
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('a clock set back locks', async () => {
    const device = await launchApp(api, await api.createAgent());

    setAppState(device, 'background');
    device.clock.setTime(device.clock.getTime() - 60_000);
    setAppState(device, 'active');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('the privacy cover is up while the app is not active', async () => {
    const device = await launchApp(api, await api.createAgent());

    setAppState(device, 'inactive');
    expect(screen.getByText('Openside')).toBeVisible();

    setAppState(device, 'active');
    expect(screen.queryByText('Openside')).not.toBeOnTheScreen();
  });

  test('the inactive state of the prompt opens no second prompt', async () => {
    const device = await createDevice(api, await api.createAgent());
    device.biometrics.authenticateUser = jest.fn(async () => {
      device.appState.setState('inactive');
      return 'failure';
    });
    renderApp(device);
    await waitForRemainingTries(4);

    setAppState(device, 'active');

    expect(device.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });
});

describe('content under the lock', () => {
  test('unlocking returns to the same screen with the typed text', async () => {
    const device = await launchAppWithTypedName();

    await lockApp(device);
    await unlockApp(device);

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Paul Marin');
  });

  test('locking dismisses the keyboard', async () => {
    const device = await launchAppWithTypedName();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await lockApp(device);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a dialog is removed while locked and returns after the unlock', async () => {
    const device = await launchAppWithTypedName();
    await pressButton('Back');
    await screen.findByText('Discard changes?');

    await lockApp(device);
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();

    await unlockApp(device);
    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('a notification tap waits for the unlock', async () => {
    const agent = await api.createAgent();
    await agent.createPermit();
    const device = await launchApp(api, agent);
    const { notifications } = device;
    await waitFor(() => expect(notifications.getPendingNotifications()).toHaveLength(1));
    await lockApp(device);

    act(() => notifications.tapNotification(notifications.getPendingNotifications()[0]));
    expect(screen.queryAllByText('Eligibility', { includeHiddenElements: true }).length).toBe(0);

    await unlockApp(device);
    expect(await screen.findByRole('tab', { name: 'Eligibility' })).toBeSelected();
  });

  test('a sheet is hidden while locked', async () => {
    const device = await launchApp(api, await api.createAgent());
    await pressTab('Clients');
    await pressButton('New client');
    await pressButton('Current club');
    await screen.findByText('Choose a club');

    await lockApp(device);

    expect(screen.queryByText('Choose a club')).not.toBeOnTheScreen();
  });

  test('a toast that arrives while locked is shown and announced only after the unlock', async () => {
    const device = await launchAppWithTypedName();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const nameInput = screen.getByLabelText('Your name');

    await pressButton('Save');
    await lockApp(device);
    await waitFor(() => expect(nameInput).not.toBeOnTheScreen());
    expect(announce).not.toHaveBeenCalled();
    expect(screen.queryByText('Name saved')).not.toBeOnTheScreen();

    await unlockApp(device);
    expect(screen.getByText('Name saved')).toBeVisible();
  });
});

describe('failed tries', () => {
  test('a cancelled prompt is not a failed try', async () => {
    const device = await launchLockedApp({ result: 'cancelled' });

    device.biometrics.result = 'failure';
    await pressButton('Unlock with Face ID');

    expect(await waitForRemainingTries(4)).toBeVisible();
    expect(device.biometrics.promptCount).toBe(2);
  });

  test('the count survives a restart', async () => {
    const device = await launchLockedApp({ result: 'failure' });
    await waitForRemainingTries(4);

    relaunchApp(device);

    expect(await waitForRemainingTries(3)).toBeVisible();
  });

  test('an unlock clears the stored count', async () => {
    const device = await launchLockedApp({ result: 'failure' });
    await waitForRemainingTries(4);
    await unlockApp(device);

    device.biometrics.result = 'failure';
    relaunchApp(device);

    expect(await waitForRemainingTries(4)).toBeVisible();
  });

  test('five failed tries of either method sign out and erase secure storage', async () => {
    const device = await launchLockedApp({ result: 'lockout' });

    for (const remainingCount of [4, 3, 2, 1]) {
      await waitForRemainingTries(remainingCount);
      await submitPassword('wrong password');
    }

    expect(await screen.findByText(/^Unlocking failed 5 times/)).toBeVisible();
    expect(device.secureStorage.values.size).toBe(0);
  });

  test('a network error is not a failed try', async () => {
    const device = await launchLockedApp({ hasEnrolment: false });
    device.network.setOnline(false);

    await submitPassword('wrong password');

    expect(await screen.findByText(/^Cannot reach the server/)).toBeVisible();
    expect(screen.queryByText(/tries left/)).not.toBeOnTheScreen();
  });
});

describe('unlocking with the password', () => {
  test('with no biometric enrolled, the password unlocks without a prompt', async () => {
    const device = await launchLockedApp({ hasEnrolment: false });

    await submitPassword(TEST_PASSWORD);

    expect(await waitForToday()).toBeVisible();
    expect(device.biometrics.promptCount).toBe(0);
  });

  test('the password is available beside an enrolled biometric', async () => {
    await launchLockedApp({ result: 'cancelled' });

    await pressButton('Use password');
    await submitPassword(TEST_PASSWORD);

    expect(await waitForToday()).toBeVisible();
  });

  test('offline, the password unlocks against a stored hash', async () => {
    const device = await launchLockedAppOffline();

    await submitPassword(TEST_PASSWORD);

    expect(await waitForToday()).toBeVisible();
    expect([...device.secureStorage.values.values()].join()).not.toContain(TEST_PASSWORD);
  });

  test('offline, a wrong password is a failed try', async () => {
    await launchLockedAppOffline();

    await submitPassword('wrong password');

    expect(await waitForRemainingTries(4)).toBeVisible();
  });

  test('an agent who cannot unlock can sign out', async () => {
    await launchLockedApp({ hasEnrolment: false });

    await pressButton('Sign out');

    expect(await screen.findByText(SIGN_IN_TITLE)).toBeVisible();
  });
});
