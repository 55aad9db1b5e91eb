import {
  createSessionExpiredError,
  createUnexpectedResponseError,
} from './ApiError';

const REJECTION_STATUSES = [401, 403];

/**
 * Returns a function that replaces an expired access token. Concurrent callers share one request.
 * Only the API's own rejection ends the session: a timeout, a 5xx or a captive portal leaves it.
 */
export function createTokenRefresh({
  transport,
  credentials,
  onSessionRejected,
}) {
  let pendingRefresh = null;

  async function requestAccessToken(refreshToken) {
    // The operator may sign out, and another sign in, while the request is in flight.
    const isCurrentSession = () =>
      credentials.getSession()?.refreshToken === refreshToken;
    let reply;
    try {
      reply = await transport.send('POST', '/auth/refresh', {
        headers: {Authorization: `Bearer ${refreshToken}`},
      });
    } catch (error) {
      if (!REJECTION_STATUSES.includes(error.status)) {
        throw error;
      }
      if (isCurrentSession()) {
        await onSessionRejected();
      }
      throw createSessionExpiredError();
    }
    if (!reply?.accessToken) {
      throw createUnexpectedResponseError('the refresh has no accessToken');
    }
    if (!isCurrentSession()) {
      throw createSessionExpiredError();
    }
    await credentials.saveSession({
      ...credentials.getSession(),
      accessToken: reply.accessToken,
    });
  }

  /** `failedSession` is the session as it was when the request that got 401 was sent. */
  return async function refreshAccessToken(failedSession) {
    const session = credentials.getSession();
    // A resend must not act as another operator, or reach another server.
    if (session?.refreshToken !== failedSession.refreshToken) {
      throw createSessionExpiredError();
    }
    if (session.accessToken !== failedSession.accessToken) {
      return;
    }
    pendingRefresh ??= requestAccessToken(session.refreshToken).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  };
}
