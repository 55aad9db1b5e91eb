import {deleteDraft} from '../database/draftRepository';
import {getLocalMovement} from '../database/historyRepository';
import {getMetadata} from '../database/metadataRepository';
import {
  hasMovement,
  insertMovement,
  requeueMovement,
  saveArchival,
} from '../database/outboxRepository';
import {getEmployee, listItems} from '../database/snapshotRepository';
import {insertUpload} from '../database/uploadRepository';
import {runStorageOperation} from '../domain/AppError';
import {createId} from '../domain/ids';
import {getSignaturePath} from '../domain/mediaPaths';
import {assertCanRecord, buildMovementRecord} from '../domain/movementRecord';
import {selectOperator} from '../store/sessionSlice';

export function createMovements({
  platform,
  store,
  storage,
  location,
  sync,
  pendingConfirmations,
}) {
  async function insertRecord(sql, input) {
    const metadata = await getMetadata(sql);
    const context = {
      ...metadata,
      operator: selectOperator(store.getState()),
      employee: await getEmployee(sql, input.employeeId),
      items: await listItems(sql),
      coordinates: location.getCoordinates(),
      createdAtMs: Date.now(),
      signatureId: createId(),
    };
    assertCanRecord(context);
    await insertMovement(sql, {
      serverId: metadata.serverId,
      ...buildMovementRecord(input, context),
    });
    const uploads = [
      {
        id: context.signatureId,
        path: getSignaturePath(input.id),
        mimeType: 'image/png',
      },
      ...input.photos.map(({id, path}) => ({id, path, mimeType: 'image/jpeg'})),
    ];
    for (const upload of uploads) {
      await insertUpload(sql, {...upload, movementId: input.id});
    }
    await deleteDraft(sql, input.id);
  }

  async function recordMovement(input) {
    if (await storage.read(sql => hasMovement(sql, input.id))) {
      return input.id;
    }
    // The file comes first: a file without a row is cleaned up, and a row without its file is lost evidence.
    await runStorageOperation(() =>
      platform.files.writeBase64(
        getSignaturePath(input.id),
        input.signatureBase64,
      ),
    );
    await storage.write(sql => insertRecord(sql, input));
    sync.sendOutbox();
    return input.id;
  }

  /** Saves the movement and deletes its draft in one transaction. Another call with the same id saves nothing. */
  function confirm(input) {
    if (!pendingConfirmations.has(input.id)) {
      pendingConfirmations.set(
        input.id,
        recordMovement({...input, photos: input.photos ?? []}).finally(() =>
          pendingConfirmations.delete(input.id),
        ),
      );
    }
    return pendingConfirmations.get(input.id);
  }

  async function retry(movementId) {
    await storage.write(async sql => {
      if ((await getLocalMovement(sql, movementId))?.canRetry) {
        await requeueMovement(sql, movementId);
      }
    });
    sync.syncNow();
  }

  /** Stops counting a movement that the server refused without storing. `retry` undoes it. */
  function archive(movementId) {
    return storage.write(async sql => {
      if ((await getLocalMovement(sql, movementId))?.canArchive) {
        const {clockOffsetMs} = await getMetadata(sql);
        await saveArchival(sql, movementId, {
          operatorName: selectOperator(store.getState()).name,
          archivedAt: new Date(Date.now() + clockOffsetMs).toISOString(),
        });
      }
    });
  }

  return {confirm, retry, archive};
}
