import type { FeedItem, FeedKind, Page } from '@openside/domain';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { QueryExecutor, Transaction } from '../../db/database';
import { getPreparedStatement, toPlaceholders } from '../../db/prepared-statements';
import { feedItems } from '../../db/tables';

/** Who made a change, and when. `agentId` is null when a club acted through its link. */
export interface ChangeOrigin<AgentId = string | null> {
  agentId: AgentId;
  timestamp: string;
}

type FeedItemValues = Pick<
  typeof feedItems.$inferInsert,
  'kind' | 'refId' | 'clientId' | 'answerStatus' | 'answerComment'
>;

interface FeedQuery {
  kind?: FeedKind;
  cursor?: number;
  limit: number;
}

export async function insertFeedItem(
  transaction: Transaction,
  values: FeedItemValues,
  { agentId, timestamp }: ChangeOrigin,
): Promise<void> {
  const { kind, refId, clientId = null, answerStatus = null, answerComment = null } = values;
  const row = { kind, refId, clientId, agentId, answerStatus, answerComment, createdAt: timestamp };
  const statement = getPreparedStatement(transaction, 'insert feed item', () =>
    transaction.insert<PgTable>(feedItems).values(toPlaceholders(row)),
  );
  await statement.execute(row);
}

export async function listFeedItems(
  executor: QueryExecutor,
  { kind, cursor = Number.MAX_SAFE_INTEGER, limit }: FeedQuery,
): Promise<Page<FeedItem>> {
  const statement = getPreparedStatement(executor, `list feed items of kind ${kind}`, () =>
    executor
      .select()
      .from(feedItems)
      .where(
        and(
          kind && eq(feedItems.kind, kind),
          lt(feedItems.sequenceNumber, sql.placeholder('cursor')),
        ),
      )
      .orderBy(desc(feedItems.sequenceNumber))
      .limit(sql.placeholder('rowCount')),
  );
  const rows = await statement.execute({ cursor, rowCount: limit + 1 });
  return {
    items: rows.slice(0, limit).map(({ sequenceNumber, ...item }) => item),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.sequenceNumber) : null,
  };
}
