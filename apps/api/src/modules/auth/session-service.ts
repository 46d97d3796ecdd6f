import type { Agent, Session } from '@openside/domain';
import { DAY_MS, HOUR_MS } from '@openside/domain';

import type { Transaction } from '../../db/database';
import type { Dependencies } from '../../dependencies';
import { generateToken, hashToken } from '../../lib/tokens';
import { insertSession, prepareSessionLookup, type SessionRow, updateSession } from './repository';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that reads do not become writes. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export type ActiveSession = Pick<SessionRow, 'id' | 'agent'>;

export async function startSession(
  transaction: Transaction,
  agent: Agent,
  now: string,
): Promise<Session> {
  const { token, tokenHash } = generateToken();
  await insertSession(transaction, { agentId: agent.id, tokenHash, lastUsedAt: now });
  return { sessionToken: token, agent };
}

export function createSessionResolver({
  database,
  clock,
}: Dependencies): (sessionToken: string) => Promise<ActiveSession | null> {
  const findSession = prepareSessionLookup(database.reader);

  return async (sessionToken) => {
    const session = await findSession(hashToken(sessionToken));
    if (!session) return null;
    const now = clock.getTimestamp();
    const idleMs = Date.parse(now) - Date.parse(session.lastUsedAt);
    if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
    if (idleMs >= LAST_USED_RESOLUTION_MS) {
      // Sessions are not replicated, so this does not wait for the write lock behind an import.
      await updateSession(database.reader, session.id, { lastUsedAt: now });
    }
    return session;
  };
}
