import { waitFor } from '@testing-library/react-native';

import { pickDate, pressButton, pressTab } from '@/test/interactions';
import { launchApp } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

async function launchWithOption() {
  const admin = await api.createAdmin();
  await admin.createContract({
    reminderLeadDays: 30,
    options: [
      { kind: 'extension', party: 'club', decisionDeadline: '2025-05-01', extendsTo: '2026-06-30' },
    ],
  });
  return launchApp(api, admin);
}

/** `expectedNotifications` holds pairs of local trigger time and body. */
function waitForNotifications(device, expectedNotifications) {
  return waitFor(() =>
    expect(device.notifications.getPendingNotifications()).toMatchObject(
      expectedNotifications.map(([time, body]) => ({
        triggerTime: Date.parse(time),
        title: 'Léo Barrère',
        body,
      })),
    ),
  );
}

test('an option due on 1 May with 30 lead days is notified on 1 April at the chosen time', async () => {
  const device = await launchWithOption();

  await pressButton('Settings');
  await pickDate('Reminder time', '08:30');

  await waitForNotifications(device, [
    ['2025-04-01T08:30', 'Extension option due by 1 May 2025'],
    ['2025-05-31T08:30', 'Contract end on 30 Jun 2025'],
  ]);
});

test('exercising the option removes its reminder and moves that of the contract end', async () => {
  const device = await launchWithOption();
  await waitForNotifications(device, [
    ['2025-04-01T09:00', 'Extension option due by 1 May 2025'],
    ['2025-05-31T09:00', 'Contract end on 30 Jun 2025'],
  ]);

  await pressTab('Contracts');
  await pressButton('Extension option');
  await pressButton('Exercised');

  await waitForNotifications(device, [['2026-05-31T09:00', 'Contract end on 30 Jun 2026']]);
});
