import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderLog,
  reminderLogSchema,
  type ReminderSettings,
  reminderSettingsSchema,
} from '@openside/domain';

import { getAgentKey } from '@/constants/storage-keys';

import type { ServiceContext } from '../service-context';
import { readStoredValue } from '../storage-reads';
import { reportStorageWrite } from '../storage-writes';

const EMPTY_LOG: ReminderLog = { deliveredEntries: [], scheduledEntries: [] };
const LOG_KEY_PREFIX = getAgentKey('reminder-log', '');

/** Each agent's settings and log on this device. An unreadable value counts as absent. */
export interface ReminderStorage {
  readSettings(agentId: string): Promise<ReminderSettings>;
  storeSettings(agentId: string, settings: ReminderSettings): Promise<void>;
  readLog(agentId: string): Promise<ReminderLog>;
  storeLog(agentId: string, log: ReminderLog): Promise<void>;
  listLoggedAgentIds(): Promise<string[]>;
}

export function createReminderStorage({
  adapters: { keyValueStorage },
  stores,
}: ServiceContext): ReminderStorage {
  /** Prevents repeated reminders until the next launch when the storage is full. */
  const logsByAgentId = new Map<string, ReminderLog>();

  function storeValue(key: string, value: object): Promise<boolean> {
    return reportStorageWrite(stores, keyValueStorage.setItem(key, JSON.stringify(value)));
  }

  return {
    async readSettings(agentId) {
      const key = getAgentKey('reminder-settings', agentId);
      return (
        (await readStoredValue(keyValueStorage, key, reminderSettingsSchema)) ??
        DEFAULT_REMINDER_SETTINGS
      );
    },
    async storeSettings(agentId, settings) {
      await storeValue(getAgentKey('reminder-settings', agentId), settings);
    },
    async readLog(agentId) {
      const key = getAgentKey('reminder-log', agentId);
      const log =
        logsByAgentId.get(agentId) ??
        (await readStoredValue(keyValueStorage, key, reminderLogSchema)) ??
        EMPTY_LOG;
      logsByAgentId.set(agentId, log);
      return log;
    },
    async storeLog(agentId, log) {
      const key = getAgentKey('reminder-log', agentId);
      logsByAgentId.set(agentId, log);
      const isStored = await storeValue(key, log);
      // An outdated log can count a cancelled reminder as delivered. A missing one only repeats.
      if (!isStored) await reportStorageWrite(stores, keyValueStorage.removeItem(key));
    },
    async listLoggedAgentIds() {
      const storedAgentIds = (await keyValueStorage.getAllKeys())
        .filter((key) => key.startsWith(LOG_KEY_PREFIX))
        .map((key) => key.slice(LOG_KEY_PREFIX.length));
      return [...new Set([...storedAgentIds, ...logsByAgentId.keys()])];
    },
  };
}
