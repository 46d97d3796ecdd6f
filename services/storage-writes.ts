import type { Stores } from '@/stores/create-stores';

/** Awaits a write to the device's storage. A failure shows the storage banner and gives false. */
export async function reportStorageWrite(
  stores: Stores,
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    stores.connection.setState({ hasStorageFailed: true });
    return false;
  }
}
