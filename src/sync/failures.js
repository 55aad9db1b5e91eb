const RETRIED_CLIENT_STATUSES = [401, 403, 408, 429];

/** Tells whether the API refused the request's content, so that sending it again cannot help. */
export function isPermanentFailure({status}) {
  return (
    status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status)
  );
}

/** Tells whether the API failed on this request, as opposed to an outage (502, 503, 504 or no reply). */
export function isInternalError({status}) {
  return status === 500;
}

export function toStoredError({code, details}) {
  return {code, details: details ?? null};
}

/** Returns the {status, error} to store for a movement that the server reports. */
export function toMovementOutcome({status, rejectionCode, rejectionDetails}) {
  const isApplied = status === 'applied' || status === 'reversed';
  return {
    status,
    error: isApplied
      ? null
      : toStoredError({
          code: rejectionCode ?? status,
          details: rejectionDetails,
        }),
  };
}
