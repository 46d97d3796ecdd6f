import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, waitForTextRemoval } from '@/test/interactions';
import { launchApp, relaunchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let agent, device, todo;

// Each test starts offline, with a pending edit of a stored to-do.
beforeEach(async () => {
  agent = await api.createAgent();
  todo = await agent.createTodo({ dueDate: '2025-03-01' });
  device = await launchApp(api, agent);
  device.network.setOnline(false);
  await pressButton('Call the club');
  await enterText('To-do', 'Call the president');
  await pressButton('Save');
  await screen.findByText('Pending');
});

function waitForStoredText(text) {
  return waitFor(async () => expect(await agent.getItems('/todos')).toMatchObject([{ text }]));
}

describe('a queued edit of a record changed elsewhere', () => {
  beforeEach(async () => {
    await agent.put(`/todos/${todo.id}`, {
      ...todo,
      text: 'Call the coach',
      dueDate: '2025-02-28',
    });
    device.network.setOnline(true);
    await screen.findByText('Review 1 edit');
  });

  test('shows the conflict message and the other version', async () => {
    expect(await screen.findByText('Updated by someone else – reloaded')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Call the coach' })).toBeOnTheScreen();
  });

  test('keeps both versions under "Not synced" after a restart', async () => {
    relaunchApp(device);
    await pressButton('Not synced');

    expect(await screen.findByText('Call the president')).toBeOnTheScreen();
    expect(screen.getByText('Due 1 Mar 2025')).toBeOnTheScreen();
    expect(screen.getByText('Call the coach')).toBeOnTheScreen();
    expect(screen.getByText('Due 28 Feb 2025')).toBeOnTheScreen();
  });

  test('replaces the other version on Retry', async () => {
    await pressButton('Not synced');
    await pressButton('Retry');

    await waitForStoredText('Call the president');
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });

  test('can be edited before it is sent again', async () => {
    await pressButton('Not synced');
    await pressButton('Edit');
    await screen.findByDisplayValue('Call the president');
    await enterText('To-do', 'Call both');
    await pressButton('Save');

    await waitForStoredText('Call both');
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('is discarded after a confirmation', async () => {
    await pressButton('Not synced');
    await pressButton('Discard');
    await pressButton('Discard edit');

    await waitForTextRemoval('Review 1 edit');
    expect(await agent.getItems('/todos')).toMatchObject([{ text: 'Call the coach' }]);
  });
});

test('a queued edit of a record deleted elsewhere is saved as a new one on Retry', async () => {
  await agent.delete(`/todos/${todo.id}`);
  device.network.setOnline(true);
  await screen.findByText(/^Deleted by someone else/);

  await pressButton('Not synced');
  await pressButton('Retry');

  await waitForStoredText('Call the president');
});
