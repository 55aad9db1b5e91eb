import {selectNextEntry} from '../../src/domain/sendOrder';

const TAKE_HELMET = {direction: 'out', itemId: 'helmet', size: 'M'};
const TAKE_GLOVES = {direction: 'out', itemId: 'gloves', size: 'M'};
const HAND_IN_HELMET = {direction: 'in', itemId: 'helmet', size: 'M'};
const RESTOCK_HELMET = {...HAND_IN_HELMET, condition: 'good'};

function buildEntry(employeeId, line, overrides) {
  return {
    body: {employeeId, pointId: 'point', lines: [line]},
    internalErrorCount: 0,
    internalErrorAt: null,
    ...overrides,
  };
}

function buildStalledEntry(employeeId, line, internalErrorAt = 1) {
  return buildEntry(employeeId, line, {internalErrorCount: 3, internalErrorAt});
}

test('a movement with two 500 replies is still first', () => {
  const oldest = buildEntry('ana', TAKE_HELMET, {internalErrorCount: 2});

  expect(selectNextEntry([oldest, buildEntry('rui', TAKE_GLOVES)])).toBe(
    oldest,
  );
});

test.each([
  ['an issue of another item', RESTOCK_HELMET, TAKE_GLOVES],
  ['an issue of another size', RESTOCK_HELMET, {...TAKE_HELMET, size: 'L'}],
  ['an issue of what it also issues', TAKE_HELMET, TAKE_HELMET],
  ['a return of what it issues', TAKE_HELMET, RESTOCK_HELMET],
  [
    'an issue of what it takes back damaged',
    {...HAND_IN_HELMET, condition: 'damaged'},
    TAKE_HELMET,
  ],
])('a stalled movement does not delay %s', (_, stalledLine, laterLine) => {
  const later = buildEntry('rui', laterLine);

  expect(selectNextEntry([buildStalledEntry('ana', stalledLine), later])).toBe(
    later,
  );
});

test('a movement of the same employee waits for a stalled one', () => {
  const stalled = buildStalledEntry('ana', TAKE_HELMET);

  expect(selectNextEntry([stalled, buildEntry('ana', TAKE_GLOVES)])).toBe(
    stalled,
  );
});

test.each([
  ['return', RESTOCK_HELMET],
  ['size exchange', {...HAND_IN_HELMET, reason: 'size'}],
])('an issue waits for a stalled %s that restocks its item', (_, line) => {
  const stalled = buildStalledEntry('ana', line);

  expect(selectNextEntry([stalled, buildEntry('rui', TAKE_HELMET)])).toBe(
    stalled,
  );
});

test('a movement waits for one that itself waits for a stalled one', () => {
  const stalled = buildStalledEntry('ana', TAKE_GLOVES);
  const queue = [
    stalled,
    buildEntry('ana', RESTOCK_HELMET),
    buildEntry('rui', TAKE_HELMET),
  ];

  expect(selectNextEntry(queue)).toBe(stalled);
});

test('of two stalled movements, the one with the older attempt is next', () => {
  const recentlyTried = buildStalledEntry('ana', TAKE_HELMET, 2_000);
  const longestStalled = buildStalledEntry('rui', TAKE_GLOVES, 1_000);

  expect(selectNextEntry([recentlyTried, longestStalled])).toBe(longestStalled);
});
