const MAX_ROUND_TRIP_MS = 15_000;

/**
 * Returns server time minus device time, assuming that the server replied halfway through the request.
 * Returns null after a longer round trip, as when the app was suspended before it read the reply.
 */
export function measureClockOffset({serverTime, requestedAtMs, receivedAtMs}) {
  const roundTripMs = receivedAtMs - requestedAtMs;
  if (Math.abs(roundTripMs) > MAX_ROUND_TRIP_MS) {
    return null;
  }
  return Math.round(Date.parse(serverTime) - requestedAtMs - roundTripMs / 2);
}

/** Returns the handover time in epoch milliseconds, on the server's clock. */
export function getHandoverTime({createdAt, clockOffsetMs = 0}) {
  return Date.parse(createdAt) + clockOffsetMs;
}
