import type { MultipartFile } from '@fastify/multipart';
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
import { createFieldError, createValidationError, ProblemError } from '../../lib/problem-error';

const PART_LIMITS = { files: 1, fileSize: MAX_DOCUMENT_BYTES, fields: 20, fieldSize: 4096 };
/** Leaves room for the fields, part headers and boundaries around a file of the maximum size. */
const MAX_BODY_BYTES = MAX_DOCUMENT_BYTES + 1024 * 1024;

const uploadFieldsSchema = z.object({
  id: idSchema.optional(),
  title: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export interface ReceivedUpload extends FileProperties {
  id?: string;
  title: string;
}

export type ContentWriter = (content: FileContent) => Promise<FileProperties>;

function createTooLargeError(): ProblemError {
  return new ProblemError('PAYLOAD_TOO_LARGE', `file exceeds ${MAX_DOCUMENT_BYTES} bytes`);
}

/** The parser reports a malformed or aborted body as a plain Error, which would become a 500. */
async function* translateParserErrors<Item>(source: AsyncIterable<Item>): AsyncIterable<Item> {
  try {
    yield* source;
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError('MALFORMED_REQUEST', 'The body must be a complete form with one file');
  }
}

function readFileContent({ file }: MultipartFile): AsyncIterable<Buffer> {
  // At `fileSize` the parser would discard the remainder and end the stream without an error.
  file.once('limit', () => file.destroy(createTooLargeError()));
  return translateParserErrors(file);
}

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
  if (!request.isMultipart()) {
    throw new ProblemError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createTooLargeError();

  const fields: Record<string, unknown> = {};
  let file: { name: string | undefined; properties: FileProperties } | undefined;
  try {
    for await (const part of translateParserErrors(request.parts({ limits: PART_LIMITS }))) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else file = { name: part.filename, properties: await writeContent(readFileContent(part)) };
    }
  } finally {
    // Android reads the response only after sending the whole body, so the remainder is discarded.
    request.raw.unpipe().resume();
  }

  if (!file) throw createFieldError('file', 'Choose a file');
  const { id, title } = parseFields(fields);
  return { ...file.properties, id, title: title ?? toDocumentTitle(file.name ?? '') };
}
