import { type ClubList, LIST_FULL_MESSAGE, MAX_LIST_ENTRY_COUNT } from '@openside/domain';

import type { Transaction } from '../../db/database';
import { updateRecord } from '../../db/records';
import { createFieldError, ProblemError } from '../../lib/problem-error';
import { createMissingSubmissions } from '../market/submission-service';
import {
  countActiveClients,
  findListedClients,
  findListEntries,
  insertListEntries,
} from './repository';

/** Appends those of `clientIds` that are not in `list`. A linked list also puts them forward. */
export async function addListEntries(
  transaction: Transaction,
  list: ClubList,
  clientIds: string[],
): Promise<void> {
  const entries = await findListEntries(transaction, list.id);
  const listedIds = new Set(entries.map(({ clientId }) => clientId));
  const addedIds = [...new Set(clientIds)].filter((clientId) => !listedIds.has(clientId));
  if (addedIds.length === 0) return;
  if (entries.length + addedIds.length > MAX_LIST_ENTRY_COUNT) {
    throw createFieldError('clientIds', LIST_FULL_MESSAGE);
  }
  if ((await countActiveClients(transaction, addedIds)) < addedIds.length) {
    throw createFieldError('clientIds', 'One of these clients is archived or no longer exists');
  }

  const firstOrder = (entries.at(-1)?.order ?? -1) + 1;
  await insertListEntries(
    transaction,
    addedIds.map((clientId, index) => ({ listId: list.id, clientId, order: firstOrder + index })),
  );
  if (list.opportunityId) await createMissingSubmissions(transaction, list.opportunityId, addedIds);
}

/** Throws STALE_RECORD unless `clientIds` is a permutation of the list's clients. */
export async function reorderListEntries(
  transaction: Transaction,
  list: ClubList,
  clientIds: string[],
): Promise<void> {
  const entries = await findListEntries(transaction, list.id);
  const isPermutation =
    entries.length === clientIds.length &&
    entries.every(({ clientId }) => clientIds.includes(clientId));
  if (!isPermutation) {
    throw new ProblemError('STALE_RECORD', `clientIds differs from the entries of list ${list.id}`);
  }
  for (const entry of entries) {
    const order = clientIds.indexOf(entry.clientId);
    if (order !== entry.order) await updateRecord(transaction, 'entries', entry.id, { order });
  }
}

/**
 * Adds and orders `clientIds`. Throws STALE_RECORD when they omit a listed client: entries do not
 * change the list's `updatedAt`, so an omission may be a colleague's concurrent addition.
 */
export async function mergeListEntries(
  transaction: Transaction,
  list: ClubList,
  clientIds: string[],
): Promise<void> {
  await addListEntries(transaction, list, clientIds);
  await reorderListEntries(transaction, list, [...new Set(clientIds)]);
}

/** Puts the list's players forward for its opportunity, if it has one. */
export async function submitListedClients(transaction: Transaction, list: ClubList): Promise<void> {
  if (!list.opportunityId) return;
  const clientIds = (await findListedClients(transaction, list.id)).map(({ id }) => id);
  await createMissingSubmissions(transaction, list.opportunityId, clientIds);
}
