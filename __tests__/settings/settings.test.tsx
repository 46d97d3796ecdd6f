import { screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/apps/api/test/constants';
import { THEME_COLORS } from '@/constants/theme';
import { lockApp, SIGN_IN_TITLE, submitCredentials } from '@/test/auth-interactions';
import { enterText, pressButton, pressTab } from '@/test/interactions';
import { launchApp, relaunchApp, waitForToday } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
const newPassword = 'another long password';
let agent;
let device;
beforeEach(async () => {
  agent = await api.createAgent();
  device = await launchApp(api, agent);
});

async function submitPasswordChange(currentPassword) {
  await pressButton('Settings');
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', newPassword);
  await pressButton('Save');
}

async function queueTodoOffline() {
  device.network.setOnline(false);
  await pressButton('Add to-do');
  await enterText('To-do', 'Call the club');
  await pressButton('Save');
  await screen.findByText(/1 edit pending/);
}

test('an agent who is not an admin sees the version but no Team Admin', async () => {
  await pressButton('Settings');

  expect(await screen.findByText('Openside 1.0.0')).toBeVisible();
  expect(screen.queryByText('Team Admin')).not.toBeOnTheScreen();
});

test('a changed name shows on the profile card', async () => {
  await pressButton('Settings');
  await pressButton('Change name');
  await enterText('Your name', 'Paul Marin');
  await pressButton('Save');

  expect(await screen.findByText('Paul Marin')).toBeVisible();
});

test('a changed password is accepted by the server', async () => {
  await submitPasswordChange(TEST_PASSWORD);
  await screen.findByText('Password changed');

  expect((await agent.post('/auth/verify-password', { password: newPassword })).status).toBe(204);
});

test('a wrong current password is refused and keeps the new one', async () => {
  await submitPasswordChange('wrong password');

  await screen.findAllByText('The password is not correct.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(newPassword);
});

test('the chosen appearance survives a restart', async () => {
  await pressButton('Settings');
  await pressTab('Light');

  relaunchApp(device);

  expect(await waitForToday()).toHaveStyle({ color: THEME_COLORS.light.textPrimary });
});

test('signing out ends the session on the server', async () => {
  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText(SIGN_IN_TITLE)).toBeVisible();
  await waitFor(async () => expect((await agent.get('/agents')).status).toBe(401));
});

test('signing out with a pending edit asks first, and sends it after the next sign-in', async () => {
  await queueTodoOffline();

  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
  await screen.findByText(SIGN_IN_TITLE);
  device.network.setOnline(true);
  await submitCredentials(agent.agent.email);

  expect(await screen.findByText('Call the club')).toBeVisible();
  await waitFor(() => expect(device.network.forwardedRequests).toContain('POST /todos'));
});

test('signing out from the lock screen with a pending edit asks first', async () => {
  await queueTodoOffline();
  await lockApp(device);

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out with 1 edit not synced?')).toBeVisible();
});
