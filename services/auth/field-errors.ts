import type { ApiErrorCode, ApiResult } from '../api-result';
import { getErrorMessage } from '../error-messages';

/** Makes a form show a failure with `code` under its field `path`. Other results are unchanged. */
export function assignErrorToField<Data>(
  result: ApiResult<Data>,
  code: ApiErrorCode,
  path: string,
): ApiResult<Data> {
  if (result.ok || result.error.code !== code) return result;
  const fieldErrors = [{ path, message: getErrorMessage(result.error) }];
  return { ok: false, error: { ...result.error, fieldErrors } };
}
