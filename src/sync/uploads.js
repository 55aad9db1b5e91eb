import {createUnexpectedResponseError} from '../api/ApiError';
import {
  deleteUpload,
  getNextUpload,
  saveUploadFailure,
} from '../database/uploadRepository';
import {AppError} from '../domain/AppError';
import {isPermanentFailure, toStoredError} from './failures';
import {deleteUnusedMedia} from './mediaCleanup';

// Several failures in a row point at the connection or the server, not at one file.
const MAX_CONSECUTIVE_FAILURES = 3;

async function putFile({api, files}, {id, movementId, path, mimeType}) {
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await files.exists(path))) {
    throw new AppError('media_missing', `File ${path} does not exist`);
  }
  const name = path.split('/').pop();
  const reply = await api.put('/movements/{movementId}/media/{mediaId}', {
    params: {path: {movementId, mediaId: id}},
    body: await api.createFormData([['file', {path, name, type: mimeType}]]),
  });
  if (reply?.id !== id) {
    throw createUnexpectedResponseError(`it does not name media ${id}`);
  }
}

/** Returns the error of a failure that is worth retrying, and otherwise null. */
async function sendUpload(dependencies, upload) {
  const {storage, files} = dependencies;
  try {
    await putFile(dependencies, upload);
  } catch (error) {
    const isPermanent =
      isPermanentFailure(error) || error.code === 'media_missing';
    await storage.write(sql =>
      saveUploadFailure(
        sql,
        upload.id,
        isPermanent ? toStoredError(error) : null,
      ),
    );
    return isPermanent ? null : error;
  }
  await storage.write(sql => deleteUpload(sql, upload.id));
  await deleteUnusedMedia({storage, files}, [upload.movementId]);
  return null;
}

/** Uploads the files of stored movements. A failed file is skipped, and its error is thrown at the end. */
export async function sendPendingUploads(dependencies) {
  const {storage, canSend} = dependencies;
  const failedIds = [];
  let lastError = null;
  let consecutiveFailureCount = 0;
  while (canSend() && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
    const upload = await storage.read(sql => getNextUpload(sql, failedIds));
    if (!upload) {
      break;
    }
    const error = await sendUpload(dependencies, upload);
    consecutiveFailureCount = error ? consecutiveFailureCount + 1 : 0;
    if (error) {
      failedIds.push(upload.id);
      lastError = error;
    }
  }
  if (lastError) {
    throw lastError;
  }
}
