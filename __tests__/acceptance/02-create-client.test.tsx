import { screen } from '@testing-library/react-native';

import { enterText, pickItems, pressButton, pressControl, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('a new CB with JIFF is the only result of the CB and JIFF filters', async () => {
  const agent = await api.createAgent();
  await launchApp(api, agent);
  await pressTab('Clients');
  await screen.findByText('No clients yet – add your first');

  await pressButton('New client');
  await enterText('First name', 'Issa');
  await enterText('Last name', 'Keita');
  await pickItems('Positions', ['Centre-back']);
  await pressControl('radio', 'Yes');
  await pressButton('Save');
  await screen.findByText('Client saved');
  await pressButton('Back');
  await agent.createClient({ lastName: 'Without JIFF', positions: ['CB'], jiffStatus: 'no' });
  await agent.createClient({ lastName: 'Other position', positions: ['ST'], jiffStatus: 'yes' });
  await screen.findByText('3 clients');

  await pressButton('Filters');
  await pickItems('Choose positions', ['Centre-back']);
  await pressButton('JIFF yes');

  expect(await screen.findByText('1 of 3 clients')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Issa Keita' })).toBeOnTheScreen();
});
