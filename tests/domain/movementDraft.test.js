import {
  addDueDates,
  buildMovementInput,
  canResumeDraft,
  createExchangeLines,
  createKitLines,
  createReturnLine,
  getDeclaration,
  setExchangeQty,
} from '../../src/domain/movementDraft';
import {
  buildDraft,
  buildEquipment,
  buildHeldAssignment,
  buildOutLine,
  GLOVES,
  HELMET,
  PAST_DUE,
} from '../support/equipment';

const MINUTE_MS = 60 * 1000;

test('the kit has the required quantities in the sizes last taken', () => {
  const equipment = buildEquipment({
    employee: {lastSizes: {gloves: 'L'}},
    requirements: [
      {itemId: GLOVES.id, qty: 2},
      {itemId: HELMET.id, qty: 1},
    ],
  });

  expect(createKitLines(equipment)).toMatchObject([
    {direction: 'out', itemId: 'gloves', size: 'L', qty: 2},
    {direction: 'out', itemId: 'helmet', size: 'One size', qty: 1},
  ]);
});

test("a return defaults to the assignment's whole quantity, in good condition", () => {
  expect(createReturnLine(buildHeldAssignment(GLOVES, {qty: 3}))).toMatchObject(
    {
      direction: 'in',
      assignmentId: 'held-gloves',
      qty: 3,
      condition: 'good',
    },
  );
});

describe('an exchange', () => {
  test('proposes the same item, size and quantity', () => {
    const assignment = buildHeldAssignment(GLOVES, {size: 'L', qty: 2});

    expect(createExchangeLines(buildEquipment(), assignment)).toMatchObject([
      {direction: 'in', itemId: 'gloves', size: 'L', qty: 2},
      {direction: 'out', itemId: 'gloves', size: 'L', qty: 2},
    ]);
  });

  test('of an overdue item has the reason expired', () => {
    const [inLine] = createExchangeLines(
      buildEquipment(),
      buildHeldAssignment(HELMET, PAST_DUE),
    );

    expect(inLine.reason).toBe('expired');
  });

  test('of an inactive item proposes no replacement', () => {
    const equipment = buildEquipment({items: [{...HELMET, active: false}]});

    expect(
      createExchangeLines(equipment, buildHeldAssignment(HELMET)),
    ).toMatchObject([{direction: 'in'}]);
  });

  test('does not propose a size that has left the catalog', () => {
    const [, outLine] = createExchangeLines(
      buildEquipment(),
      buildHeldAssignment(GLOVES, {size: 'XXL'}),
    );

    expect(outLine.size).toBeNull();
  });

  test('keeps both quantities equal', () => {
    const lines = createExchangeLines(
      buildEquipment(),
      buildHeldAssignment(GLOVES, {qty: 3}),
    );

    expect(setExchangeQty(lines, 2).map(line => line.qty)).toEqual([2, 2]);
  });
});

test.each([
  ['issue', 'I received it.'],
  ['exchange', 'I received it.'],
  ['return', 'I returned it.'],
])('the declaration of the type %s is "%s"', (type, expectedText) => {
  const organisation = {
    declarationText: 'I received it.',
    returnDeclarationText: 'I returned it.',
  };

  expect(getDeclaration(organisation, type)).toBe(expectedText);
});

test('only an out line gets a due date', () => {
  const lines = [createReturnLine(buildHeldAssignment(GLOVES)), buildOutLine()];
  const handover = {
    items: [GLOVES],
    handedOverAt: '2027-01-10T06:42:00Z',
    timeZone: 'UTC',
  };

  expect(addDueDates(lines, handover).map(line => line.dueAt)).toEqual([
    undefined,
    '2027-02-09T06:42:00.000Z',
  ]);
});

test("the movement has the draft's id, identification and signed declaration", () => {
  const draft = buildDraft({
    identification: {identMethod: 'face', faceScore: 0.93, matchToken: 'token'},
    signature: {base64: 'AAAA', pointCount: 20, declaration: 'I received it.'},
  });

  expect(buildMovementInput(draft)).toEqual({
    id: draft.id,
    type: 'issue',
    employeeId: 'marta',
    identMethod: 'face',
    faceScore: 0.93,
    matchToken: 'token',
    declaration: 'I received it.',
    signatureBase64: 'AAAA',
    photos: [],
    lines: draft.lines,
  });
});

describe('canResumeDraft', () => {
  const stored = {draft: buildDraft(), savedAt: 0};

  test('is true within the idle timeout', () => {
    expect(
      canResumeDraft(stored, {operatorId: 'dana', nowMs: 14 * MINUTE_MS}),
    ).toBe(true);
  });

  test('is false after the idle timeout', () => {
    expect(
      canResumeDraft(stored, {operatorId: 'dana', nowMs: 15 * MINUTE_MS}),
    ).toBe(false);
  });

  test('is false for another operator', () => {
    expect(canResumeDraft(stored, {operatorId: 'sam', nowMs: 0})).toBe(false);
  });
});
