import type { Client, ClubListEntry, Submission } from '@openside/domain';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { clients, clubLists, listEntries, listLinks } from '../../db/tables';

export function findListEntries(executor: QueryExecutor, listId: string): Promise<ClubListEntry[]> {
  return executor
    .select()
    .from(listEntries)
    .where(eq(listEntries.listId, listId))
    .orderBy(listEntries.order);
}

/** Returns the list's clients in list order, without the archived ones. */
export function findListedClients(executor: QueryExecutor, listId: string): Promise<Client[]> {
  return executor
    .select(getTableColumns(clients))
    .from(listEntries)
    .innerJoin(clients, eq(clients.id, listEntries.clientId))
    .where(and(eq(listEntries.listId, listId), eq(clients.archived, false)))
    .orderBy(listEntries.order);
}

export function countActiveClients(executor: QueryExecutor, clientIds: string[]): Promise<number> {
  return executor.$count(clients, and(inArray(clients.id, clientIds), eq(clients.archived, false)));
}

export async function insertListEntries(
  transaction: Transaction,
  values: (typeof listEntries.$inferInsert)[],
): Promise<void> {
  await transaction.insert(listEntries).values(values);
}

export async function deleteListEntry(
  transaction: Transaction,
  listId: string,
  clientId: string,
): Promise<void> {
  await transaction
    .delete(listEntries)
    .where(and(eq(listEntries.listId, listId), eq(listEntries.clientId, clientId)));
}

/** Removes the submission's player from every list of its opportunity. */
export async function deleteSubmissionEntries(
  transaction: Transaction,
  { opportunityId, clientId }: Submission,
): Promise<void> {
  const linkedListIds = transaction
    .select({ id: clubLists.id })
    .from(clubLists)
    .where(eq(clubLists.opportunityId, opportunityId));
  await transaction
    .delete(listEntries)
    .where(and(eq(listEntries.clientId, clientId), inArray(listEntries.listId, linkedListIds)));
}

/** Moves the opportunity's sent and opened lists that hold the submission's player to answered. */
export async function markListsAnswered(
  transaction: Transaction,
  { opportunityId, clientId }: Submission,
): Promise<void> {
  const clientListIds = transaction
    .select({ id: listEntries.listId })
    .from(listEntries)
    .where(eq(listEntries.clientId, clientId));
  await transaction
    .update(clubLists)
    .set({ status: 'answered' })
    .where(
      and(
        eq(clubLists.opportunityId, opportunityId),
        inArray(clubLists.status, ['sent', 'opened']),
        inArray(clubLists.id, clientListIds),
      ),
    );
}

export async function insertListLink(
  transaction: Transaction,
  values: typeof listLinks.$inferInsert,
): Promise<void> {
  await transaction.insert(listLinks).values(values);
}

export async function deleteListLinks(transaction: Transaction, listId: string): Promise<void> {
  await transaction.delete(listLinks).where(eq(listLinks.listId, listId));
}
