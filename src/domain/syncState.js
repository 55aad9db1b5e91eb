/**
 * Returns the state that users see: 'queued', 'sending', 'sent' or 'failed'.
 * `requestState` is that of POST /movements: 'queued', 'sending' or 'answered'.
 */
export function getSyncState({requestState, serverError, uploadCount}) {
  if (requestState !== 'answered') {
    return requestState;
  }
  if (serverError) {
    return 'failed';
  }
  return uploadCount > 0 ? 'queued' : 'sent';
}

/** Returns what the operator most needs to know about the device's sync status. */
export function summarizeSyncStatus({
  isOnline,
  pendingCount,
  failedCount,
  errorCode,
}) {
  if (pendingCount > 0) {
    return 'pending';
  }
  if (failedCount > 0) {
    return 'failed';
  }
  if (!isOnline) {
    return 'offline';
  }
  return errorCode ? 'delayed' : 'synced';
}
