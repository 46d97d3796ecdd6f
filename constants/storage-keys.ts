/** Every key with this prefix holds agency data and is erased at sign-out. */
export const CACHE_KEY_PREFIX = 'cache.';

export const STORAGE_KEYS = {
  appearance: 'appearance.v1',
  sessionAgent: 'session-agent.v1',
  cacheManifest: `${CACHE_KEY_PREFIX}v1.manifest`,
  cachedFeed: `${CACHE_KEY_PREFIX}v1.feed`,
  lastSyncTime: `${CACHE_KEY_PREFIX}v1.last-sync-time`,
} as const;

export const SECURE_STORAGE_KEYS = {
  sessionToken: 'session-token.v1',
  passwordVerifier: 'password-verifier.v1',
  failedUnlockCount: 'failed-unlock-count.v1',
} as const;

export function getCacheChunkKey(collection: string, chunkIndex: number): string {
  return `${CACHE_KEY_PREFIX}v1.${collection}.${chunkIndex}`;
}

/** Returns the key of a value that belongs to one agent and outlives his session. */
export function getAgentKey(
  name: 'note-drafts' | 'offline-queue' | 'reminder-settings' | 'reminder-log',
  agentId: string,
): string {
  return `${name}.v1.${agentId}`;
}
