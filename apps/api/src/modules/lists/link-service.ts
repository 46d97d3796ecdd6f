import { DAY_MS, LIST_LINK_VALIDITY_DAYS } from '@openside/domain';

import type { Transaction } from '../../db/database';
import { getRecord } from '../../db/records';
import { addMilliseconds } from '../../lib/clock';
import { generateToken } from '../../lib/tokens';
import type { ChangeOrigin } from '../feed/repository';
import { requireActiveCaller } from '../team/caller';
import { insertListLink } from './repository';
import { recordListEvent } from './service';

/** Creates a club link and marks a draft as sent. The list's earlier links stay valid. */
export async function createListLink(
  transaction: Transaction,
  listId: string,
  origin: ChangeOrigin<string>,
): Promise<{ token: string; expiresAt: string }> {
  // Deactivation revokes an agent's links, so a request in flight must not add another.
  await requireActiveCaller(transaction, origin.agentId);
  const list = await getRecord(transaction, 'lists', listId);
  const { token, tokenHash } = generateToken();
  const expiresAt = addMilliseconds(origin.timestamp, LIST_LINK_VALIDITY_DAYS * DAY_MS);
  await insertListLink(transaction, { tokenHash, listId, agentId: origin.agentId, expiresAt });
  await recordListEvent(transaction, list, 'sent', origin);
  return { token, expiresAt };
}
