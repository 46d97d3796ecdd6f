import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { toCalendarDate } from '@openside/domain';
import dayjs from 'dayjs';

import { buildClient, buildPermit } from '@/packages/domain/test/builders';
import { createReminderService } from '@/services/reminders/reminder-service';
import { createStores, resetAgentStores } from '@/stores/create-stores';
import { applyChanges, EMPTY_REPLICA } from '@/stores/record-store';

import { createHeadlessAdapters } from './fakes/headless-adapters';

export const AGENT_ID = randomUUID();
export const client = buildClient({ ownerAgentId: AGENT_ID });
/** Its reminder is due on 1 April 2025. */
export const permit = buildPermit({
  clientId: client.id,
  expiryDate: '2025-05-01',
  reminderLeadDays: 30,
});
export const permitExpiringToday = { ...permit, expiryDate: '2025-03-01' };

function formatTriggerTime({ triggerTime }) {
  return dayjs(triggerTime).format('YYYY-MM-DDTHH:mm');
}

export function getPendingTimes({ notifications }) {
  return notifications.getPendingNotifications().map(formatTriggerTime);
}

export function getDeliveredTimes({ notifications }) {
  return notifications.getDeliveredNotifications().map(formatTriggerTime);
}

/** The fakes settle in microtasks, so one turn of the event loop completes every queued task. */
function waitForTasks() {
  return setImmediate();
}

/** Runs the reminder service on fake adapters, and drives its stores as session and sync do. */
export function createReminderDevice() {
  const adapters = createHeadlessAdapters({});
  let replica = EMPTY_REPLICA;
  let stopWatching = () => {};

  async function publishChanges(changes) {
    replica = applyChanges(replica, changes);
    device.stores?.records.setState({ replica, isLoaded: true });
    await waitForTasks();
  }

  const device = {
    ...adapters,
    stores: null,
    service: null,

    /** Ends the running app, if any, and starts it at the local `time`. */
    async launchApp({ time = adapters.clock.getTime(), agentId = AGENT_ID, hasCache = true } = {}) {
      stopWatching();
      adapters.clock.setTime(time);
      device.stores = createStores(toCalendarDate(time));
      device.service = createReminderService({ adapters, stores: device.stores });
      stopWatching = device.service.startWatching();
      if (agentId && hasCache) device.stores.records.setState({ replica, isLoaded: true });
      const session = agentId && { agent: { id: agentId } };
      device.stores.session.setState({ isLoading: false, session });
      await waitForTasks();
    },
    async launchWithRecords(records = { permits: [permit] }) {
      await device.syncRecords({ clients: [client], ...records });
      await device.launchApp();
    },
    async resumeApp(time = adapters.clock.getTime()) {
      adapters.appState.setState('background');
      adapters.clock.setTime(time);
      adapters.appState.setState('active');
      await waitForTasks();
    },
    async signOut() {
      device.stores.session.setState({ session: null });
      resetAgentStores(device.stores);
      await waitForTasks();
    },
    async signIn(agentId = AGENT_ID) {
      device.stores.session.setState({ session: { agent: { id: agentId } } });
      await waitForTasks();
      await device.syncRecords({});
    },
    syncRecords: (recordsByCollection) =>
      publishChanges(
        Object.entries(recordsByCollection).map(([collection, records]) => ({
          collection,
          records,
          deletedIds: [],
        })),
      ),
    syncDeletion: (collection, id) =>
      publishChanges([{ collection, records: [], deletedIds: [id] }]),
  };
  return device;
}
