import {
  filterMovementsWithUnusedMedia,
  filterUnknownMovementIds,
} from '../database/uploadRepository';
import {runStorageOperation} from '../domain/AppError';
import {getMediaDirectory, MEDIA_ROOT_DIRECTORY} from '../domain/mediaPaths';

function listMovementIdsWithMedia(files) {
  return runStorageOperation(async () =>
    (await files.exists(MEDIA_ROOT_DIRECTORY))
      ? files.list(MEDIA_ROOT_DIRECTORY)
      : [],
  );
}

export async function deleteMedia(files, movementIds) {
  for (const movementId of movementIds) {
    await runStorageOperation(() =>
      files.remove(getMediaDirectory(movementId)),
    );
  }
}

/** Deletes the files of sent movements and of deleted employees, among `movementIds` or else all. */
export async function deleteUnusedMedia({storage, files}, movementIds) {
  const candidateIds = movementIds ?? (await listMovementIdsWithMedia(files));
  await deleteMedia(
    files,
    await storage.read(sql =>
      filterMovementsWithUnusedMedia(sql, candidateIds),
    ),
  );
}

/** Deletes files that belong to no movement or draft. Safe only before the wizard can add any. */
export async function deleteOrphanedMedia({storage, files}) {
  const ids = await listMovementIdsWithMedia(files);
  await deleteMedia(
    files,
    await storage.read(sql => filterUnknownMovementIds(sql, ids)),
  );
}
