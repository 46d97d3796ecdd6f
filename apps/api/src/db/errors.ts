import { DrizzleQueryError } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import pg from 'pg';

import { createFieldError, ProblemError } from '../lib/problem-error';

const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION_CLASS = '22';

/** Returns the driver's error. Drizzle's wrapper quotes the query parameters, so it is never logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
}

/** Maps a database error that the request's input caused to its problem; others give undefined. */
export function translateDatabaseError(error: unknown): ProblemError | undefined {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof pg.DatabaseError)) return undefined;

  if (cause.code === FOREIGN_KEY_VIOLATION) {
    // `detail` contains "(column)=(value)" in every server locale.
    const columnName = /\((\w+)\)=/.exec(cause.detail ?? '')?.[1] ?? '';
    return createFieldError(toCamelCase(columnName), 'This no longer exists. Choose another');
  }
  if (cause.constraint === 'submissions_opportunity_client_unique') {
    return new ProblemError(
      'DUPLICATE_SUBMISSION',
      'A submission with this opportunityId and clientId exists',
    );
  }
  if (cause.constraint === 'eligibilities_client_country_unique') {
    return new ProblemError(
      'DUPLICATE_RECORD',
      'An eligibility with this clientId and country exists',
      {
        fieldErrors: [
          { path: 'country', message: 'This country is already on the client’s record' },
        ],
      },
    );
  }
  if (cause.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ProblemError(
      'MALFORMED_REQUEST',
      `PostgreSQL rejected a value with SQLSTATE ${cause.code}`,
    );
  }
  return undefined;
}
