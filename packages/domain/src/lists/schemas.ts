import { z } from 'zod';

import {
  createIdSchema,
  createNameSchema,
  idSchema,
  optionalIdSchema,
  recordFields,
  timestampSchema,
} from '../common';

/** In transition order: a list only moves to a later status. */
export const LIST_STATUSES = ['draft', 'sent', 'opened', 'answered'] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

export const listInputSchema = z.object({
  clubId: createIdSchema('Choose a club'),
  opportunityId: optionalIdSchema,
  name: createNameSchema('Enter a name for the list'),
  status: z.enum(LIST_STATUSES, 'Choose a status').default('draft'),
});
export type ListInput = z.output<typeof listInputSchema>;

export const listSchema = listInputSchema.extend({
  ...recordFields,
  sentAt: timestampSchema.nullable(),
  openedAt: timestampSchema.nullable(),
  /** The latest expiry among the list's club links; null when it has none. */
  linkExpiresAt: timestampSchema.nullable(),
});
export type ClubList = z.output<typeof listSchema>;

export const listEntrySchema = z.object({
  ...recordFields,
  listId: idSchema,
  clientId: idSchema,
  order: z.number().int(),
});
export type ClubListEntry = z.output<typeof listEntrySchema>;
