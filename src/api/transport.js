import createClient from 'openapi-fetch';
import {ApiError, createUnexpectedResponseError} from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

export function omitEmptyValues(query = {}) {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => (value ?? '') !== ''),
  );
}

function getResponseBody({data, error, response}) {
  const {status} = response;
  if (!response.ok) {
    const isApiError =
      typeof error?.code === 'string' && typeof error.message === 'string';
    throw isApiError
      ? new ApiError({...error, status})
      : createUnexpectedResponseError(`status ${status} without an error code`);
  }
  if (response.headers.get('Content-Type')?.includes('text/html') && data) {
    throw createUnexpectedResponseError(`status ${status} with an HTML body`);
  }
  return data ?? null;
}

function toApiError(cause, {hasTimedOut, timeoutMs}) {
  if (hasTimedOut) {
    return new ApiError({
      code: 'timeout',
      message: `No complete reply within ${timeoutMs} ms`,
    });
  }
  if (cause.name === 'SyntaxError') {
    return createUnexpectedResponseError('the body is not JSON', cause);
  }
  return new ApiError({
    code: 'network_unavailable',
    message: `The request failed: ${cause.message}`,
    cause,
  });
}

/** Sends single requests with a timeout. Each resolves to the reply's body or throws an ApiError. */
export function createTransport({fetch, getServerUrl, isOnline}) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({fetch});

  function assertOnline() {
    if (!isOnline()) {
      throw new ApiError({
        code: 'network_unavailable',
        message: 'The device is offline',
      });
    }
  }

  async function send(method, path, options = {}) {
    assertOnline();
    const {timeoutMs = DEFAULT_TIMEOUT_MS, params, ...init} = options;
    // React Native has no AbortSignal.timeout, and Android has no default timeout.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let result;
    try {
      result = await client.request(method, path, {
        ...init,
        baseUrl: getServerUrl(),
        params: {...params, query: omitEmptyValues(params?.query)},
        signal: controller.signal,
      });
    } catch (cause) {
      throw toApiError(cause, {
        hasTimedOut: controller.signal.aborted,
        timeoutMs,
      });
    } finally {
      clearTimeout(timer);
    }
    return getResponseBody(result);
  }

  return {send, assertOnline};
}
