import {getHandoverTime} from '../domain/clock';
import {
  IN_JSON_ARRAY,
  IS_FOR_CURRENT_SERVER,
  SELECT_FAILED_IDS,
} from './sqlFragments';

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

/** Returns the request body of the oldest movement that has no answer, or null. */
export async function getNextUnansweredMovement(sql) {
  const row = await sql.selectOne(
    `SELECT body FROM movements
     WHERE ${IS_FOR_CURRENT_SERVER} AND request_state <> 'answered'
     ORDER BY sequence LIMIT 1`,
  );
  return row && JSON.parse(row.body);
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

/** Records the reply to POST /movements. `status` is null if the server did not store the movement. */
export async function saveAnswer(sql, movementId, {status, error}) {
  await sql.execute(
    `UPDATE movements SET request_state = 'answered', server_status = ?, server_error = ?
     WHERE id = ? AND request_state <> 'answered'`,
    [status, error && JSON.stringify(error), movementId],
  );
}

/** Queues a failed movement and its refused files again. */
export async function requeueMovement(sql, movementId) {
  await sql.execute(
    "UPDATE movements SET request_state = 'queued', server_error = NULL WHERE id = ?",
    [movementId],
  );
  await sql.execute(
    'UPDATE uploads SET server_error = NULL WHERE movement_id = ?',
    [movementId],
  );
}

/** Records that the snapshot reports these movements as applied, dismissed or reversed. */
export async function saveFinalStatus(sql, movementIds, {status, error}) {
  await sql.execute(
    `UPDATE movements
     SET request_state = 'answered', server_status = ?, server_error = ?, is_in_snapshot = 1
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
     WHERE ${IS_FOR_CURRENT_SERVER} AND is_in_snapshot = 0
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
