import {getHandoverTime} from '../domain/clock';
import {
  IN_JSON_ARRAY,
  IS_FOR_CURRENT_SERVER,
  SELECT_FAILED_IDS,
} from './sqlFragments';

// SQLite reads a negative LIMIT as none.
const NO_LIMIT = -1;

export async function hasMovement(sql, movementId) {
  const row = await sql.selectOne('SELECT 1 FROM movements WHERE id = ?', [
    movementId,
  ]);
  return row !== null;
}

export async function insertMovement(sql, {serverId, body, labels}) {
  await sql.execute(
    `INSERT INTO movements (id, server_id, device_id, employee_id, type, handed_over_at, body, labels)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      body.id,
      serverId,
      body.deviceId,
      body.employeeId,
      body.type,
      getHandoverTime(body),
      JSON.stringify(body),
      JSON.stringify(labels),
    ],
  );
}

/** Lists the movements that have no answer, in insertion order. */
export async function listOutboxEntries(sql, {limit = NO_LIMIT} = {}) {
  const rows = await sql.selectAll(
    `SELECT body, internal_error_count AS internalErrorCount, internal_error_at AS internalErrorAt
     FROM movements
     WHERE ${IS_FOR_CURRENT_SERVER} AND request_state <> 'answered'
     ORDER BY sequence LIMIT ?`,
    [limit],
  );
  return rows.map(row => ({...row, body: JSON.parse(row.body)}));
}

export async function markMovementSending(sql, movementId) {
  await sql.execute(
    "UPDATE movements SET request_state = 'sending' WHERE id = ? AND request_state = 'queued'",
    [movementId],
  );
}

export async function requeueSendingMovements(sql) {
  await sql.execute(
    "UPDATE movements SET request_state = 'queued' WHERE request_state <> 'answered'",
  );
}

export async function saveInternalError(sql, movementId, failedAtMs) {
  await sql.execute(
    'UPDATE movements SET internal_error_count = internal_error_count + 1, internal_error_at = ? WHERE id = ?',
    [failedAtMs, movementId],
  );
}

/**
 * Records the reply to POST /movements. `status` is null if the server refused the request
 * without storing it, which leaves a movement that it stored earlier in its status.
 */
export async function saveAnswer(sql, movementId, {status, error}) {
  await sql.execute(
    `UPDATE movements
     SET request_state = 'answered', server_status = coalesce(?, server_status), server_error = ?,
       internal_error_count = 0
     WHERE id = ? AND request_state <> 'answered'`,
    [status, error && JSON.stringify(error), movementId],
  );
}

/** Queues a failed movement and its refused files again. */
export async function requeueMovement(sql, movementId) {
  await sql.execute(
    "UPDATE movements SET request_state = 'queued', server_error = NULL, archival = NULL WHERE id = ?",
    [movementId],
  );
  await sql.execute(
    'UPDATE uploads SET server_error = NULL WHERE movement_id = ?',
    [movementId],
  );
}

/** Takes a movement out of the overlay and the failed count. Its row and files stay. */
export async function saveArchival(sql, movementId, archival) {
  await sql.execute('UPDATE movements SET archival = ? WHERE id = ?', [
    JSON.stringify(archival),
    movementId,
  ]);
}

/** Records that the snapshot reports these movements as applied, dismissed or reversed. */
export async function saveFinalStatus(sql, movementIds, {status, error}) {
  await sql.execute(
    `UPDATE movements
     SET request_state = 'answered', server_status = ?, server_error = ?, is_in_snapshot = 1,
       internal_error_count = 0, archival = NULL
     WHERE id ${IN_JSON_ARRAY} AND NOT (is_in_snapshot AND server_status = ? AND request_state = 'answered')`,
    [
      status,
      error && JSON.stringify(error),
      JSON.stringify(movementIds),
      status,
    ],
  );
}

/**
 * Records that the snapshot reports a movement as rejected. The snapshot may be older than
 * the reply to a Retry, so it overrides only an earlier rejection or an earlier snapshot.
 */
export async function saveRejection(sql, movementId, error) {
  await sql.execute(
    `UPDATE movements SET server_status = 'rejected', server_error = ?, is_in_snapshot = 0
     WHERE id = ? AND request_state = 'answered' AND (server_status = 'rejected' OR is_in_snapshot)`,
    [JSON.stringify(error), movementId],
  );
}

/** Queues the device's stored movements that are absent from `storedIds`, as after a database restore. */
export async function requeueLostMovements(sql, deviceId, storedIds) {
  await sql.execute(
    `UPDATE movements
     SET request_state = 'queued', server_status = NULL, server_error = NULL, is_in_snapshot = 0
     WHERE ${IS_FOR_CURRENT_SERVER} AND device_id = ? AND request_state = 'answered'
       AND server_status IN ('applied', 'rejected') AND id NOT ${IN_JSON_ARRAY}`,
    [deviceId, JSON.stringify(storedIds)],
  );
}

/**
 * Lists the request bodies that the snapshot does not account for yet, oldest first.
 * The snapshot never reports on a movement that was stored under an earlier device id.
 */
export async function listOverlayMovements(sql, deviceId) {
  const rows = await sql.selectAll(
    `SELECT body FROM movements
     WHERE ${IS_FOR_CURRENT_SERVER} AND is_in_snapshot = 0 AND archival IS NULL
       AND (device_id = ? OR server_status IS NULL)
     ORDER BY sequence`,
    [deviceId],
  );
  return rows.map(row => JSON.parse(row.body));
}

/** A movement is pending while the device has anything left to send for it. */
export function getOutboxCounts(sql) {
  return sql.selectOne(
    `SELECT
       (SELECT count(*) FROM (
         SELECT id FROM movements WHERE ${IS_FOR_CURRENT_SERVER} AND request_state <> 'answered'
         UNION
         SELECT movement_id FROM uploads CROSS JOIN movements ON movements.id = movement_id
         WHERE ${IS_FOR_CURRENT_SERVER} AND server_status IS NOT NULL AND uploads.server_error IS NULL
       )) AS pendingCount,
       (SELECT count(*) FROM (${SELECT_FAILED_IDS})) AS failedCount`,
  );
}
