const RETRIED_CLIENT_STATUSES = [401, 403, 408, 429];

/** Tells whether the API refused the request's content, so that sending it again cannot help. */
export function isPermanentFailure({status}) {
  return (
    status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status)
  );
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
