import type { z } from 'zod';

import type { KeyValueStorage } from '@/platform/storage';

/** Reads the JSON value at `key`. Resolves to null when it is absent, unreadable or invalid. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
