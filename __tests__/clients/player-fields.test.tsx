import { screen } from '@testing-library/react-native';

import { enterText, openClient, pressButton, pressControl, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let agent;
beforeEach(async () => {
  agent = await api.createAgent();
});

async function saveAsCoach() {
  await pressControl('radio', 'Coach');
  await pressButton('Save');
  await screen.findByText('Client saved');
}

test('a new coach is saved without what was typed in the player fields', async () => {
  await launchApp(api, agent);
  await pressTab('Clients');
  await pressButton('New client');
  await enterText('Last name', 'Pons');
  await pressControl('radio', 'Yes');
  await enterText('Height (cm)', '18');

  await saveAsCoach();

  expect(await agent.getItems('/clients')).toMatchObject([
    { type: 'coach', jiffStatus: 'unknown', heightCm: null },
  ]);
});

test('a player who becomes a coach keeps his stored height', async () => {
  await agent.createClient({ heightCm: 183 });
  await launchApp(api, agent);
  await openClient('Léo Barrère');
  await pressButton('Edit client');
  await enterText('Height (cm)', '18');

  await saveAsCoach();

  expect(await agent.getItems('/clients')).toMatchObject([{ type: 'coach', heightCm: 183 }]);
});
