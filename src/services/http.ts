import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import * as v from 'valibot';

import type { Failure, FailureKind, Result } from '../lib/result';

const REQUEST_TIMEOUT_MS = 10_000;
/** Open-Meteo's longest quota window. A far longer delay would overflow `setTimeout`. */
const MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60;

/** Recognizes an API's own error responses. */
type GetFailureKind = (response: AxiosResponse) => FailureKind | undefined;

function toFailure(error: unknown, getFailureKind?: GetFailureKind): Failure {
  if (!isAxiosError(error)) throw error;
  const { response, code } = error;
  if (!response)
    return { kind: code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'network' };
  if (response.status !== 429) return { kind: getFailureKind?.(response) ?? 'server' };
  const retryAfterSeconds = Math.min(
    Number(response.headers['retry-after']),
    MAX_RETRY_AFTER_SECONDS,
  );
  return retryAfterSeconds > 0
    ? { kind: 'rate-limited', retryAfterSeconds }
    : { kind: 'rate-limited' };
}

/** Sends `request` with the app's timeout, and validates the response body against `schema`. */
export async function requestJson<Value>(
  client: AxiosInstance,
  request: AxiosRequestConfig,
  schema: v.GenericSchema<unknown, Value>,
  getFailureKind?: GetFailureKind,
): Promise<Result<Value>> {
  try {
    const response = await client.request({ ...request, timeout: REQUEST_TIMEOUT_MS });
    const { success, output } = v.safeParse(schema, response.data, { abortEarly: true });
    return success
      ? { ok: true, value: output }
      : { ok: false, failure: { kind: 'invalid-response' } };
  } catch (error) {
    return { ok: false, failure: toFailure(error, getFailureKind) };
  }
}
