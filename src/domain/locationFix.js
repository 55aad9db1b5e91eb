const MAX_ACCURACY_M = 100;
const MAX_AGE_MS = 120_000;

export function isFixUsable(fix, nowMs) {
  return (
    Number.isFinite(fix?.accuracyM) &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    Math.abs(nowMs - fix.timestamp) <= MAX_AGE_MS
  );
}

/** Returns a movement's location fields, which are null unless the fix is accurate and recent. */
export function getCoordinates(fix, nowMs) {
  return isFixUsable(fix, nowMs)
    ? {lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM}
    : {lat: null, lng: null, accuracyM: null};
}
