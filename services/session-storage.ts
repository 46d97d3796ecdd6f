import { agentSchema, type Session } from '@openside/domain';

import { SECURE_STORAGE_KEYS, STORAGE_KEYS } from '@/constants/storage-keys';
import type { PlatformAdapters } from '@/platform/adapters';

/**
 * Reads the stored session. The agent is kept outside secure storage, where it doubles as an
 * install marker: an iOS keychain token that survived an uninstall has no agent and is ignored.
 */
export async function readStoredSession({
  keyValueStorage,
  secureStorage,
}: PlatformAdapters): Promise<Session | null> {
  try {
    const sessionToken = await secureStorage.getItem(SECURE_STORAGE_KEYS.sessionToken);
    const agentJson = await keyValueStorage.getItem(STORAGE_KEYS.sessionAgent);
    return sessionToken && agentJson
      ? { sessionToken, agent: agentSchema.parse(JSON.parse(agentJson)) }
      : null;
  } catch {
    return null;
  }
}

export async function storeSession(
  { keyValueStorage, secureStorage }: PlatformAdapters,
  { sessionToken, agent }: Session,
): Promise<void> {
  await secureStorage.setItem(SECURE_STORAGE_KEYS.sessionToken, sessionToken);
  await keyValueStorage.setItem(STORAGE_KEYS.sessionAgent, JSON.stringify(agent));
}

/** Erases the agent and every value in secure storage. */
export async function eraseStoredSession({
  keyValueStorage,
  secureStorage,
}: PlatformAdapters): Promise<void> {
  await Promise.all([
    keyValueStorage.removeItem(STORAGE_KEYS.sessionAgent),
    ...Object.values(SECURE_STORAGE_KEYS).map((key) => secureStorage.removeItem(key)),
  ]);
}
