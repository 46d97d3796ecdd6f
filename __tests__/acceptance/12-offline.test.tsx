import { screen } from '@testing-library/react-native';

import { enterText, openClient, pressButton, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('a note on a cached client queues offline, and is in the feed after reconnecting', async () => {
  const agent = await api.createAgent();
  await agent.createClient();
  const { network } = await launchApp(api, agent);
  network.setOnline(false);
  await screen.findByText('Offline');

  await openClient('Léo Barrère', 'Notes');
  await enterText('New note', 'Wants to stay in the south');
  await pressButton('Post note');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await agent.getItems('/feed')).toEqual([]);

  await pressButton('Back');
  await pressTab('Today');
  network.setOnline(true);

  expect(await screen.findByText('Wants to stay in the south')).toBeOnTheScreen();
  expect(await agent.getItems('/feed')).toMatchObject([{ kind: 'note' }]);
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});
