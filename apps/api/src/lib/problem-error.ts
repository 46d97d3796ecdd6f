import type { FieldError, Problem, ProblemCode } from '@openside/domain';

type ProblemExtensions = Pick<Problem, 'fieldErrors' | 'currentRecord'>;

/** An expected failure. The error handler sends it as `application/problem+json`. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }
}

export function createValidationError(fieldErrors: FieldError[]): ProblemError {
  const paths = fieldErrors.map(({ path }) => path || 'body').join(', ');
  return new ProblemError('VALIDATION_FAILED', `Invalid value for ${paths}`, { fieldErrors });
}

/** `message` is shown to the user under the form field `path`. */
export function createFieldError(path: string, message: string): ProblemError {
  return createValidationError([{ path, message }]);
}
