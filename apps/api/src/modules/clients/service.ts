import type { Client, ClientInput } from '@openside/domain';

import type { Transaction } from '../../db/database';
import {
  findEarlierInsert,
  findRecord,
  getRecordAtVersion,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { createFieldError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';

/** Only an active agent receives reminders, so only he can own a client. */
async function assertActiveOwner(transaction: Transaction, ownerAgentId: string): Promise<void> {
  const owner = await findRecord(transaction, 'agents', ownerAgentId);
  if (owner?.status !== 'active') throw createFieldError('ownerAgentId', 'Choose an active agent');
}

export async function createClient(
  transaction: Transaction,
  body: CreateBody<ClientInput>,
  callerAgentId: string,
): Promise<InsertResult<Client>> {
  const earlierInsert = await findEarlierInsert(transaction, 'clients', body.id);
  if (earlierInsert) return earlierInsert;
  const ownerAgentId = body.ownerAgentId ?? callerAgentId;
  await assertActiveOwner(transaction, ownerAgentId);
  return insertRecord(transaction, 'clients', { ...body, ownerAgentId });
}

export async function updateClient(
  transaction: Transaction,
  id: string,
  body: UpdateBody<ClientInput>,
): Promise<Client> {
  await getRecordAtVersion(transaction, 'clients', { id, updatedAt: body.updatedAt });
  if (body.ownerAgentId) await assertActiveOwner(transaction, body.ownerAgentId);
  return updateRecord(transaction, 'clients', id, body);
}

export async function archiveClient(transaction: Transaction, id: string): Promise<void> {
  const client = await findRecord(transaction, 'clients', id);
  if (client && !client.archived) {
    await updateRecord(transaction, 'clients', id, { archived: true });
  }
}
