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
