export const MAX_FACE_ATTEMPTS = 3;

/**
 * @typedef {object} Identification
 * @property {'face' | 'manual'} identMethod
 * @property {number} [faceScore]
 * @property {string} [matchToken]
 */

export const MANUAL_IDENTIFICATION = {identMethod: 'manual'};

/** @returns {Identification} */
export function buildFaceIdentification({score, matchToken}) {
  return {identMethod: 'face', faceScore: score, matchToken};
}

/**
 * `outcome` is null before the first frame, and otherwise one of
 * match, ambiguous, notRecognised, noFace, wrongPerson or unavailable.
 */
export const INITIAL_FACE_ATTEMPTS = {
  failedCount: 0,
  outcome: null,
  candidates: [],
};

function recordFailure(state, outcome) {
  return {failedCount: state.failedCount + 1, outcome, candidates: []};
}

export function reduceFaceAttempts(state, event) {
  switch (event.type) {
    case 'candidatesReceived': {
      const {candidates} = event;
      if (candidates.length === 0) {
        return recordFailure(state, 'notRecognised');
      }
      const outcome = candidates.length === 1 ? 'match' : 'ambiguous';
      return {...state, outcome, candidates};
    }
    case 'matchFailed':
      // An outage says nothing about the face, so it does not use up an attempt.
      return event.errorCode === 'no_face_detected'
        ? recordFailure(state, 'noFace')
        : {...state, outcome: 'unavailable', candidates: []};
    case 'candidateChosen':
      return {...state, outcome: 'match', candidates: [event.candidate]};
    case 'candidatesRejected':
      return state.candidates.length > 0
        ? recordFailure(state, 'wrongPerson')
        : state;
    default:
      throw new Error(`Unknown face attempt event type: ${event.type}`);
  }
}

export function hasAttemptsLeft({failedCount}) {
  return failedCount < MAX_FACE_ATTEMPTS;
}

export function getAttemptNumber({failedCount}) {
  return Math.min(failedCount + 1, MAX_FACE_ATTEMPTS);
}
