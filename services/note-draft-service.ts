import { z } from 'zod';

import { getAgentKey } from '@/constants/storage-keys';
import type { Unsubscribe } from '@/platform/device';

import type { ServiceContext } from './service-context';
import { readStoredValue } from './storage-reads';
import { reportStorageWrite } from './storage-writes';

const WRITE_DEBOUNCE_MS = 500;
const draftsSchema = z.record(z.string(), z.string());

/** Keeps each agent's note drafts on the device, so that they outlive the process and the session. */
export function watchNoteDrafts({ adapters, stores }: ServiceContext): Unsubscribe {
  const { keyValueStorage, appState } = adapters;
  /** The agent whose drafts `stores.noteDrafts` holds; null until they have been read. */
  let loadedAgentId: string | null = null;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadDrafts(agentId: string): Promise<void> {
    const key = getAgentKey('note-drafts', agentId);
    const storedDrafts = await readStoredValue(keyValueStorage, key, draftsSchema);
    if (stores.session.getState().session?.agent.id !== agentId) return;
    stores.noteDrafts.setState((drafts) => ({ ...storedDrafts, ...drafts }));
    loadedAgentId = agentId;
  }

  function flushWrite(): void {
    if (writeTimer === undefined || loadedAgentId === null) return;
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const key = getAgentKey('note-drafts', loadedAgentId);
    const entries = Object.entries(stores.noteDrafts.getState()).filter(([, text]) => text !== '');
    const json = JSON.stringify(Object.fromEntries(entries));
    void reportStorageWrite(stores, keyValueStorage.setItem(key, json));
  }

  function scheduleWrite(): void {
    if (loadedAgentId === null) return;
    clearTimeout(writeTimer);
    writeTimer = setTimeout(flushWrite, WRITE_DEBOUNCE_MS);
  }

  const subscriptions = [
    stores.noteDrafts.subscribe(scheduleWrite),
    appState.subscribe(flushWrite),
    stores.session.subscribe(({ session }, previousState) => {
      if (session?.agent.id === previousState.session?.agent.id) return;
      // A sign-out clears the session before it resets the drafts.
      flushWrite();
      loadedAgentId = null;
      if (session) void loadDrafts(session.agent.id);
    }),
  ];
  return () => {
    flushWrite();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
