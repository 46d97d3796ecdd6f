import { buffer } from 'node:stream/consumers';

import {
  columnMappingSchema,
  IMPORT_TOO_LARGE_MESSAGE,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
} from '@openside/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { readMultipartForm } from '../../lib/multipart';
import { createFileLimitError } from './files/file-errors';

/** Returns invalid JSON unchanged, so that the schema rejects it. */
function parseJsonField(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

export const importBodySchema = importOptionsSchema.extend({
  dryRun: z.stringbool('Use true or false').default(false),
  columnMapping: z.preprocess(parseJsonField, columnMappingSchema).optional(),
  file: z.instanceof(Buffer, { error: 'Choose a file' }).meta({ type: 'string', format: 'binary' }),
});

/** Sets `request.body` to the file's bytes and the non-empty fields, for `importBodySchema`. */
export async function readMultipartBody(request: FastifyRequest): Promise<void> {
  const { fields, file } = await readMultipartForm(request, {
    maxFileBytes: MAX_IMPORT_BYTES,
    createTooLargeError: () =>
      createFileLimitError(`file exceeds ${MAX_IMPORT_BYTES} bytes`, IMPORT_TOO_LARGE_MESSAGE),
    consumeFile: buffer,
  });
  const nonEmptyFields = Object.entries(fields).filter(([, value]) => value !== '');
  request.body = { ...Object.fromEntries(nonEmptyFields), file: file?.content };
}
