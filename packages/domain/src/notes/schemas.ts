import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  MAX_TEXT_LENGTH,
  optionalIdSchema,
  recordFields,
  timestampSchema,
} from '../common';

export const noteInputSchema = z.object({
  clientId: optionalIdSchema,
  opportunityId: optionalIdSchema,
  body: createTextSchema(MAX_TEXT_LENGTH).min(1, 'Write a note'),
});
export type NoteInput = z.output<typeof noteInputSchema>;

export const noteSchema = noteInputSchema.extend({
  ...recordFields,
  authorId: idSchema,
  createdAt: timestampSchema,
});
export type Note = z.output<typeof noteSchema>;
