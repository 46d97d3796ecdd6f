import { screen } from '@testing-library/react-native';

import { backgroundApp, LOCK_TITLE, unlockApp } from '@/test/auth-interactions';
import { pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('after 6 minutes in the background, the lock hides the content until biometric success', async () => {
  const agent = await api.createAgent();
  await agent.createClient();
  const device = await launchApp(api, agent);
  await pressTab('Clients');
  const clientName = await screen.findByText('Léo Barrère');

  device.biometrics.result = 'failure';
  backgroundApp(device, 6 * 60_000);
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(clientName).not.toBeVisible();

  await screen.findByText(/^4 tries left/);
  expect(clientName).not.toBeVisible();

  await unlockApp(device);
  expect(clientName).toBeVisible();
});
