import type { Problem } from '@openside/domain';
import {
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  create as createAxios,
  isAxiosError,
} from 'axios';

import type { Stores } from '@/stores/create-stores';

import { type ApiError, type ApiResult, createFailure } from './api-result';

export const REQUEST_TIMEOUT_MS = 15_000;
/** Android applies the timeout to the whole transfer; this allows 25 MB at about 350 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 600_000;

export interface HttpClient {
  sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>>;
  /** Sends no session token, so a 401 does not end the session. */
  sendPublicRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>>;
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

/** Tests for a 2xx response of a captive portal. A 200 of the API is a JSON object or binary. */
function isInterceptedResponse(response: AxiosResponse): boolean {
  const hasTextBody = response.status === 200 && typeof response.data !== 'object';
  return hasTextBody || hasContentType(response, 'text/html');
}

function toApiError({ code, response }: AxiosError<Problem>): ApiError {
  if (code === 'ERR_CANCELED') return { code: 'CANCELLED' };
  if (code === 'ETIMEDOUT') return { code: 'TIMEOUT' };
  if (response && hasContentType(response, 'application/problem+json')) {
    // The body is not parsed when the request asked for a binary response.
    const {
      code: problemCode = 'INTERNAL_ERROR',
      fieldErrors,
      currentRecord,
    } = response.data ?? {};
    return { code: problemCode, status: response.status, fieldErrors, currentRecord };
  }
  if (response?.status === 413) return { code: 'PAYLOAD_TOO_LARGE', status: 413 };
  // Any other response comes from a proxy or a captive portal, not from the API.
  return { code: 'UNREACHABLE' };
}

export function createHttpClient(
  baseURL: string,
  stores: Stores,
  onSessionRejected: () => void,
): HttpClient {
  const axios = createAxios({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendPublicRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
    try {
      // A POST without a body would get a form Content-Type, which the API refuses.
      const response = await axios.request<Data>(
        config.method === 'POST' ? { data: {}, ...config } : config,
      );
      if (isInterceptedResponse(response)) return createFailure('UNREACHABLE');
      return { ok: true, data: response.data, status: response.status };
    } catch (error) {
      if (!isAxiosError<Problem>(error)) throw error;
      return { ok: false, error: toApiError(error) };
    }
  }

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
    const { session } = stores.session.getState();
    if (!session) return createFailure('SESSION_CHANGED');

    const headers = { ...config.headers, Authorization: `Bearer ${session.sessionToken}` };
    const result = await sendPublicRequest<Data>({ ...config, headers });
    if (stores.session.getState().session !== session) return createFailure('SESSION_CHANGED');
    if (!result.ok && result.error.status === 401) {
      onSessionRejected();
      return createFailure('SESSION_CHANGED');
    }
    return result;
  }

  return { sendRequest, sendPublicRequest };
}
