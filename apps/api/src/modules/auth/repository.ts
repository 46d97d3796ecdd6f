import type { Agent } from '@openside/domain';
import { and, eq, lte, ne, type SQL, sql } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
import { agents, authUsers, sessions, signInAttempts } from '../../db/tables';

export interface SessionRow {
  id: string;
  lastUsedAt: string;
  agent: Pick<Agent, 'id' | 'isAdmin'>;
}

export interface SignInSource {
  email: string;
  ipAddress: string;
}

/** Prepares the lookup that every authenticated request runs. It finds active agents only. */
export function prepareSessionLookup(
  executor: QueryExecutor,
): (tokenHash: string) => Promise<SessionRow | undefined> {
  const statement = executor
    .select({
      id: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
      agent: { id: agents.id, isAdmin: agents.isAdmin },
    })
    .from(sessions)
    .innerJoin(agents, eq(agents.id, sessions.agentId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), eq(agents.status, 'active')))
    .prepare('find_session');
  return async (tokenHash) => (await statement.execute({ tokenHash }))[0];
}

export async function insertSession(
  transaction: Transaction,
  values: typeof sessions.$inferInsert,
): Promise<void> {
  await transaction.insert(sessions).values(values);
}

export async function updateSession(
  executor: QueryExecutor,
  id: string,
  values: Partial<typeof sessions.$inferInsert>,
): Promise<void> {
  await executor.update(sessions).set(values).where(eq(sessions.id, id));
}

export async function deleteSession(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.id, id));
}

/** Deletes the agent's sessions except `keptSessionId`. Their document links cascade. */
export async function deleteAgentSessions(
  transaction: Transaction,
  agentId: string,
  keptSessionId?: string,
): Promise<void> {
  await transaction
    .delete(sessions)
    .where(
      and(
        eq(sessions.agentId, agentId),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
}

/** Returns the new count, or undefined when the session has ended. */
export async function incrementFailedPasswordCount(
  transaction: Transaction,
  sessionId: string,
): Promise<number | undefined> {
  const [row] = await transaction
    .update(sessions)
    .set({ failedPasswordCount: sql`${sessions.failedPasswordCount} + 1` })
    .where(eq(sessions.id, sessionId))
    .returning({ count: sessions.failedPasswordCount });
  return row?.count;
}

export async function hasSession(executor: QueryExecutor, id: string): Promise<boolean> {
  return (await executor.$count(sessions, eq(sessions.id, id))) > 0;
}

/** Returns null for an agent who has never accepted an invite. */
export async function findPasswordHash(
  executor: QueryExecutor,
  agentId: string,
): Promise<string | null> {
  const [row] = await executor
    .select({ passwordHash: authUsers.passwordHash })
    .from(agents)
    .innerJoin(authUsers, eq(authUsers.id, agents.authUserId))
    .where(eq(agents.id, agentId));
  return row?.passwordHash ?? null;
}

export async function findActiveAccount(
  executor: QueryExecutor,
  email: string,
): Promise<{ agent: Agent; passwordHash: string | null } | undefined> {
  const [account] = await executor
    .select({ agent: agents, passwordHash: authUsers.passwordHash })
    .from(agents)
    .innerJoin(authUsers, eq(authUsers.id, agents.authUserId))
    .where(and(eq(agents.email, email), eq(agents.status, 'active')));
  return account;
}

export async function insertAuthUser(transaction: Transaction, id: string): Promise<void> {
  await transaction.insert(authUsers).values({ id });
}

export async function updatePasswordHash(
  transaction: Transaction,
  authUserId: string,
  passwordHash: string,
): Promise<void> {
  await transaction.update(authUsers).set({ passwordHash }).where(eq(authUsers.id, authUserId));
}

function matchSignInSource({ email, ipAddress }: SignInSource): SQL | undefined {
  return and(eq(signInAttempts.email, email), eq(signInAttempts.ipAddress, ipAddress));
}

export function countSignInAttempts(
  transaction: Transaction,
  source: SignInSource,
): Promise<number> {
  return transaction.$count(signInAttempts, matchSignInSource(source));
}

export async function insertSignInAttempt(
  transaction: Transaction,
  source: SignInSource,
  attemptedAt: string,
): Promise<void> {
  await transaction.insert(signInAttempts).values({ ...source, attemptedAt });
}

export async function deleteSignInAttempts(
  transaction: Transaction,
  source: SignInSource,
): Promise<void> {
  await transaction.delete(signInAttempts).where(matchSignInSource(source));
}

export async function deleteSignInAttemptsUntil(
  transaction: Transaction,
  timestamp: string,
): Promise<void> {
  await transaction.delete(signInAttempts).where(lte(signInAttempts.attemptedAt, timestamp));
}
