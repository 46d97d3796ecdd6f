import { STATUS_CODES } from 'node:http';

import { type Problem, PROBLEM_STATUSES, type ProblemCode } from '@openside/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { isConnectionFailure, translateDatabaseError } from '../db/errors';
import { createValidationError, ProblemError } from '../lib/problem-error';

const MAX_FIELD_ERROR_COUNT = 100;

const FRAMEWORK_PROBLEM_CODES: Record<number, ProblemCode> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

function toProblemError(error: FastifyError): ProblemError | undefined {
  const { statusCode = 500, code } = error;
  if (error instanceof ProblemError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createValidationError(
      error.validation.slice(0, MAX_FIELD_ERROR_COUNT).map(({ instancePath, message = '' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }
  if (statusCode < 500) {
    // `error.message` is omitted, because it can quote the URL or the body.
    const detail = `Request rejected with ${code ?? STATUS_CODES[statusCode]}`;
    return new ProblemError(FRAMEWORK_PROBLEM_CODES[statusCode] ?? 'MALFORMED_REQUEST', detail);
  }
  return translateDatabaseError(error);
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let problemError = toProblemError(error);
  if (!problemError) {
    request.log.error({ err: error }, 'Request failed');
    const code = isConnectionFailure(error) ? 'SERVICE_UNAVAILABLE' : 'INTERNAL_ERROR';
    problemError = new ProblemError(code, 'See the server log for this requestId');
  }
  const status = PROBLEM_STATUSES[problemError.code];
  const problem: Problem = {
    status,
    title: STATUS_CODES[status] ?? 'Error',
    detail: problemError.message,
    code: problemError.code,
    requestId: request.id,
    ...problemError.extensions,
  };
  void reply.code(status).type('application/problem+json').send(problem);
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ProblemError('NOT_FOUND', `No ${request.method} route matches this URL`);
  });
}
