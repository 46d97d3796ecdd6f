import { act, screen } from '@testing-library/react-native';

import {
  findInLatestMail,
  lockApp,
  SIGN_IN_TITLE,
  submitCredentials,
  submitInviteForm,
  unlockApp,
} from '@/test/auth-interactions';
import { enterText, pressButton } from '@/test/interactions';
import { createDevice, launchApp, renderApp, waitForToday } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
const email = 'claire@atlas.example';
const INVITE_TITLE = 'Join Atlas Sports';
const INVITE_VALIDITY_MS = 7 * 24 * 3_600_000;
let admin;
beforeEach(async () => {
  admin = await api.createAdmin({ email });
});

async function launchSignedOutApp() {
  const device = await createDevice(api);
  renderApp(device);
  await screen.findByText(SIGN_IN_TITLE);
  return device;
}

async function createInviteUrl() {
  await admin.post('/invites', { email: 'nina@atlas.example' });
  return findInLatestMail(api, /http\S+/);
}

function openLink(device, url) {
  act(() => device.linking.receiveUrl(url));
}

async function requestResetCode() {
  await enterText('E-mail', email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  return findInLatestMail(api, /^[A-Z0-9]{10}$/m);
}

async function submitResetCode(code) {
  await enterText('Code', code);
  await enterText('New password', 'another long password');
  await pressButton('Set password and sign in');
}

describe('sign-in', () => {
  test('correct credentials open Today without a biometric prompt', async () => {
    const device = await launchSignedOutApp();

    await submitCredentials(email);

    expect(await waitForToday()).toBeVisible();
    expect(device.biometrics.promptCount).toBe(0);
  });

  test('a wrong password is refused and can be corrected', async () => {
    await launchSignedOutApp();

    await submitCredentials(email, 'wrong password');
    expect(await screen.findByText('The e-mail or password is not correct.')).toBeVisible();

    await submitCredentials(email);
    expect(await waitForToday()).toBeVisible();
  });

  test('the mailed code sets a new password and signs in', async () => {
    await launchSignedOutApp();

    await submitResetCode(await requestResetCode());

    expect(await waitForToday()).toBeVisible();
  });

  test('a wrong reset code is refused and keeps the typed password', async () => {
    await launchSignedOutApp();
    await requestResetCode();

    await submitResetCode('WRONG');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This code is not correct or has expired.',
    );
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('another long password');
  });
});

describe('invite links', () => {
  test('a pasted link opens the invite', async () => {
    await launchSignedOutApp();

    await pressButton('I have an invitation');
    await enterText('Invitation link', ` ${await createInviteUrl()}\n`);
    await pressButton('Open invitation');

    expect(await screen.findByText(INVITE_TITLE)).toBeVisible();
  });

  test('pasted text without an invite link is refused', async () => {
    await launchSignedOutApp();

    await pressButton('I have an invitation');
    await enterText('Invitation link', 'https://atlas.example');
    await pressButton('Open invitation');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Paste the whole link/);
  });

  test('an expired invite is no longer valid', async () => {
    const device = await launchSignedOutApp();
    const inviteUrl = await createInviteUrl();
    await api.advanceTime(INVITE_VALIDITY_MS);

    openLink(device, inviteUrl);

    expect(await screen.findByText('Invitation no longer valid')).toBeVisible();
  });

  test('an invite that expires while its form is open is no longer valid', async () => {
    openLink(await launchSignedOutApp(), await createInviteUrl());
    await screen.findByText(INVITE_TITLE);
    await api.advanceTime(INVITE_VALIDITY_MS);

    await submitInviteForm();

    expect(await screen.findByText('Invitation no longer valid')).toBeVisible();
  });

  test('an invite that was opened offline can be tried again', async () => {
    const device = await launchSignedOutApp();
    device.network.setOnline(false);
    openLink(device, await createInviteUrl());
    await screen.findByText('The invitation could not be opened');

    device.network.setOnline(true);
    await pressButton('Try again');

    expect(await screen.findByText(INVITE_TITLE)).toBeVisible();
  });

  test('with no biometric enrolled, acceptance explains the password lock', async () => {
    const device = await launchSignedOutApp();
    device.biometrics.hasEnrolment = false;
    openLink(device, await createInviteUrl());

    await submitInviteForm();

    expect(await screen.findByText('You will unlock with your password')).toBeVisible();
  });

  test('accepting on a signed-in device warns, then replaces the agent', async () => {
    openLink(await launchApp(api, admin), await createInviteUrl());
    await screen.findByText('This signs Claire Vidal out of this device');

    await submitInviteForm();
    await pressButton('Use Face ID');
    await pressButton('Settings');

    expect(await screen.findByText('nina@atlas.example')).toBeVisible();
  });

  test('declining on a signed-in device returns to the app', async () => {
    openLink(await launchApp(api, admin), await createInviteUrl());
    await screen.findByText(INVITE_TITLE);

    await pressButton('Not now');

    expect(await waitForToday()).toBeVisible();
  });

  test('a link waits for the unlock', async () => {
    const device = await launchApp(api, admin);
    await lockApp(device);

    openLink(device, await createInviteUrl());
    expect(screen.queryByText(/invitation/)).not.toBeOnTheScreen();

    await unlockApp(device);
    expect(await screen.findByText(INVITE_TITLE)).toBeVisible();
  });
});
