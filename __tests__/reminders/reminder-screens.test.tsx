import { addDays } from '@openside/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { pickDate, pressButton, pressTab, waitForTextRemoval } from '@/test/interactions';
import { getPendingTimes } from '@/test/reminder-device';
import { createDevice, launchApp, relaunchApp, renderApp, waitForToday } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();

/** Creates a permit whose reminder is due on 1 April 2025. */
function createPermit(agent, overrides = {}) {
  return agent.createPermit({ expiryDate: '2025-05-01', reminderLeadDays: 30, ...overrides });
}

function waitForPendingTimes(device, expectedTimes) {
  return waitFor(() => expect(getPendingTimes(device)).toEqual(expectedTimes));
}

async function launchWithReminder() {
  const agent = await api.createAdmin();
  const permit = await createPermit(agent);
  const device = await launchApp(api, agent);
  await waitForPendingTimes(device, ['2025-04-01T09:00']);
  const [notification] = device.notifications.getPendingNotifications();
  return { agent, permit, device, notification };
}

async function createDeviceWithPermit() {
  const agent = await api.createAdmin();
  await createPermit(agent, { expiryDate: '2025-03-20' });
  return createDevice(api, agent);
}

describe('reconciliation', () => {
  test('a colleague’s edit reschedules the owner’s reminder', async () => {
    const { permit, device } = await launchWithReminder();
    const colleague = await api.createAgent({ name: 'Marc Olivier' });

    await colleague.put(`/permits/${permit.id}`, { ...permit, expiryDate: '2025-05-15' });

    await waitForPendingTimes(device, ['2025-04-15T09:00']);
  });

  test('archiving a client cancels his reminders', async () => {
    const { agent, permit, device } = await launchWithReminder();

    await agent.delete(`/clients/${permit.clientId}`);

    await waitForPendingTimes(device, []);
  });

  test('a cold start offline schedules from the cached records', async () => {
    const { device } = await launchWithReminder();
    device.network.setOnline(false);
    await device.notifications.clearNotifications();

    relaunchApp(device);

    await waitForPendingTimes(device, ['2025-04-01T09:00']);
  });

  test('signing out cancels the reminders', async () => {
    const { device } = await launchWithReminder();

    await pressButton('Settings');
    await pressButton('Sign out');

    await waitForPendingTimes(device, []);
  });

  test('a rejected reminder shows a banner that tries again', async () => {
    const device = await createDeviceWithPermit();
    device.notifications.shouldRejectSchedule = () => true;
    renderApp(device);
    await screen.findByText('Some reminders are not scheduled');

    device.notifications.shouldRejectSchedule = () => false;
    await pressButton('Try again');

    await waitForPendingTimes(device, ['2025-03-02T09:00']);
    await waitForTextRemoval('Some reminders are not scheduled');
  });
});

describe('permission', () => {
  test('accepting the prompt schedules the reminders', async () => {
    const device = await createDeviceWithPermit();
    device.notifications.setPermissionStatus('undetermined');

    renderApp(device);

    await waitForPendingTimes(device, ['2025-03-02T09:00']);
    expect(device.notifications.promptCount).toBe(1);
  });

  test('when it is denied, Today links to the system settings and still lists deadlines', async () => {
    const device = await createDeviceWithPermit();
    device.notifications.setPermissionStatus('denied');
    renderApp(device);

    await pressButton('Open system settings');

    expect(device.linking.settingsOpenCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Léo Barrère' })).toBeOnTheScreen();
  });

  test('a grant in the system settings removes the banner and schedules the reminders', async () => {
    const device = await createDeviceWithPermit();
    device.notifications.setPermissionStatus('denied');
    renderApp(device);
    await screen.findByText('Notifications are off');

    device.appState.setState('background');
    device.notifications.setPermissionStatus('granted');
    device.appState.setState('active');

    await waitForPendingTimes(device, ['2025-03-02T09:00']);
    await waitForToday();
    await waitForTextRemoval('Notifications are off');
  });
});

describe('taps', () => {
  test('a single reminder opens its client on the tab of its source', async () => {
    const { device, notification } = await launchWithReminder();

    device.notifications.tapNotification(notification);

    expect(await screen.findByRole('tab', { name: 'Eligibility' })).toBeSelected();
  });

  test('a sheet left open does not cover the opened client', async () => {
    const { device, notification } = await launchWithReminder();
    await pressButton('Add to-do');
    await pressButton('Client');
    await screen.findByRole('button', { name: 'Close' });

    device.notifications.tapNotification(notification);

    await screen.findByRole('tab', { name: 'Eligibility' });
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });

  test('a tap that launches the app opens its client', async () => {
    const { device, notification } = await launchWithReminder();
    screen.unmount();

    device.notifications.tapNotification(notification);
    renderApp(device);

    expect(await screen.findByRole('tab', { name: 'Eligibility' })).toBeSelected();
  });

  test('a group opens its segment of Contracts on each tap', async () => {
    const agent = await api.createAdmin();
    await Promise.all([createPermit(agent), createPermit(agent)]);
    const device = await launchApp(api, agent);
    await waitForPendingTimes(device, ['2025-04-01T09:00']);
    const [notification] = device.notifications.getPendingNotifications();
    await pressButton('Settings');
    device.notifications.tapNotification(notification);
    await pressTab('All, 0');
    await screen.findByText('No active contracts');

    device.notifications.tapNotification(notification);

    expect(
      await screen.findByRole('tab', { name: 'Permits, 2', selected: true }),
    ).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the reminder time survives a relaunch', async () => {
    const { device } = await launchWithReminder();
    await pressButton('Settings');
    await pickDate('Reminder time', '07:15');
    await waitForPendingTimes(device, ['2025-04-01T07:15']);

    relaunchApp(device);
    await pressButton('Settings');

    expect(await screen.findByText('Next: 1 Apr 2025, 07:15')).toBeOnTheScreen();
  });

  test('a colleague’s client has reminders only with "All clients"', async () => {
    await createPermit(await api.createAgent({ name: 'Marc Olivier' }), {
      expiryDate: '2025-05-15',
    });
    const { device } = await launchWithReminder();

    await pressButton('Settings');
    await pressButton('Remind me about');
    await pressButton('All clients');

    await waitForPendingTimes(device, ['2025-04-01T09:00', '2025-04-15T09:00']);
  });

  test.each([
    ['granted', 'Allowed'],
    ['denied', 'Off'],
  ])('a %s permission reads "%s"', async (status, expectedLabel) => {
    const device = await createDeviceWithPermit();
    device.notifications.setPermissionStatus(status);
    renderApp(device);

    await pressButton('Settings');

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('the scheduled reminders are listed with their deadlines', async () => {
    await launchWithReminder();

    await pressButton('Settings');
    await pressButton('Scheduled reminders');

    expect(await screen.findByRole('heading', { name: '1 Apr 2025, 09:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Léo Barrère' })).toHaveTextContent(/1 May 2025/);
  });

  test('a full schedule states the date until which the agent is covered', async () => {
    const agent = await api.createAdmin();
    for (let index = 0; index < 61; index += 1) {
      await agent.createClient({ mandateEndDate: addDays('2025-05-31', index) });
    }
    await launchApp(api, agent);

    await pressButton('Settings');
    await pressButton('Scheduled reminders');

    expect(await screen.findByText('Covered until 30 May 2025')).toBeOnTheScreen();
  });
});
