import { ANSWER_STATUSES, FEED_KINDS } from '@openside/domain';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clients } from './clients';
import { isOneOf, isoTimestamp, recordColumns } from './columns';
import { agents } from './team';

/** The `delete_feed_items` trigger removes an item together with the record in `refId`. */
export const feedItems = pgTable(
  'feed_items',
  {
    ...recordColumns,
    /** Commit order; `createdAt` can tie. */
    sequenceNumber: bigint({ mode: 'number' })
      .generatedAlwaysAsIdentity()
      .unique('feed_items_sequence_unique'),
    kind: text({ enum: FEED_KINDS }).notNull(),
    refId: uuid().notNull(),
    clientId: uuid().references(() => clients.id),
    agentId: uuid().references(() => agents.id),
    answerStatus: text({ enum: ANSWER_STATUSES }),
    answerComment: text(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    check('feed_items_kind_check', isOneOf(table.kind, FEED_KINDS)),
    check('feed_items_answer_status_check', isOneOf(table.answerStatus, ANSWER_STATUSES)),
    index('feed_items_kind_index').on(table.kind, table.sequenceNumber),
    index('feed_items_ref_index').on(table.refId),
  ],
);
