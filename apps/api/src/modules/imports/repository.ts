import { DEFAULT_CONTRACT_LEAD_DAYS } from '@openside/domain';

import type { InsertValues } from '../../db/collections';
import type { QueryExecutor, Transaction } from '../../db/database';
import { clients, clubs, contracts } from '../../db/tables';
import type { ImportPlan, PlannedClient, StoredIdentities } from './import-plan';

/** Drizzle builds a statement synchronously, so this also bounds the event loop's delay. */
const INSERT_BATCH_SIZE = 250;

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let index = 0; index < items.length; index += INSERT_BATCH_SIZE) {
    yield items.slice(index, index + INSERT_BATCH_SIZE);
  }
}

export async function readStoredIdentities(executor: QueryExecutor): Promise<StoredIdentities> {
  const { firstName, lastName, birthDate } = clients;
  const { id, name, country } = clubs;
  return {
    clients: await executor.select({ firstName, lastName, birthDate }).from(clients),
    clubs: await executor.select({ id, name, country }).from(clubs).orderBy(id),
  };
}

async function insertClientBatch(
  transaction: Transaction,
  batch: PlannedClient[],
  ownerAgentId: string,
): Promise<void> {
  const clientValues: InsertValues<'clients'>[] = [];
  const contractValues: InsertValues<'contracts'>[] = [];
  for (const { row, clubId } of batch) {
    const { rowNumber, clubName, clubCountry, contract, ...client } = row;
    const clientId = crypto.randomUUID();
    clientValues.push({ ...client, id: clientId, currentClubId: clubId, ownerAgentId });
    if (!contract || !clubId) continue;
    const reminderLeadDays = DEFAULT_CONTRACT_LEAD_DAYS;
    contractValues.push({ ...contract, clientId, clubId, reminderLeadDays, status: 'active' });
  }
  await transaction.insert(clients).values(clientValues);
  if (contractValues.length > 0) await transaction.insert(contracts).values(contractValues);
}

export async function insertPlannedRecords(
  transaction: Transaction,
  { newClubs, newClients }: ImportPlan,
  ownerAgentId: string,
): Promise<void> {
  const clubValues = newClubs.flatMap(({ country, ...club }) =>
    country ? { ...club, country } : [],
  );
  for (const batch of splitIntoBatches(clubValues)) await transaction.insert(clubs).values(batch);
  for (const batch of splitIntoBatches(newClients)) {
    await insertClientBatch(transaction, batch, ownerAgentId);
  }
}
