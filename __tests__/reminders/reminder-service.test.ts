import { randomUUID } from 'node:crypto';

import { addDays } from '@openside/domain';

import {
  buildClient,
  buildContract,
  buildExit,
  buildNote,
  buildOption,
} from '@/packages/domain/test/builders';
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

test('each kind of source has a reminder that names only the client, kind and date', async () => {
  const contract = buildContract({ clientId: client.id, salary: 90_000, currency: 'EUR' });

  await device.launchWithRecords({
    clients: [{ ...client, mandateEndDate: '2025-12-31' }],
    contracts: [contract],
    options: [buildOption({ contractId: contract.id, decisionDeadline: '2025-05-10' })],
    exits: [buildExit({ contractId: contract.id, deadline: '2025-05-20' })],
    permits: [permit],
  });

  expect(device.notifications.getPendingNotifications()).toMatchObject(
    [
      'Work permit expires on 1 May 2025',
      'Extension option due by 10 May 2025',
      'Early exit due by 20 May 2025',
      'Contract end on 30 Jun 2025',
      'Mandate end on 31 Dec 2025',
    ].map((body) => ({ title: 'Léo Barrère', body })),
  );
});

test('an option entered 11 days before its deadline is notified once over three relaunches', async () => {
  const contract = buildContract({ clientId: client.id });
  await device.launchWithRecords({ contracts: [contract] });

  await device.syncRecords({
    options: [buildOption({ contractId: contract.id, decisionDeadline: '2025-03-12' })],
  });
  for (const time of ['2025-03-01T18:00', '2025-03-02T10:00', '2025-03-03T08:00']) {
    await device.launchApp({ time });
  }
  device.clock.setTime('2025-03-13T00:00');

  expect(getDeliveredTimes(device)).toEqual(['2025-03-02T09:00']);
});

test('a deadline of today is notified at once and not again after a relaunch', async () => {
  await device.launchWithRecords({ permits: [permitExpiringToday] });

  await device.launchApp({ time: '2025-03-01T15:00' });

  expect(getDeliveredTimes(device)).toEqual(['2025-03-01T11:00']);
});

test('80 contracts ending on one day are all covered by one notification', async () => {
  const clients = Array.from({ length: 80 }, () => buildClient({ ownerAgentId: AGENT_ID }));
  const contracts = clients.map(({ id }) => buildContract({ clientId: id }));

  await device.launchWithRecords({ clients, contracts });

  const [{ deadlines }] = device.service.store.getState().reminders;
  expect(deadlines.map(({ sourceId }) => sourceId).sort()).toEqual(
    contracts.map(({ id }) => id).sort(),
  );
  expect(device.notifications.getPendingNotifications()).toMatchObject([
    { title: '80 deadlines coming up', body: expect.stringMatching(/\nand 75 more$/) },
  ]);
});

test('the 61st date is scheduled once a slot is free', async () => {
  const permits = Array.from({ length: 61 }, (_, index) => ({
    ...permit,
    id: randomUUID(),
    clientId: randomUUID(),
    expiryDate: addDays('2025-05-01', index),
  }));
  const clients = permits.map(({ clientId }) => ({ ...client, id: clientId }));
  await device.launchWithRecords({ clients, permits });
  expect(getPendingTimes(device).at(-1)).toBe('2025-05-30T09:00');

  await device.launchApp({ time: '2025-04-01T10:00' });

  expect(getPendingTimes(device).at(-1)).toBe('2025-05-31T09:00');
  expect(device.notifications.maxPendingCount).toBe(60);
});

test('deleting a source cancels its reminder', async () => {
  await device.launchWithRecords();

  await device.syncDeletion('permits', permit.id);

  expect(getPendingTimes(device)).toEqual([]);
});

test('a reminder that was cancelled before its time fires when its client is restored', async () => {
  await device.launchWithRecords();
  await device.syncRecords({ clients: [{ ...client, archived: true }] });

  await device.launchApp({ time: '2025-04-05T10:00' });
  await device.syncRecords({ clients: [client] });

  expect(getPendingTimes(device)).toEqual(['2025-04-06T09:00']);
});

test('moving the reminder time into the past postpones today’s reminder to tomorrow', async () => {
  await device.launchWithRecords();
  await device.resumeApp('2025-04-01T08:00');

  await device.service.updateSettings({ reminderTime: '07:00' });
  await device.launchApp({ time: '2025-04-01T10:00' });

  expect(getPendingTimes(device)).toEqual(['2025-04-02T07:00']);
});

test.each([
  ['a note', { notes: [buildNote()] }],
  ['a phone number', { clients: [{ ...client, phone: '+33 1 99 00 12 34' }] }],
])('a sync of %s stores and schedules nothing', async (_name, records) => {
  await device.launchWithRecords();
  const setItem = jest.spyOn(device.keyValueStorage, 'setItem');

  await device.syncRecords(records);

  expect(setItem).not.toHaveBeenCalled();
  expect(device.notifications.scheduleCount).toBe(1);
});

test('a launch with an unloaded replica keeps the scheduled reminders', async () => {
  await device.launchWithRecords();

  await device.launchApp({ hasCache: false });

  expect(getPendingTimes(device)).toEqual(['2025-04-01T09:00']);
});
