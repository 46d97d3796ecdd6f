import { LIST_LINK_VALIDITY_DAYS } from '@openside/domain';

import type { Transaction } from '../../db/database';
import { getRecord } from '../../db/records';
import { addMilliseconds, DAY_MS } from '../../lib/clock';
import { generateToken } from '../../lib/tokens';
import type { ChangeOrigin } from '../feed/repository';
import { insertListLink } from './repository';
import { recordListEvent } from './service';

/** Creates a club link and marks a draft as sent. The list's earlier links stay valid. */
export async function createListLink(
  transaction: Transaction,
  listId: string,
  origin: ChangeOrigin<string>,
): Promise<{ token: string; expiresAt: string }> {
  const list = await getRecord(transaction, 'lists', listId);
  const { token, tokenHash } = generateToken();
  const expiresAt = addMilliseconds(origin.timestamp, LIST_LINK_VALIDITY_DAYS * DAY_MS);
  await insertListLink(transaction, { tokenHash, listId, agentId: origin.agentId, expiresAt });
  await recordListEvent(transaction, list, 'sent', origin);
  return { token, expiresAt };
}
