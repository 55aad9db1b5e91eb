import {
  failConnection,
  replyWithCaptivePortal,
  replyWithError,
} from '../../tests/support/replies';

const FAULT_PROBABILITY = 0.3;

async function forwardAndDiscard(request) {
  await (await fetch(request)).arrayBuffer();
}

/**
 * Returns a `fetch` that injects faults between one device and the real server.
 * Faults come in rotation, so that a short run has every kind. `random` decides which requests get one.
 */
export function createFaultyNetwork({random, onCrash}) {
  const expiredTokens = new Set();

  function forward(request) {
    if (expiredTokens.has(request.headers.get('Authorization'))) {
      request.headers.set('Authorization', 'Bearer expired');
    }
    return fetch(request);
  }

  const faults = {
    droppedRequest: failConnection,
    async lostReply(request) {
      await forwardAndDiscard(request);
      failConnection();
    },
    serverError: () => replyWithError(500, 'internal_error'),
    async gatewayErrorAfterCommit(request) {
      await forwardAndDiscard(request);
      return new Response('Bad Gateway', {status: 502});
    },
    rateLimit: () => replyWithError(429, 'too_many_requests'),
    captivePortal: () =>
      replyWithCaptivePortal(random.pickElement([200, 401, 403, 404, 511])),
    expiredToken(request) {
      // An expired refresh token would end the session, which needs a person to sign in again.
      if (!request.url.endsWith('/auth/refresh')) {
        expiredTokens.add(request.headers.get('Authorization'));
      }
      return forward(request);
    },
    async crashMidSend(request) {
      await forwardAndDiscard(request);
      await onCrash();
      failConnection();
    },
  };
  const faultNames = Object.keys(faults);

  const network = {
    isFaulty: false,
    faultNames,
    injectedFaults: [],
    async fetch(request) {
      if (!network.isFaulty || !random.drawBoolean(FAULT_PROBABILITY)) {
        return forward(request);
      }
      const name =
        faultNames[network.injectedFaults.length % faultNames.length];
      network.injectedFaults.push(name);
      return faults[name](request);
    },
  };
  return network;
}
