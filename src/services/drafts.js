import {deleteDraft, getDraft, replaceDraft} from '../database/draftRepository';
import {hasMovement} from '../database/outboxRepository';
import {getEmployee} from '../database/snapshotRepository';
import {runStorageOperation} from '../domain/AppError';
import {createId} from '../domain/ids';
import {getPhotoPath} from '../domain/mediaPaths';
import {deleteMedia} from '../sync/mediaCleanup';

/** Stores the one draft, which is any JSON object with an `id` and an `employeeId`. */
export function createDrafts({
  platform: {files},
  storage,
  pendingConfirmations,
}) {
  async function save(draft) {
    const replacedIds = await storage.writeWithoutPublishing(async sql => {
      // A late save must not bring back a draft that was confirmed or erased meanwhile.
      const isObsolete =
        (await hasMovement(sql, draft.id)) ||
        !(await getEmployee(sql, draft.employeeId));
      if (isObsolete) {
        return [];
      }
      const previousId = (await getDraft(sql))?.draft.id;
      await replaceDraft(sql, draft, Date.now());
      return previousId && previousId !== draft.id ? [previousId] : [];
    });
    await deleteMedia(files, replacedIds);
  }

  async function discard() {
    // A draft that is being confirmed shares its files with the movement.
    await Promise.allSettled([...pendingConfirmations.values()]);
    const discardedIds = await storage.writeWithoutPublishing(async sql => {
      const saved = await getDraft(sql);
      if (!saved) {
        return [];
      }
      await deleteDraft(sql, saved.draft.id);
      return [saved.draft.id];
    });
    await deleteMedia(files, discardedIds);
  }

  async function addPhoto(draftId, temporaryUri) {
    const id = createId();
    const path = getPhotoPath(draftId, id);
    await runStorageOperation(() => files.importFile(temporaryUri, path));
    return {id, path};
  }

  return {
    save,
    load: () => storage.read(getDraft),
    discard,
    addPhoto,
    removePhoto: path => runStorageOperation(() => files.remove(path)),
  };
}
