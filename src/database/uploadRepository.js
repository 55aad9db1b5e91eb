import {IN_JSON_ARRAY, IS_FOR_CURRENT_SERVER} from './sqlFragments';

export async function insertUpload(sql, {id, movementId, path, mimeType}) {
  await sql.execute(
    'INSERT INTO uploads (id, movement_id, path, mime_type) VALUES (?, ?, ?, ?)',
    [id, movementId, path, mimeType],
  );
}

/** Returns the next file of a movement that the server has stored. Files that failed before come last. */
export function getNextUpload(sql, excludedIds) {
  return sql.selectOne(
    `SELECT uploads.id, movement_id AS movementId, path, mime_type AS mimeType
     FROM uploads CROSS JOIN movements ON movements.id = movement_id
     WHERE ${IS_FOR_CURRENT_SERVER} AND request_state = 'answered' AND server_status IS NOT NULL
       AND uploads.server_error IS NULL AND uploads.id NOT ${IN_JSON_ARRAY}
     ORDER BY failure_count, uploads.rowid LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
}

export async function deleteUpload(sql, uploadId) {
  await sql.execute('DELETE FROM uploads WHERE id = ?', [uploadId]);
}

/** A non-null `error` stops automatic retries. */
export async function saveUploadFailure(sql, uploadId, error) {
  await sql.execute(
    'UPDATE uploads SET failure_count = failure_count + 1, server_error = ? WHERE id = ?',
    [error && JSON.stringify(error), uploadId],
  );
}

/** Returns those of `movementIds` whose files are no longer needed: sent, or of a deleted employee. */
export async function filterMovementsWithUnusedMedia(sql, movementIds) {
  const rows = await sql.selectAll(
    `SELECT id FROM movements
     WHERE id ${IN_JSON_ARRAY} AND (is_employee_deleted OR (
       server_status <> 'rejected'
       AND NOT EXISTS (SELECT 1 FROM uploads WHERE movement_id = movements.id)
     ))`,
    [JSON.stringify(movementIds)],
  );
  return rows.map(row => row.id);
}

/** Returns those of `ids` that name neither a movement nor the draft. */
export async function filterUnknownMovementIds(sql, ids) {
  const rows = await sql.selectAll(
    `SELECT value FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM movements) AND value NOT IN (SELECT id FROM drafts)`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => row.value);
}
