import { STORAGE_KEYS } from '@/constants/storage-keys';
import type { Appearance } from '@/stores/create-stores';

import type { ServiceContext } from './service-context';
import { reportStorageWrite } from './storage-writes';

export interface AppearanceService {
  loadAppearance(): Promise<void>;
  setAppearance(appearance: Appearance): Promise<void>;
}

export function createAppearanceService({
  adapters: { keyValueStorage },
  stores,
}: ServiceContext): AppearanceService {
  return {
    async loadAppearance() {
      const appearance = await keyValueStorage.getItem(STORAGE_KEYS.appearance).catch(() => null);
      if (appearance === 'light' || appearance === 'system') {
        stores.appearance.setState({ appearance });
      }
    },
    async setAppearance(appearance) {
      stores.appearance.setState({ appearance });
      await reportStorageWrite(
        stores,
        keyValueStorage.setItem(STORAGE_KEYS.appearance, appearance),
      );
    },
  };
}
