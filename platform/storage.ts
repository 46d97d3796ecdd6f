export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the device's storage is full. Android cannot read a value over about 2 MB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain or keystore. Keys match `^[\w.-]+$`; values stay under 2 KB. */
export interface SecureStorage {
  /** Resolves to null when the value is absent or cannot be decrypted. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
