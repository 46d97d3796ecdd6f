import { screen } from '@testing-library/react-native';

import { findInLatestMail, submitInviteForm } from '@/test/auth-interactions';
import { enterText, pressButton } from '@/test/interactions';
import { createDevice, launchApp, relaunchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

test('an invited agent sets a password, confirms biometrics and lands on an empty Today', async () => {
  await launchApp(api, await api.createAdmin());
  await pressButton('Settings');
  await pressButton('Team Admin');
  await pressButton('Invite');
  await enterText('E-mail', 'nina@atlas.example');
  await pressButton('Send invitation');
  await screen.findByText('Invitation sent to nina@atlas.example');

  const invitedDevice = await createDevice(api);
  invitedDevice.linking.initialUrl = await findInLatestMail(api, /http\S+/);
  relaunchApp(invitedDevice);
  expect(await screen.findByText('Join Atlas Sports')).toBeOnTheScreen();
  expect(screen.getByText('nina@atlas.example')).toBeOnTheScreen();
  await submitInviteForm();
  await pressButton('Use Face ID');

  expect(await screen.findByText('Nothing due today')).toBeVisible();
  expect(invitedDevice.biometrics.promptCount).toBe(1);
});
