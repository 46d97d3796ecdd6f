import { LIST_STATUSES, type ListStatus } from './schemas';

/** Tests whether `status` comes after `referenceStatus`. A list may skip forward, never go back. */
export function isLaterListStatus(status: ListStatus, referenceStatus: ListStatus): boolean {
  return LIST_STATUSES.indexOf(status) > LIST_STATUSES.indexOf(referenceStatus);
}
