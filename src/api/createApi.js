import {createQuerySerializer} from 'openapi-fetch';
import {ApiError, createSessionExpiredError} from './ApiError';
import {createTokenRefresh} from './tokenRefresh';
import {createTransport, omitEmptyValues} from './transport';

const serializeQuery = createQuerySerializer();

// A download is written to a file, so an error's body is not available.
const DOWNLOAD_ERROR_CODES = {403: 'admin_required', 404: 'not_found'};

function readAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * Creates the API client. Its methods take openapi-fetch's arguments and `timeoutMs`,
 * and resolve to the reply's body or throw an ApiError.
 */
export function createApi({
  fetch,
  files,
  credentials,
  getServerUrl,
  isOnline,
  onSessionRejected,
  onDeviceRefused,
}) {
  const transport = createTransport({fetch, getServerUrl, isOnline});
  const refreshAccessToken = createTokenRefresh({
    transport,
    credentials,
    onSessionRejected,
  });

  function getAuthHeaders() {
    const session = credentials.getSession();
    if (!session) {
      throw createSessionExpiredError();
    }
    const deviceToken = credentials.getDeviceToken();
    return {
      Authorization: `Bearer ${session.accessToken}`,
      ...(deviceToken && {'X-Device-Token': deviceToken}),
    };
  }

  async function sendAuthenticated(sendWithHeaders) {
    const session = credentials.getSession();
    try {
      return await sendWithHeaders(getAuthHeaders());
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      await refreshAccessToken(session);
      return sendWithHeaders(getAuthHeaders());
    }
  }

  async function sendRequest(method, path, options) {
    try {
      return await sendAuthenticated(headers =>
        transport.send(method, path, {...options, headers}),
      );
    } catch (error) {
      if (['revoked', 'device_not_approved'].includes(error.code)) {
        await onDeviceRefused(error.code);
      }
      throw error;
    }
  }

  /** `fields` is a list of [name, value], where a value is text or {path | uri, name, type}. */
  async function createFormData(fields) {
    const formData = new FormData();
    for (const [name, value] of fields) {
      formData.append(
        name,
        typeof value === 'string' ? value : await files.createUploadPart(value),
      );
    }
    return formData;
  }

  async function getDataUri(path) {
    return readAsDataUri(await sendRequest('GET', path, {parseAs: 'blob'}));
  }

  async function downloadWithHeaders({url, fileName}, headers) {
    const {status, uri} = await files
      .download({url, headers, fileName})
      .catch(cause => {
        throw new ApiError({
          code: 'network_unavailable',
          message: `The download failed: ${cause.message}`,
          cause,
        });
      });
    if (status === 200) {
      return uri;
    }
    if (uri) {
      await files.discardTemporary(uri);
    }
    throw new ApiError({
      code: DOWNLOAD_ERROR_CODES[status] ?? 'download_failed',
      message: `The download returned status ${status}`,
      status,
    });
  }

  /** Streams the reply into a temporary file and returns its URI. */
  async function downloadFile({path, query, fileName}) {
    transport.assertOnline();
    const search = serializeQuery(omitEmptyValues(query));
    const url = getServerUrl() + path + (search && `?${search}`);
    return sendAuthenticated(headers =>
      downloadWithHeaders({url, fileName}, headers),
    );
  }

  return {
    get: (path, options) => sendRequest('GET', path, options),
    post: (path, options) => sendRequest('POST', path, options),
    put: (path, options) => sendRequest('PUT', path, options),
    patch: (path, options) => sendRequest('PATCH', path, options),
    delete: (path, options) => sendRequest('DELETE', path, options),
    postWithoutSession: (path, options) =>
      transport.send('POST', path, options),
    createFormData,
    getDataUri,
    downloadFile,
  };
}
