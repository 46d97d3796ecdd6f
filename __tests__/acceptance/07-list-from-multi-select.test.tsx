import { screen } from '@testing-library/react-native';

import { enterText, pickItem, pressButton, pressControl, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('three players selected across a search become a draft list for a club', async () => {
  const agent = await api.createAdmin();
  await agent.createClub({ name: 'US Belcastel' });
  for (const lastName of ['Abadie', 'Bru', 'Cros', 'Dax']) await agent.createClient({ lastName });
  await launchApp(api, agent);

  await pressTab('Clients');
  await pressButton('Select');
  await pressControl('checkbox', 'Léo Bru');
  await pressControl('checkbox', 'Léo Abadie');
  await enterText('Search by name', 'dax');
  await screen.findByText('1 of 4 clients');
  await pressControl('checkbox', 'Léo Dax');
  await pressButton('Add to list');
  await pressButton('New list for a club');
  await pickItem('Club', 'US Belcastel');
  await pressButton('Create list');

  const handles = await screen.findAllByLabelText(/^Reorder /);
  expect(handles.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Reorder Léo Bru',
    'Reorder Léo Abadie',
    'Reorder Léo Dax',
  ]);
  expect(screen.getByText('Players for US Belcastel')).toBeOnTheScreen();
  expect(screen.getByLabelText('Status: Draft')).toBeOnTheScreen();
});
