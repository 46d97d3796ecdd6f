import { screen } from '@testing-library/react-native';

import {
  enterText,
  openClient,
  pickDate,
  pickItem,
  pressButton,
  pressTab,
} from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('a permit that expired yesterday shows Expired and is listed under permits', async () => {
  const agent = await api.createAgent();
  await agent.createClient();
  await launchApp(api, agent);
  await openClient('Léo Barrère', 'Eligibility');

  await pressButton('Add permit');
  await pickItem('Country', 'France');
  await enterText('Number', 'WP-1042');
  await pickDate('Issue date', '2024-03-01');
  await pickDate('Expiry date', '2025-02-28');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Work permit · France' })).toHaveTextContent(
    /Expired/,
  );
  await pressButton('Back');
  await pressTab('Contracts');
  await pressTab('Permits, 1');
  expect(await screen.findByRole('button', { name: 'Léo Barrère' })).toHaveTextContent(/Expired/);
});
