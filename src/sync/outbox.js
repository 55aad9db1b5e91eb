import {createUnexpectedResponseError} from '../api/ApiError';
import {
  getNextUnansweredMovement,
  markMovementSending,
  requeueSendingMovements,
  saveAnswer,
} from '../database/outboxRepository';
import {isPermanentFailure, toMovementOutcome, toStoredError} from './failures';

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

/**
 * Sends the queued movements one at a time, in insertion order. A refused movement is marked
 * as failed and the rest follow. Any other error is thrown with the movement still queued,
 * because a later movement may depend on it.
 */
export async function sendQueuedMovements({api, storage, canSend, onAnswered}) {
  while (canSend()) {
    const body = await storage.read(getNextUnansweredMovement);
    if (!body) {
      return;
    }
    await storage.write(sql => markMovementSending(sql, body.id));
    try {
      const answer = await postMovement(api, body);
      await storage.write(sql => saveAnswer(sql, body.id, answer));
    } catch (error) {
      await storage.write(requeueSendingMovements);
      throw error;
    }
    onAnswered();
  }
}
