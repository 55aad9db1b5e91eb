import {isStalled} from './sendOrder';

const VOID_SERVER_STATUSES = ['dismissed', 'reversed'];

/**
 * Returns the state that users see: 'queued', 'sending', 'sent' or 'failed'.
 * `requestState` is that of POST /movements: 'queued', 'sending' or 'answered'.
 */
function getSyncState({requestState, serverError, uploadCount}) {
  if (requestState !== 'answered') {
    return requestState;
  }
  if (serverError) {
    return 'failed';
  }
  return uploadCount > 0 ? 'queued' : 'sent';
}

/** Returns why a movement changes neither stock nor assignments, or null if it does. */
function getVoidStatus({serverStatus, archival}) {
  if (archival) {
    return 'archived';
  }
  return VOID_SERVER_STATUSES.includes(serverStatus) ? serverStatus : null;
}

/** Derives what History shows and offers from a movement's outbox row. */
export function getMovementSyncStatus(row) {
  const {requestError, serverStatus, uploadError, archival} = row;
  const isUnstored = requestError !== null && serverStatus === null;
  // The text of a code such as validation_failed asks for an edit, and a signed movement allows none.
  const serverError = isUnstored
    ? {code: 'movement_not_stored', details: null}
    : (uploadError ?? requestError);
  const syncState = getSyncState({...row, serverError});
  return {
    syncState,
    serverStatus,
    serverError,
    refusalCode: isUnstored ? requestError.code : null,
    archival,
    voidStatus: getVoidStatus(row),
    isStalled: isStalled(row),
    canRetry:
      syncState === 'failed' &&
      (serverStatus !== 'dismissed' || uploadError !== null),
    canArchive: isUnstored && !archival,
  };
}
