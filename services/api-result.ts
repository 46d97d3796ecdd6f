import type { FieldError, ProblemCode } from '@openside/domain';

export type ApiErrorCode =
  | ProblemCode
  | 'CANCELLED'
  | 'QUEUE_FULL'
  /** The response arrived after its session had ended on this device, and was discarded. */
  | 'SESSION_CHANGED'
  | 'STORAGE_FAILED'
  | 'TIMEOUT'
  | 'UNREACHABLE';

export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP status; absent when there was no response. */
  status?: number;
  fieldErrors?: FieldError[];
  currentRecord?: unknown;
}

export interface ApiFailure {
  ok: false;
  error: ApiError;
}

export type ApiResult<Data> = { ok: true; data: Data; status?: number } | ApiFailure;

export function createFailure(code: ApiErrorCode): ApiFailure {
  return { ok: false, error: { code } };
}

/** Tests whether the same request can succeed later. */
export function isTransientError({ code, status = 0 }: ApiError): boolean {
  return code === 'TIMEOUT' || code === 'UNREACHABLE' || status === 429 || status >= 500;
}
