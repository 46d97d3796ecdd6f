import { z } from 'zod';

import { careerEntrySchema, clientSchema, eligibilitySchema } from '../clients';
import { clubSchema, competitionSchema } from '../clubs';
import { contractSchema, exitSchema, optionSchema } from '../contracts';
import { documentSchema } from '../documents';
import { listEntrySchema, listSchema } from '../lists';
import { opportunitySchema, submissionSchema } from '../market';
import { noteSchema } from '../notes';
import { permitSchema } from '../permits';
import { agentSchema } from '../team';
import { todoSchema } from '../todos';
import type { RecordMap } from './record-map';

export const MAX_SYNC_TIMEOUT_SECONDS = 10;

const recordArraysSchema = z.object({
  agents: z.array(agentSchema),
  competitions: z.array(competitionSchema),
  clubs: z.array(clubSchema),
  clients: z.array(clientSchema),
  eligibilities: z.array(eligibilitySchema),
  careerEntries: z.array(careerEntrySchema),
  contracts: z.array(contractSchema),
  options: z.array(optionSchema),
  exits: z.array(exitSchema),
  permits: z.array(permitSchema),
  documents: z.array(documentSchema),
  notes: z.array(noteSchema),
  todos: z.array(todoSchema),
  opportunities: z.array(opportunitySchema),
  submissions: z.array(submissionSchema),
  lists: z.array(listSchema),
  entries: z.array(listEntrySchema),
});

const collectionNameSchema = recordArraysSchema.keyof();
export const COLLECTION_NAMES = collectionNameSchema.options;
export type CollectionName = z.output<typeof collectionNameSchema>;

/** Maps each replicated collection to the type of its records. */
export type RecordTypes = {
  [Name in CollectionName]: z.output<typeof recordArraysSchema>[Name][number];
};

/** Every replicated record, by collection and id. */
export type Replica = { [Name in CollectionName]: RecordMap<RecordTypes[Name]> };

/** Unchanged collections are omitted. An id in `deletedIds` overrides its entry in `records`. */
export interface ChangeSet {
  records: { [Name in CollectionName]?: RecordTypes[Name][] };
  deletedIds: { [Name in CollectionName]?: string[] };
}

export const syncPageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The request's cursor is not valid for this database; this page starts a full reload. */
  resetRequired: z.boolean(),
  records: recordArraysSchema.partial(),
  deletedIds: z.partialRecord(collectionNameSchema, z.array(z.string())),
});
export type SyncPage = z.output<typeof syncPageSchema>;
