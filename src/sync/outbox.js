import {createUnexpectedResponseError} from '../api/ApiError';
import {
  listOutboxEntries,
  markMovementSending,
  requeueSendingMovements,
  saveAnswer,
  saveInternalError,
} from '../database/outboxRepository';
import {isStalled, selectNextEntry} from '../domain/sendOrder';
import {
  isInternalError,
  isPermanentFailure,
  toMovementOutcome,
  toStoredError,
} from './failures';

async function readNextEntry(sql) {
  const [oldest = null] = await listOutboxEntries(sql, {limit: 1});
  // Only a stalled movement changes the order, so a long queue is not parsed for every request.
  return oldest && isStalled(oldest)
    ? selectNextEntry(await listOutboxEntries(sql))
    : oldest;
}

async function postMovement(api, body) {
  let reply;
  try {
    reply = await api.post('/movements', {body});
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    return {status: error.details?.status ?? null, error: toStoredError(error)};
  }
  if (reply?.id !== body.id) {
    throw createUnexpectedResponseError(`it does not name movement ${body.id}`);
  }
  return toMovementOutcome(reply);
}

/** Stores the server's answer, or throws with the movement still queued. */
async function sendMovement({api, storage}, body) {
  await storage.write(sql => markMovementSending(sql, body.id));
  try {
    const answer = await postMovement(api, body);
    await storage.write(sql => saveAnswer(sql, body.id, answer));
  } catch (error) {
    await storage.write(async sql => {
      await requeueSendingMovements(sql);
      if (isInternalError(error)) {
        await saveInternalError(sql, body.id, Date.now());
      }
    });
    throw error;
  }
}

function isStalledAfterError({internalErrorCount}, error) {
  return (
    isInternalError(error) &&
    isStalled({internalErrorCount: internalErrorCount + 1})
  );
}

/**
 * Returns a function that sends the queued movements one at a time, in the order of `selectNextEntry`.
 * A refused movement is marked as failed and the rest follow. Any other error is thrown: at once,
 * or for a stalled movement after the movements that do not depend on it.
 */
export function createOutboxSender({
  api,
  storage,
  canSend,
  onFirstAttempt,
  onAnswered,
}) {
  let currentMovementId = null;

  return async function sendQueuedMovements() {
    let stallError = null;
    while (canSend()) {
      const entry = await storage.read(readNextEntry);
      // If the server fails every movement, retrying all stalled ones in each run would flood it.
      if (!entry || (stallError && isStalled(entry))) {
        break;
      }
      if (!isStalled(entry) && entry.body.id !== currentMovementId) {
        currentMovementId = entry.body.id;
        onFirstAttempt();
      }
      try {
        await sendMovement({api, storage}, entry.body);
        onAnswered();
      } catch (error) {
        if (!isStalledAfterError(entry, error)) {
          throw error;
        }
        stallError = error;
      }
    }
    if (stallError) {
      throw stallError;
    }
  };
}
