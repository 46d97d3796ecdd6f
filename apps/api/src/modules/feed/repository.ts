import type { FeedItem, FeedKind, Page } from '@openside/domain';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database';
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
  await transaction.insert(feedItems).values({ ...values, agentId, createdAt: timestamp });
}

export async function listFeedItems(
  executor: QueryExecutor,
  { kind, cursor, limit }: FeedQuery,
): Promise<Page<FeedItem>> {
  const { sequenceNumber, ...itemColumns } = getTableColumns(feedItems);
  const rows = await executor
    .select({ sequenceNumber, item: itemColumns })
    .from(feedItems)
    .where(and(kind && eq(feedItems.kind, kind), cursor ? lt(sequenceNumber, cursor) : undefined))
    .orderBy(desc(sequenceNumber))
    .limit(limit + 1);
  return {
    items: rows.slice(0, limit).map(({ item }) => item),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.sequenceNumber) : null,
  };
}
