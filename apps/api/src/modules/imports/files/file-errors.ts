import { ProblemError } from '../../../lib/problem-error';

/** `message` is shown to the user, and names the cause and the fix. */
export function createUnreadableFileError(detail: string, message: string): ProblemError {
  return new ProblemError('UNREADABLE_FILE', detail, { fieldErrors: [{ path: 'file', message }] });
}

export function createFileLimitError(detail: string, message: string): ProblemError {
  return new ProblemError('PAYLOAD_TOO_LARGE', detail, {
    fieldErrors: [{ path: 'file', message }],
  });
}

export function createFileTypeError(detail: string): ProblemError {
  return createUnreadableFileError(
    detail,
    'This is not a CSV or XLSX file. Save your spreadsheet in one of those formats.',
  );
}
