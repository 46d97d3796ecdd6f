import { act, screen, waitFor } from '@testing-library/react-native';

import {
  findInLatestMail,
  LOCK_TIMEOUT_MS,
  setAppState,
  submitInviteForm,
  unlockApp,
} from '@/test/auth-interactions';
import { pressButton } from '@/test/interactions';
import { createDevice, launchApp, renderApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

/** Waits until Today is mounted under the lock or an invite, and its effects have run. */
async function waitForCoveredToday() {
  await screen.findByText('To-dos', { includeHiddenElements: true });
  await act(async () => {});
}

test('the permission is requested only after the unlock', async () => {
  const device = await createDevice(api, await api.createAgent());
  device.notifications.setPermissionStatus('undetermined');
  device.biometrics.result = 'cancelled';
  renderApp(device);
  await waitForCoveredToday();
  expect(device.notifications.promptCount).toBe(0);

  await unlockApp(device);

  await waitFor(() => expect(device.notifications.promptCount).toBe(1));
});

test('an invited agent is asked for the permission only after the biometric setup', async () => {
  const admin = await api.createAdmin();
  await admin.post('/invites', { email: 'nina@atlas.example' });
  const device = await createDevice(api);
  device.notifications.setPermissionStatus('undetermined');
  device.linking.initialUrl = await findInLatestMail(api, /http\S+/);
  renderApp(device);
  await submitInviteForm();
  await waitForCoveredToday();
  expect(device.notifications.promptCount).toBe(0);

  await pressButton('Use Face ID');

  await waitFor(() => expect(device.notifications.promptCount).toBe(1));
});

test('a tap that returns to a locked app opens its client only after the unlock', async () => {
  const agent = await api.createAgent();
  await agent.createPermit();
  const device = await launchApp(api, agent);
  await waitFor(() => expect(device.notifications.getPendingNotifications()).toHaveLength(1));
  device.biometrics.result = 'cancelled';
  setAppState(device, 'background');
  device.clock.advanceTime(LOCK_TIMEOUT_MS);

  device.notifications.tapNotification(device.notifications.getPendingNotifications()[0]);
  setAppState(device, 'active');
  await screen.findByRole('button', { name: 'Unlock with Face ID' });
  expect(screen.queryAllByText('Eligibility', { includeHiddenElements: true }).length).toBe(0);
  await unlockApp(device);

  expect(await screen.findByRole('tab', { name: 'Eligibility' })).toBeSelected();
});
