import {
  type ClubList,
  isLaterListStatus,
  type ListInput,
  type ListStatus,
} from '@openside/domain';

import type { Transaction } from '../../db/database';
import {
  getRecord,
  getRecordAtVersion,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { createFieldError, ProblemError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';
import { type ChangeOrigin, insertFeedItem } from '../feed/repository';
import { addListEntries, mergeListEntries, submitListedClients } from './entry-service';

/**
 * Records that `list` was sent, opened or answered. The status never moves back, and the first
 * opening posts to the feed even when the list is already answered.
 */
export async function recordListEvent(
  transaction: Transaction,
  list: ClubList,
  event: ListStatus,
  origin: ChangeOrigin,
): Promise<ClubList> {
  const status = isLaterListStatus(event, list.status) ? event : list.status;
  const isFirstOpening = event === 'opened' && list.openedAt === null;
  if (status === list.status && !isFirstOpening) return list;

  if (isFirstOpening) {
    await insertFeedItem(transaction, { kind: 'list_opened', refId: list.id }, origin);
  }
  return updateRecord(transaction, 'lists', list.id, {
    status,
    sentAt: list.sentAt ?? origin.timestamp,
    openedAt: isFirstOpening ? origin.timestamp : list.openedAt,
  });
}

async function assertOpportunityClub(transaction: Transaction, list: ClubList): Promise<void> {
  if (!list.opportunityId) return;
  const opportunity = await getRecord(transaction, 'opportunities', list.opportunityId);
  if (opportunity.clubId !== list.clubId) {
    throw createFieldError('clubId', 'The list must be for the club of its opportunity');
  }
}

export async function createList(
  transaction: Transaction,
  { clientIds, ...body }: CreateBody<ListInput>,
  origin: ChangeOrigin,
): Promise<InsertResult<ClubList>> {
  const result = await insertRecord(transaction, 'lists', { ...body, status: 'draft' });
  if (!result.isCreated) return result;
  await assertOpportunityClub(transaction, result.record);
  if (clientIds) await addListEntries(transaction, result.record, clientIds);
  return {
    ...result,
    record: await recordListEvent(transaction, result.record, body.status, origin),
  };
}

export async function updateList(
  transaction: Transaction,
  id: string,
  { status, clientIds, ...values }: UpdateBody<ListInput>,
  origin: ChangeOrigin,
): Promise<ClubList> {
  const stored = await getRecordAtVersion(transaction, 'lists', {
    id,
    updatedAt: values.updatedAt,
  });
  if (isLaterListStatus(stored.status, status)) {
    throw new ProblemError(
      'INVALID_STATUS_TRANSITION',
      `status cannot move from ${stored.status} back to ${status}`,
    );
  }
  if (values.clubId !== stored.clubId && stored.status !== 'draft') {
    throw createFieldError('clubId', 'The club cannot change once the list is sent');
  }
  const list = await updateRecord(transaction, 'lists', id, values);
  await assertOpportunityClub(transaction, list);
  if (clientIds) await mergeListEntries(transaction, list, clientIds);
  if (list.opportunityId !== stored.opportunityId) await submitListedClients(transaction, list);
  return status === stored.status ? list : recordListEvent(transaction, list, status, origin);
}
