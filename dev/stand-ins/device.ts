import { del, get, keys, set } from 'idb-keyval';

import type { Connectivity, Linking } from '@/platform/device';
import type { KeyValueStorage, SecureStorage } from '@/platform/storage';

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

/** `?link=<URL>` stands for the link that launched the app. */
export const previewLinking: Linking = {
  getInitialUrl: async () => new URLSearchParams(window.location.search).get('link'),
  subscribe: () => () => {},
  openUrl: async (url) => window.open(url),
  openSystemSettings: async () => window.alert('On a device, this opens the system settings.'),
};

export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

/** IndexedDB, because localStorage holds only about 5 MB. */
export const previewKeyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: keys<string>,
};
