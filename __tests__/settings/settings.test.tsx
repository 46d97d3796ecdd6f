import { screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/apps/api/test/constants';
import { getAgentKey } from '@/constants/storage-keys';
import { THEME_COLORS } from '@/constants/theme';
import { lockApp, setAppState, SIGN_IN_TITLE, submitCredentials } from '@/test/auth-interactions';
import { enterText, openClient, pressButton, pressTab } from '@/test/interactions';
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

test('a name changed elsewhere while the editor is open is a conflict', async () => {
  await pressButton('Settings');
  await pressButton('Change name');
  await enterText('Your name', 'Paul Marin');
  await agent.put(`/agents/${agent.agent.id}`, {
    name: 'Paul Roux',
    updatedAt: agent.agent.updatedAt,
  });
  await screen.findByText('Paul Roux', { includeHiddenElements: true });

  await pressButton('Save');

  expect(await screen.findByText('Updated by someone else – reloaded')).toBeVisible();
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

describe('a note draft', () => {
  const draft = 'Half a sentence';

  async function openComposer() {
    await openClient('Léo Barrère', 'Notes');
    return screen.findByLabelText('New note');
  }

  async function forceSignOut() {
    await agent.post('/auth/logout');
    setAppState(device, 'active');
    await screen.findByText(SIGN_IN_TITLE);
  }

  function getStoredDrafts() {
    return device.keyValueStorage.values.get(getAgentKey('note-drafts', agent.agent.id));
  }

  beforeEach(async () => {
    await agent.createClient();
    await openComposer();
    await enterText('New note', draft);
  });

  test('is stored after a pause in typing', async () => {
    await waitFor(() => expect(getStoredDrafts()).toContain(draft));
  });

  test('is stored at once in the background', () => {
    setAppState(device, 'background');

    expect(getStoredDrafts()).toContain(draft);
  });

  test('survives a restart', async () => {
    relaunchApp(device);

    expect(await openComposer()).toHaveDisplayValue(draft);
  });

  test('survives a forced sign-out', async () => {
    await forceSignOut();

    await submitCredentials(agent.agent.email);

    expect(await openComposer()).toHaveDisplayValue(draft);
  });

  test('is not shown to another agent on the device', async () => {
    const colleague = await api.createAgent();
    await forceSignOut();

    await submitCredentials(colleague.agent.email);

    expect(await openComposer()).toHaveDisplayValue('');
  });
});
