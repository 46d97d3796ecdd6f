import { type ChangePage, SYNC_PAGE_SIZE, type SyncRepository } from './repository';

/** A cursor is `<epoch>.<changeNumber>`. */
export const SYNC_CURSOR_PATTERN = /^\w{1,32}\.\d{1,15}$/;

const EMPTY_PAGE: ChangePage = {
  changeCount: 0,
  lastChangeNumber: 0,
  recordsJson: '{}',
  deletedIdsJson: '{}',
};

export interface SerializedSyncPage {
  isEmpty: boolean;
  /** A `SyncPage` as JSON text. */
  json: string;
}

export async function readSyncPage(
  repository: SyncRepository,
  agentId: string,
  cursor: string | undefined,
): Promise<SerializedSyncPage> {
  const position = await repository.readPosition();
  const [epoch = position.epoch, changeNumber = '0'] = cursor?.split('.') ?? [];
  const resetRequired = epoch !== position.epoch || Number(changeNumber) > position.changeNumber;
  const afterChangeNumber = resetRequired ? 0 : Number(changeNumber);

  const page =
    afterChangeNumber < position.changeNumber
      ? await repository.readChangePage(agentId, afterChangeNumber)
      : EMPTY_PAGE;
  const hasMore = page.changeCount === SYNC_PAGE_SIZE;
  // The last page also moves the cursor past other agents' private changes.
  const nextChangeNumber = hasMore
    ? page.lastChangeNumber
    : Math.max(page.lastChangeNumber, position.changeNumber);

  return {
    isEmpty: page.changeCount === 0 && !resetRequired,
    json:
      `{"cursor":"${position.epoch}.${nextChangeNumber}","hasMore":${hasMore},` +
      `"resetRequired":${resetRequired},"records":${page.recordsJson},` +
      `"deletedIds":${page.deletedIdsJson}}`,
  };
}
