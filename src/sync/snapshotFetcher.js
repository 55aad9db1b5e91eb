import {createUnexpectedResponseError} from '../api/ApiError';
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
  canSync,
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
    if (result.hasErasedData) {
      await storage.compact();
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
    while (canSync()) {
      const {page, clockOffsetMs} = await fetchPage(pass.cursor);
      const pages = page.reset ? [page] : [...pass.pages, page];
      if (!page.hasMore) {
        pass = null;
        await commitPass({key, pages}, clockOffsetMs);
        return;
      }
      pass = {key, cursor: page.cursor, pages};
    }
  };
}
