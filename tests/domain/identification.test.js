import {
  getAttemptNumber,
  hasAttemptsLeft,
  INITIAL_FACE_ATTEMPTS,
  reduceFaceAttempts,
} from '../../src/domain/identification';

const MARTA = {employeeId: 'marta', score: 0.93};
const OMAR = {employeeId: 'omar', score: 0.91};
const NO_CANDIDATES = {type: 'candidatesReceived', candidates: []};
const ONE_CANDIDATE = {type: 'candidatesReceived', candidates: [MARTA]};
const TWO_CANDIDATES = {type: 'candidatesReceived', candidates: [MARTA, OMAR]};
const REJECTION = {type: 'candidatesRejected'};

function reduceEvents(...events) {
  return events.reduce(reduceFaceAttempts, INITIAL_FACE_ATTEMPTS);
}

test('one candidate is a match', () => {
  expect(reduceEvents(ONE_CANDIDATE).outcome).toBe('match');
});

test('two candidates are ambiguous', () => {
  expect(reduceEvents(TWO_CANDIDATES).outcome).toBe('ambiguous');
});

test('a candidate chosen from the ambiguous list still needs confirming', () => {
  const attempts = reduceEvents(TWO_CANDIDATES, {
    type: 'candidateChosen',
    candidate: OMAR,
  });

  expect(attempts).toMatchObject({outcome: 'match', candidates: [OMAR]});
});

test.each([
  ['notRecognised', [NO_CANDIDATES]],
  ['noFace', [{type: 'matchFailed', errorCode: 'no_face_detected'}]],
  ['wrongPerson', [ONE_CANDIDATE, REJECTION]],
])('the outcome %s uses an attempt', (outcome, events) => {
  expect(reduceEvents(...events)).toMatchObject({outcome, failedCount: 1});
});

test('an outage does not use an attempt', () => {
  const attempts = reduceEvents({type: 'matchFailed', errorCode: 'timeout'});

  expect(attempts).toMatchObject({outcome: 'unavailable', failedCount: 0});
});

test('rejecting the same candidate twice uses one attempt', () => {
  expect(reduceEvents(ONE_CANDIDATE, REJECTION, REJECTION).failedCount).toBe(1);
});

test('there are three attempts in all', () => {
  const twoFailures = [NO_CANDIDATES, NO_CANDIDATES];

  expect(hasAttemptsLeft(reduceEvents(...twoFailures))).toBe(true);
  expect(hasAttemptsLeft(reduceEvents(...twoFailures, NO_CANDIDATES))).toBe(
    false,
  );
});

test('the attempt number never exceeds three', () => {
  expect(getAttemptNumber({failedCount: 3})).toBe(3);
});
