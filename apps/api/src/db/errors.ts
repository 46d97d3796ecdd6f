import { DrizzleQueryError } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import pg from 'pg';

import { createFieldError, ProblemError } from '../lib/problem-error';

const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION_CLASS = '22';
/** Connection exception, insufficient resources and operator intervention. */
const UNAVAILABILITY_CLASSES = ['08', '53', '57'];
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns the driver's error. Drizzle's wrapper quotes the query parameters, so it is never logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
}

/** Tests whether `error` comes from a lost or refused database connection, not from the request. */
export function isConnectionFailure(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  if (cause instanceof pg.DatabaseError) return UNAVAILABILITY_CLASSES.includes(code.slice(0, 2));
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_ERROR_MESSAGE.test(cause.message);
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
