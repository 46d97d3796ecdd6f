import { z } from 'zod';

import { idSchema, recordFields, timestampSchema } from '../common';
import { ANSWER_STATUSES } from '../market';

export const FEED_KINDS = ['note', 'list_opened', 'club_answer'] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

export const feedItemSchema = z.object({
  ...recordFields,
  kind: z.enum(FEED_KINDS),
  /** The id of the note, list or submission, according to `kind`. */
  refId: idSchema,
  clientId: idSchema.nullable(),
  /** Null when the club acted through its link. */
  agentId: idSchema.nullable(),
  answerStatus: z.enum(ANSWER_STATUSES).nullable(),
  answerComment: z.string().nullable(),
  createdAt: timestampSchema,
});
export type FeedItem = z.output<typeof feedItemSchema>;
