import { randomUUID } from 'node:crypto';

import { getAgentKey } from '@/constants/storage-keys';
import { buildContract } from '@/packages/domain/test/builders';
import {
  AGENT_ID,
  client,
  createReminderDevice,
  getDeliveredTimes,
  getPendingTimes,
  permit,
  permitExpiringToday,
} from '@/test/reminder-device';

let device;

beforeEach(() => void (device = createReminderDevice()));

describe('permission', () => {
  test('a reminder whose time passed while denied fires after the grant', async () => {
    device.notifications.setPermissionStatus('denied');
    await device.launchWithRecords();

    device.notifications.setPermissionStatus('granted');
    await device.resumeApp('2025-04-05T10:00');

    expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
  });

  test('a reminder suppressed by a revocation in the background fires after the grant', async () => {
    await device.launchWithRecords();
    device.notifications.setPermissionStatus('denied');
    await device.launchApp({ time: '2025-04-05T10:00' });

    device.notifications.setPermissionStatus('granted');
    await device.resumeApp();

    expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
  });

  test('a dismissed prompt counts as denied and is not shown again in that launch', async () => {
    device.notifications.setPermissionStatus('undetermined');
    device.notifications.promptResult = 'undetermined';
    await device.launchWithRecords();

    await Promise.all([device.service.requestPermission(), device.service.requestPermission()]);

    expect(device.notifications.promptCount).toBe(1);
    expect(device.service.store.getState().permissionStatus).toBe('denied');
  });
});

describe('session', () => {
  test('sign-out cancels the pending notifications and dismisses the visible ones', async () => {
    await device.launchWithRecords({
      contracts: [buildContract({ clientId: client.id })],
      permits: [permitExpiringToday],
    });

    await device.signOut();

    expect(getPendingTimes(device)).toEqual([]);
    expect(device.notifications.getVisibleNotifications()).toEqual([]);
  });

  test('sign-out during a reconciliation leaves nothing scheduled', async () => {
    await device.launchWithRecords({});
    const { scheduleNotification } = device.notifications;
    device.notifications.scheduleNotification = (notification) => {
      void device.signOut();
      return scheduleNotification(notification);
    };

    await device.syncRecords({ permits: [permit] });

    expect(device.notifications.scheduleCount).toBe(1);
    expect(getPendingTimes(device)).toEqual([]);
  });

  test.each([
    ['sign-out', () => device.signOut()],
    ['a launch without a session', () => device.launchApp({ agentId: null })],
  ])('a reminder cancelled by %s fires after the next sign-in', async (_name, endSession) => {
    await device.launchWithRecords();
    await endSession();

    device.clock.setTime('2025-04-05T10:00');
    await device.signIn();

    expect(getDeliveredTimes(device)).toEqual([]);
    expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
  });

  test('signing in again does not repeat a delivered reminder', async () => {
    await device.launchWithRecords();
    device.clock.setTime('2025-04-01T10:00');

    await device.signOut();
    await device.signIn();

    expect(getPendingTimes(device)).toEqual([]);
  });

  test('another agent on the device has his own settings and deliveries', async () => {
    await device.launchWithRecords();
    await device.service.updateSettings({ reminderTime: '07:00' });
    await device.resumeApp('2025-04-01T10:00');
    await device.signOut();

    await device.signIn(randomUUID());
    await device.service.updateSettings({ clientScope: 'all' });

    expect(getPendingTimes(device)).toEqual(['2025-04-02T09:00']);
  });
});

describe('failures', () => {
  test('a rejected notification does not prevent the later ones', async () => {
    device.notifications.shouldRejectSchedule = ({ data }) => data.kind === 'permit';

    await device.launchWithRecords({
      contracts: [buildContract({ clientId: client.id })],
      permits: [permit],
    });

    expect(getPendingTimes(device)).toEqual(['2025-05-31T09:00']);
  });

  test('a rejected notification does not count as delivered after its time', async () => {
    device.notifications.shouldRejectSchedule = () => true;
    await device.launchWithRecords();

    device.notifications.shouldRejectSchedule = () => false;
    await device.launchApp({ time: '2025-04-05T10:00' });

    expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
  });

  test('a process that ends between cancelling and scheduling loses no reminder', async () => {
    await device.launchWithRecords();
    jest
      .spyOn(device.notifications, 'scheduleNotification')
      .mockReturnValueOnce(new Promise(() => {}));
    await device.syncRecords({ permits: [{ ...permit, reminderLeadDays: 31 }] });

    await device.launchApp({ time: '2025-04-05T10:00' });

    expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
  });

  test('a launch restores the alarms that a force stop cleared', async () => {
    await device.launchWithRecords();
    device.notifications.clearAlarms();

    await device.launchApp();
    device.clock.setTime('2025-04-01T09:00');

    expect(getDeliveredTimes(device)).toEqual(['2025-04-01T09:00']);
  });

  test('a due notification that the system did not fire is shown at once', async () => {
    await device.launchWithRecords();
    device.notifications.clearAlarms();

    await device.launchApp({ time: '2025-04-01T09:20' });
    await device.resumeApp();

    expect(getDeliveredTimes(device)).toEqual(['2025-04-01T09:20']);
    expect(getPendingTimes(device)).toEqual([]);
  });

  test('a full storage is reported and does not repeat a reminder on foreground', async () => {
    device.keyValueStorage.isFull = true;
    await device.launchWithRecords({ permits: [permitExpiringToday] });

    await device.resumeApp('2025-03-01T12:00');

    expect(getDeliveredTimes(device)).toEqual(['2025-03-01T11:00']);
    expect(device.stores.connection.getState().hasStorageFailed).toBe(true);
  });

  test('a cancellation that could not be stored does not count as a delivery', async () => {
    await device.launchWithRecords();
    device.keyValueStorage.isFull = true;
    await device.signOut();

    await device.launchApp({ time: '2025-04-05T10:00' });

    expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
  });

  test('an unreadable log and invalid settings fall back to the defaults', async () => {
    const { values } = device.keyValueStorage;
    values.set(getAgentKey('reminder-log', AGENT_ID), '{"deliveredEntries":');
    values.set(
      getAgentKey('reminder-settings', AGENT_ID),
      '{"reminderTime":"25:00","clientScope":"own"}',
    );

    await device.launchWithRecords();

    expect(getPendingTimes(device)).toEqual(['2025-04-01T09:00']);
  });
});
