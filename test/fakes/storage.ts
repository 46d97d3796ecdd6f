const ANDROID_MAX_VALUE_BYTES = 2_000_000;

export function createFakeKeyValueStorage() {
  const values = new Map();
  const storage = {
    values,
    writtenKeys: [],
    isFull: false,
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`Row ${key} is too big for CursorWindow`);
      }
      return value;
    },
    async setItem(key, value) {
      if (storage.isFull) throw new Error('Database or disk is full');
      values.set(key, value);
      storage.writtenKeys.push(key);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

function validateSecureKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key ${key}`);
  return key;
}

export function createFakeSecureStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(validateSecureKey(key)) ?? null,
    setItem: async (key, value) => void values.set(validateSecureKey(key), value),
    removeItem: async (key) => void values.delete(validateSecureKey(key)),
  };
}
