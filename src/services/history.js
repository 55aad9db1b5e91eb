import {
  countLocalMovements,
  getLocalMovement,
  listLocalMovements,
} from '../database/historyRepository';
import {getDayRange} from '../domain/calendarDays';
import {getPhotoPath, getSignaturePath} from '../domain/mediaPaths';
import {selectTimeZone} from '../store/deviceSlice';

export function createHistory({platform: {files}, store, storage, api}) {
  function getRange(fromDay, toDay) {
    return getDayRange(fromDay, toDay, selectTimeZone(store.getState()));
  }

  function listMovements({fromDay, toDay, type, onlyFailed} = {}, cursor) {
    const filters = {...getRange(fromDay, toDay), type, onlyFailed};
    return storage.read(sql => listLocalMovements(sql, filters, cursor));
  }

  function countMovements(day) {
    return storage.read(sql => countLocalMovements(sql, getRange(day, day)));
  }

  function getMovement(movementId) {
    return storage.read(sql => getLocalMovement(sql, movementId));
  }

  /** Returns an <Image> URI: the local file while it exists, and otherwise the server's copy. */
  async function getMediaUri(movementId, mediaId) {
    const movement = await getMovement(movementId);
    const path =
      mediaId === movement?.signatureId
        ? getSignaturePath(movementId)
        : getPhotoPath(movementId, mediaId);
    // A movement is 'sent' a moment before its files are deleted.
    const isLocal =
      movement?.syncState !== 'sent' && (await files.exists(path));
    return isLocal
      ? files.getDisplayUri(path)
      : api.getDataUri(`/movements/${movementId}/media/${mediaId}`);
  }

  return {listMovements, countMovements, getMovement, getMediaUri};
}
