import {createUnexpectedResponseError} from '../api/ApiError';
import {hasActiveDraft} from '../database/draftRepository';
import {getMetadata} from '../database/metadataRepository';
import {getOutboxCounts} from '../database/outboxRepository';
import {measureClockOffset} from '../domain/clock';
import {deleteMedia, deleteUnusedMedia} from './mediaCleanup';
import {writeSnapshot} from './snapshotWriter';

/** Identifies what a pass continues from. If this changes meanwhile, its pages are obsolete. */
function getPassKey({device, cursor}) {
  return JSON.stringify([device?.id, device?.status, device?.pointId, cursor]);
}

/** Returns a function that brings the local snapshot up to date. */
export function createSnapshotFetcher({
  api,
  storage,
  files,
  canFetch,
  onFullFetch,
}) {
  // The pages outlive a failed request, so a large first fetch resumes on a poor connection.
  let pass = null;

  async function fetchPage(cursor) {
    const {pendingCount} = await storage.read(getOutboxCounts);
    const requestedAtMs = Date.now();
    const page = await api.get('/snapshot', {
      params: {query: {cursor, pendingCount}},
    });
    if (!page?.serverId) {
      throw createUnexpectedResponseError('the snapshot has no serverId');
    }
    const clockOffsetMs = measureClockOffset({
      serverTime: page.serverTime,
      requestedAtMs,
      receivedAtMs: Date.now(),
    });
    return {page, clockOffsetMs};
  }

  async function commitPass({key, pages}, clockOffsetMs) {
    const result = await storage.write(async sql =>
      getPassKey(await getMetadata(sql)) === key
        ? writeSnapshot(sql, pages, {clockOffsetMs})
        : null,
    );
    if (!result) {
      return;
    }
    await deleteMedia(files, result.deletedDraftIds);
    await deleteUnusedMedia({storage, files});
    if (result.isFullFetch) {
      onFullFetch();
    }
  }

  return async function fetchSnapshot() {
    const metadata = await storage.read(getMetadata);
    const key = getPassKey(metadata);
    if (pass?.key !== key) {
      pass = {key, cursor: metadata.cursor, pages: []};
    }
    while (canFetch()) {
      const {page, clockOffsetMs} = await fetchPage(pass.cursor);
      const pages = page.reset ? [page] : [...pass.pages, page];
      if (page.hasMore) {
        pass = {key, cursor: page.cursor, pages};
        continue;
      }
      // Writing several pages would hold up Confirm. The next run requests only the last page again.
      if (pages.length > 1 && (await storage.read(hasActiveDraft))) {
        return;
      }
      pass = null;
      await commitPass({key, pages}, clockOffsetMs);
      return;
    }
  };
}
