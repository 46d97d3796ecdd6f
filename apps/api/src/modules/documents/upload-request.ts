import {
  createOptionalTextSchema,
  idSchema,
  MAX_DOCUMENT_BYTES,
  MAX_NAME_LENGTH,
  toDocumentTitle,
} from '@openside/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { FileContent, FileProperties } from '../../lib/document-storage';
import { readMultipartForm } from '../../lib/multipart';
import { createFieldError, createValidationError, ProblemError } from '../../lib/problem-error';

const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  title: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export interface ReceivedUpload extends FileProperties {
  id?: string;
  title: string;
}

export type ContentWriter = (content: FileContent) => Promise<FileProperties>;

function parseFields(fields: Record<string, unknown>): z.output<typeof uploadFieldsSchema> {
  const { data, error } = uploadFieldsSchema.safeParse(fields);
  if (data) return data;
  throw createValidationError(
    error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
  );
}

/** Reads a multipart upload, streaming its file to `writeContent` without buffering it. */
export async function readUploadRequest(
  request: FastifyRequest,
  writeContent: ContentWriter,
): Promise<ReceivedUpload> {
  const { fields, file } = await readMultipartForm(request, {
    maxFileBytes: MAX_DOCUMENT_BYTES,
    createTooLargeError: () =>
      new ProblemError('PAYLOAD_TOO_LARGE', `file exceeds ${MAX_DOCUMENT_BYTES} bytes`),
    consumeFile: writeContent,
  });
  if (!file) throw createFieldError('file', 'Choose a file');
  const { id, title } = parseFields(fields);
  return { ...file.content, id, title: title ?? toDocumentTitle(file.name ?? '') };
}
