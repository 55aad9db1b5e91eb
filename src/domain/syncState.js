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
