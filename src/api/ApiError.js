import {AppError} from '../domain/AppError';

const CONNECTION_ERROR_CODES = [
  'network_unavailable',
  'timeout',
  'unexpected_response',
];

/** A failed request. `status` is 0 unless the API itself replied. */
export class ApiError extends AppError {
  constructor({code, message, status = 0, details, cause}) {
    super(code, message, {details, cause});
    this.name = 'ApiError';
    this.status = status;
  }
}

export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error?.code);
}

export function createUnexpectedResponseError(description, cause) {
  return new ApiError({
    code: 'unexpected_response',
    message: `The reply is not from the Kitpoint API: ${description}`,
    cause,
  });
}

export function createSessionExpiredError() {
  return new ApiError({
    code: 'session_expired',
    message: 'The request needs a session, and none is active',
  });
}
