/** Returns server time minus device time, assuming that the server replied halfway through the request. */
export function measureClockOffset({serverTime, requestedAtMs, receivedAtMs}) {
  return Math.round(
    Date.parse(serverTime) - (requestedAtMs + receivedAtMs) / 2,
  );
}

/** Returns the handover time in epoch milliseconds, on the server's clock. */
export function getHandoverTime({createdAt, clockOffsetMs = 0}) {
  return Date.parse(createdAt) + clockOffsetMs;
}
