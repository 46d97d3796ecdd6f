import { z } from 'zod';

import {
  createIdSchema,
  createNameSchema,
  idSchema,
  optionalIdSchema,
  recordFields,
  timestampSchema,
} from '../common';

export const MAX_LIST_ENTRY_COUNT = 200;
export const LIST_FULL_MESSAGE = `A list holds at most ${MAX_LIST_ENTRY_COUNT} players`;
export const LIST_LINK_VALIDITY_DAYS = 30;

/** In transition order: a list only moves to a later status. */
export const LIST_STATUSES = ['draft', 'sent', 'opened', 'answered'] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

const clientIdsSchema = z.array(idSchema).max(MAX_LIST_ENTRY_COUNT, LIST_FULL_MESSAGE);

const listFieldsSchema = z.object({
  clubId: createIdSchema('Choose a club'),
  opportunityId: optionalIdSchema,
  name: createNameSchema('Enter a name for the list'),
  status: z.enum(LIST_STATUSES, 'Choose a status').default('draft'),
});

export const listInputSchema = listFieldsSchema.extend({
  /** The list's clients, in order. On update it must include every listed client, or be omitted. */
  clientIds: clientIdsSchema.optional(),
});
export type ListInput = z.output<typeof listInputSchema>;

export const listSchema = listFieldsSchema.extend({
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

export const listEntriesInputSchema = z.object({ clientIds: clientIdsSchema });

export const listEntriesSchema = z.object({ items: z.array(listEntrySchema) });
export type ListEntries = z.output<typeof listEntriesSchema>;

export const listLinkSchema = z.object({ url: z.url(), expiresAt: timestampSchema });
export type ListLink = z.output<typeof listLinkSchema>;
