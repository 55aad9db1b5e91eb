import {getMovementSyncStatus} from '../domain/movementSyncStatus';
import {IS_FOR_CURRENT_SERVER, SELECT_FAILED_IDS} from './sqlFragments';

const PAGE_SIZE = 50;

const SELECT_MOVEMENTS = `
  SELECT *,
    (SELECT count(*) FROM uploads WHERE movement_id = movements.id) AS upload_count,
    (SELECT max(server_error) FROM uploads WHERE movement_id = movements.id) AS upload_error
  FROM movements WHERE ${IS_FOR_CURRENT_SERVER}`;

function toLocalMovement(row) {
  const body = JSON.parse(row.body);
  const {categories, ...names} = JSON.parse(row.labels);
  const isEmployeeDeleted = row.is_employee_deleted === 1;
  return {
    ...body,
    ...names,
    ...(isEmployeeDeleted && {signatureId: null, photos: []}),
    isEmployeeDeleted,
    handedOverAt: new Date(row.handed_over_at).toISOString(),
    lines: body.lines.map(line => ({
      ...line,
      category: categories[line.itemId],
    })),
    ...getMovementSyncStatus({
      requestState: row.request_state,
      requestError: JSON.parse(row.server_error),
      internalErrorCount: row.internal_error_count,
      serverStatus: row.server_status,
      uploadCount: row.upload_count,
      uploadError: JSON.parse(row.upload_error),
      archival: JSON.parse(row.archival),
    }),
  };
}

export async function getLocalMovement(sql, movementId) {
  const row = await sql.selectOne(`${SELECT_MOVEMENTS} AND id = ?`, [
    movementId,
  ]);
  return row && toLocalMovement(row);
}

/** Returns {items, nextCursor}, newest first. */
export async function listLocalMovements(sql, filters, cursor) {
  const {startMs, endMs, type, onlyFailed} = filters;
  const before = cursor ?? {handedOverAt: endMs, sequence: 0};
  const rows = await sql.selectAll(
    `${SELECT_MOVEMENTS}
       AND handed_over_at >= ? AND (handed_over_at, sequence) < (?, ?) AND type = coalesce(?, type)
       ${onlyFailed ? `AND id IN (${SELECT_FAILED_IDS})` : ''}
     ORDER BY handed_over_at DESC, sequence DESC LIMIT ?`,
    [
      startMs,
      before.handedOverAt,
      before.sequence,
      type ?? null,
      PAGE_SIZE + 1,
    ],
  );
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows[pageRows.length - 1];
  return {
    items: pageRows.map(toLocalMovement),
    nextCursor:
      rows.length > PAGE_SIZE
        ? {handedOverAt: lastRow.handed_over_at, sequence: lastRow.sequence}
        : null,
  };
}

export async function countLocalMovements(sql, {startMs, endMs}) {
  const rows = await sql.selectAll(
    `SELECT type, count(*) AS movement_count FROM movements
     WHERE ${IS_FOR_CURRENT_SERVER} AND handed_over_at >= ? AND handed_over_at < ?
     GROUP BY type`,
    [startMs, endMs],
  );
  const counts = {issue: 0, return: 0, exchange: 0, total: 0};
  for (const {type, movement_count: movementCount} of rows) {
    counts[type] = movementCount;
    counts.total += movementCount;
  }
  return counts;
}
