/** The stable `code` of each API error and its HTTP status. */
export const PROBLEM_STATUSES = {
  VALIDATION_FAILED: 400,
  MALFORMED_REQUEST: 400,
  INVALID_RESET_CODE: 400,
  UNREADABLE_FILE: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  FORBIDDEN: 403,
  WRONG_PASSWORD: 403,
  NOT_FOUND: 404,
  STALE_RECORD: 409,
  DUPLICATE_RECORD: 409,
  DUPLICATE_SUBMISSION: 409,
  INVALID_STATUS_TRANSITION: 409,
  OPPORTUNITY_CLOSED: 409,
  RECORD_IN_USE: 409,
  AGENT_EXISTS: 409,
  LAST_ADMIN: 409,
  RECORD_DELETED: 410,
  INVITE_INVALID: 410,
  LINK_EXPIRED: 410,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  MAIL_DELIVERY_FAILED: 502,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;

export interface FieldError {
  /** Dot-separated, for example `options.0.decisionDeadline`. */
  path: string;
  message: string;
}

/** An `application/problem+json` response body. */
export interface Problem {
  status: number;
  title: string;
  detail: string;
  code: ProblemCode;
  requestId: string;
  fieldErrors?: FieldError[];
  /** The stored record, present when `code` is STALE_RECORD. */
  currentRecord?: unknown;
}
