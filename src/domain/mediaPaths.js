// Paths are relative to the documents directory, which iOS moves on an app update.
export const MEDIA_ROOT_DIRECTORY = 'movements';

export function getMediaDirectory(movementId) {
  return `${MEDIA_ROOT_DIRECTORY}/${movementId}`;
}

export function getPhotoPath(movementId, photoId) {
  return `${getMediaDirectory(movementId)}/${photoId}.jpg`;
}

export function getSignaturePath(movementId) {
  return `${getMediaDirectory(movementId)}/signature.png`;
}
