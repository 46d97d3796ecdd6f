import type { ApiError, ApiErrorCode } from './api-result';

export const CONFLICT_MESSAGE = 'Updated by someone else – reloaded';

const GENERIC_MESSAGE = 'Something went wrong on the server. Try again.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  AGENT_EXISTS: 'This address already belongs to an agent.',
  DUPLICATE_SUBMISSION: 'Already put forward for this opportunity.',
  FORBIDDEN: 'You are not allowed to do this.',
  INVALID_CREDENTIALS: 'The e-mail or password is not correct.',
  INVALID_RESET_CODE: 'This code is not correct or has expired.',
  INVALID_STATUS_TRANSITION: 'This list has already moved on.',
  INVITE_INVALID: 'Invitation no longer valid',
  LAST_ADMIN: 'The agency needs at least one active admin.',
  LINK_EXPIRED: 'Link expired – reopen',
  MAIL_DELIVERY_FAILED: 'The e-mail could not be sent. Check the address and try again.',
  NOT_FOUND: 'This has been deleted.',
  OPPORTUNITY_CLOSED: 'This opportunity is closed. Reopen it to put players forward.',
  PAYLOAD_TOO_LARGE: 'This is too large to save.',
  QUEUE_FULL: 'Too many edits are waiting. Go online to sync them first.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  RECORD_DELETED: 'This has been deleted.',
  RECORD_IN_USE: 'This is still in use, so it cannot be deleted.',
  STALE_RECORD: CONFLICT_MESSAGE,
  STORAGE_FAILED: 'Not saved: this device’s storage is full. Free up space and try again.',
  TIMEOUT: 'The server took too long to answer.',
  UNREACHABLE: 'Cannot reach the server. Check your connection.',
  WRONG_PASSWORD: 'The password is not correct.',
};

/** Returns the text that the user sees for `error`. */
export function getErrorMessage({ code, fieldErrors }: ApiError): string {
  return fieldErrors?.[0]?.message ?? ERROR_MESSAGES[code] ?? GENERIC_MESSAGE;
}
