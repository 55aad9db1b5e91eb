import {requestCompaction} from '../database/compaction';
import {deleteDraft, getDraft} from '../database/draftRepository';
import {anonymiseMovements} from '../database/erasureRepository';
import {updateMetadata} from '../database/metadataRepository';
import {
  requeueLostMovements,
  saveFinalStatus,
  saveRejection,
} from '../database/outboxRepository';
import {
  deleteEmployees,
  deleteSnapshot,
  writeSnapshotPage,
} from '../database/snapshotRepository';
import {toMovementOutcome} from './failures';

async function writeMovementStatuses(sql, movements) {
  // A movement that changed during the pass is listed twice, and its last status counts.
  const latest = new Map(movements.map(movement => [movement.id, movement]));
  // A full fetch lists years of applied movements, so they are written by one statement.
  const appliedIds = [];
  for (const [id, movement] of latest) {
    const outcome = toMovementOutcome(movement);
    if (outcome.status === 'applied') {
      appliedIds.push(id);
    } else if (outcome.status === 'rejected') {
      await saveRejection(sql, id, outcome.error);
    } else {
      await saveFinalStatus(sql, [id], outcome);
    }
  }
  await saveFinalStatus(sql, appliedIds, {status: 'applied', error: null});
}

async function deleteDraftOfEmployees(sql, employeeIds) {
  const draft = (await getDraft(sql))?.draft;
  if (!employeeIds.includes(draft?.employeeId)) {
    return [];
  }
  await deleteDraft(sql, draft.id);
  return [draft.id];
}

/**
 * Writes all pages of one pass. It runs inside one transaction, so stock and movement
 * statuses change together and a movement is never counted twice.
 */
export async function writeSnapshot(sql, pages, {clockOffsetMs}) {
  const {serverId, cursor, device, point, organisation} =
    pages[pages.length - 1];
  const isFullFetch = pages[0].reset;
  const deletedEmployeeIds = pages.flatMap(page => page.deleted.employeeIds);
  let erasedRowCount = 0;
  if (isFullFetch) {
    erasedRowCount += await deleteEmployees(sql, deletedEmployeeIds);
    await deleteSnapshot(sql);
  }
  await updateMetadata(sql, {
    serverId,
    cursor,
    device,
    point,
    organisation,
    snapshotAt: Date.now(),
  });
  if (clockOffsetMs !== null) {
    await updateMetadata(sql, {clockOffsetMs});
  }

  for (const page of pages) {
    erasedRowCount += await writeSnapshotPage(sql, page);
  }

  const movements = pages.flatMap(page => page.movements);
  await writeMovementStatuses(sql, movements);
  if (isFullFetch) {
    const storedIds = movements.map(movement => movement.id);
    await requeueLostMovements(sql, device.id, storedIds);
  }

  erasedRowCount += await anonymiseMovements(sql, deletedEmployeeIds);
  if (erasedRowCount > 0) {
    await requestCompaction(sql);
  }
  return {
    isFullFetch,
    deletedDraftIds: await deleteDraftOfEmployees(sql, deletedEmployeeIds),
  };
}
