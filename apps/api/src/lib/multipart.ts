import type { FastifyRequest } from 'fastify';

import { ProblemError } from './problem-error';

const PART_LIMITS = { files: 1, fields: 20, fieldSize: 16 * 1024 };
/** The allowance for the fields, part headers and boundaries around a file of the maximum size. */
const MAX_OVERHEAD_BYTES = 1024 * 1024;

interface MultipartOptions<Content> {
  maxFileBytes: number;
  createTooLargeError(): ProblemError;
  /** Must read `chunks` to the end, or throw. */
  consumeFile(chunks: AsyncIterable<Buffer>): Promise<Content>;
}

interface MultipartForm<Content> {
  fields: Record<string, unknown>;
  file?: { name: string | undefined; content: Content };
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

/** Reads a form with at most one file, which it streams to `consumeFile` without buffering. */
export async function readMultipartForm<Content>(
  request: FastifyRequest,
  { maxFileBytes, createTooLargeError, consumeFile }: MultipartOptions<Content>,
): Promise<MultipartForm<Content>> {
  if (!request.isMultipart()) {
    throw new ProblemError('UNSUPPORTED_MEDIA_TYPE', 'Content-Type must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > maxFileBytes + MAX_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }

  const form: MultipartForm<Content> = { fields: {} };
  const limits = { ...PART_LIMITS, fileSize: maxFileBytes };
  try {
    for await (const part of translateParserErrors(request.parts({ limits }))) {
      if (part.type === 'field') {
        form.fields[part.fieldname] = part.value;
      } else {
        // At `fileSize` the parser would discard the remainder and end the stream without an error.
        part.file.once('limit', () => part.file.destroy(createTooLargeError()));
        const content = await consumeFile(translateParserErrors(part.file));
        form.file = { name: part.filename, content };
      }
    }
  } finally {
    // Android reads the response only after sending the whole body, so the remainder is discarded.
    request.raw.unpipe().resume();
  }
  return form;
}
