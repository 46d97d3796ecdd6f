import {
  columnMappingSchema,
  IMPORT_TOO_LARGE_MESSAGE,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
} from '@openside/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ProblemError } from '../../lib/problem-error';
import { createFileLimitError } from './files/file-errors';

const MULTIPART_LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 20, fieldSize: 16 * 1024 };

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
  if (!request.isMultipart()) {
    throw new ProblemError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be multipart/form-data');
  }
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? createFileLimitError(`file exceeds ${MAX_IMPORT_BYTES} bytes`, IMPORT_TOO_LARGE_MESSAGE)
      : new ProblemError('MALFORMED_REQUEST', 'The multipart body is malformed or has extra parts');
  }
  request.body = Object.fromEntries(entries.filter(([, value]) => value !== ''));
}
