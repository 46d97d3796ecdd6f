import { z } from 'zod';

import { createNameSchema, idSchema, recordFields, timestampSchema } from '../common';

export const documentInputSchema = z.object({ title: createNameSchema('Enter a title') });

/** The server's `storagePath` is deliberately absent: it is never sent. */
export const documentSchema = documentInputSchema.extend({
  ...recordFields,
  clientId: idSchema,
  mimeType: z.string(),
  sizeBytes: z.number().int(),
  uploadedBy: idSchema,
  uploadedAt: timestampSchema,
});
export type ClientDocument = z.output<typeof documentSchema>;

/** `url` serves the bytes, and `viewerUrl` a page that draws them. */
export const documentLinkSchema = z.object({
  url: z.url(),
  viewerUrl: z.url(),
  expiresAt: timestampSchema,
});
export type DocumentLink = z.output<typeof documentLinkSchema>;
