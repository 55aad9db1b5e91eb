import {
  canExchangeInOneTap,
  findEarlyReissue,
  getAssignmentStatus,
  getDefaultSize,
  isCertificateExpired,
  isFullyEquipped,
  listKitGaps,
} from '../../src/domain/kit';
import {
  buildEquipment,
  buildHeldAssignment,
  CALENDAR,
  GLOVES,
  HELMET,
  PAST_DUE,
} from '../support/equipment';

const TWO_GLOVES = [{itemId: GLOVES.id, qty: 2}];
const ONE_HELMET = [{itemId: HELMET.id, qty: 1}];

describe('listKitGaps', () => {
  test('a required item is missing by the quantity that is not held', () => {
    const equipment = buildEquipment({
      requirements: TWO_GLOVES,
      assignments: [buildHeldAssignment(GLOVES)],
    });

    expect(listKitGaps(equipment)).toEqual([
      {item: GLOVES, qty: 1, cause: 'missing'},
    ]);
  });

  test('assignments in different sizes add up', () => {
    const assignments = [
      buildHeldAssignment(GLOVES, {size: 'S'}),
      buildHeldAssignment(GLOVES, {size: 'L'}),
    ];

    expect(
      listKitGaps(buildEquipment({requirements: TWO_GLOVES, assignments})),
    ).toEqual([]);
  });

  test('an overdue required consumable is replaced', () => {
    const assignments = [buildHeldAssignment(GLOVES, {...PAST_DUE, qty: 2})];

    expect(
      listKitGaps(buildEquipment({requirements: TWO_GLOVES, assignments})),
    ).toEqual([{item: GLOVES, qty: 2, cause: 'overdue'}]);
  });

  test('a past-due consumable that is not required is not replaced', () => {
    expect(
      listKitGaps(
        buildEquipment({assignments: [buildHeldAssignment(GLOVES, PAST_DUE)]}),
      ),
    ).toEqual([]);
  });

  test('an overdue returnable item is left for an exchange', () => {
    const assignments = [buildHeldAssignment(HELMET, PAST_DUE)];

    expect(
      listKitGaps(buildEquipment({requirements: ONE_HELMET, assignments})),
    ).toEqual([]);
  });

  test('the requirement of an inactive item does not apply', () => {
    const items = [{...HELMET, active: false}];

    expect(
      listKitGaps(buildEquipment({requirements: ONE_HELMET, items})),
    ).toEqual([]);
  });

  test('an inactive employee lacks nothing', () => {
    const employee = {active: false};

    expect(
      listKitGaps(buildEquipment({requirements: ONE_HELMET, employee})),
    ).toEqual([]);
  });
});

describe('isFullyEquipped', () => {
  test('is true when every requirement is held and in date', () => {
    const assignments = [buildHeldAssignment(HELMET)];

    expect(
      isFullyEquipped(buildEquipment({requirements: ONE_HELMET, assignments})),
    ).toBe(true);
  });

  test('is false when a required item is overdue', () => {
    const assignments = [buildHeldAssignment(HELMET, PAST_DUE)];

    expect(
      isFullyEquipped(buildEquipment({requirements: ONE_HELMET, assignments})),
    ).toBe(false);
  });

  test('is false when the department requires nothing', () => {
    expect(isFullyEquipped(buildEquipment())).toBe(false);
  });
});

describe('getAssignmentStatus', () => {
  test.each([
    ['returnable item', 'overdue', HELMET, []],
    ['required consumable', 'overdue', GLOVES, TWO_GLOVES],
    ['optional consumable', 'lapsed', GLOVES, []],
  ])('a past-due %s is %s', (_, expectedStatus, item, requirements) => {
    const equipment = buildEquipment({requirements});

    expect(
      getAssignmentStatus(equipment, buildHeldAssignment(item, PAST_DUE)),
    ).toBe(expectedStatus);
  });
});

describe('canExchangeInOneTap', () => {
  test('is true for an overdue returnable item', () => {
    expect(
      canExchangeInOneTap(
        buildEquipment(),
        buildHeldAssignment(HELMET, PAST_DUE),
      ),
    ).toBe(true);
  });

  test.each([
    ['an item in date', {}, buildHeldAssignment(HELMET)],
    ['a consumable', {}, buildHeldAssignment(GLOVES, PAST_DUE)],
    [
      'an inactive item',
      {items: [{...HELMET, active: false}]},
      buildHeldAssignment(HELMET, PAST_DUE),
    ],
    [
      'an inactive employee',
      {employee: {active: false}},
      buildHeldAssignment(HELMET, PAST_DUE),
    ],
  ])('is false for %s', (_, fields, assignment) => {
    expect(canExchangeInOneTap(buildEquipment(fields), assignment)).toBe(false);
  });
});

describe('getDefaultSize', () => {
  test('is the size last taken', () => {
    expect(getDefaultSize({lastSizes: {gloves: 'L'}}, GLOVES)).toBe('L');
  });

  test('is the only size of an item that has one', () => {
    expect(getDefaultSize({lastSizes: {}}, HELMET)).toBe('One size');
  });

  test('is null when the size last taken has left the catalog', () => {
    expect(getDefaultSize({lastSizes: {gloves: 'XXL'}}, GLOVES)).toBeNull();
  });
});

describe('findEarlyReissue', () => {
  const recent = buildHeldAssignment(GLOVES, {
    issuedAt: '2027-01-08T06:00:00Z',
  });

  test('finds an assignment in the first half of its lifespan', () => {
    expect(
      findEarlyReissue(buildEquipment({assignments: [recent]}), GLOVES),
    ).toBe(recent);
  });

  test('ignores an assignment in the second half of its lifespan', () => {
    const equipment = buildEquipment({
      assignments: [buildHeldAssignment(GLOVES)],
    });

    expect(findEarlyReissue(equipment, GLOVES)).toBeUndefined();
  });

  test('ignores an item of which the employee holds too few', () => {
    const equipment = buildEquipment({
      assignments: [recent],
      requirements: TWO_GLOVES,
    });

    expect(findEarlyReissue(equipment, GLOVES)).toBeUndefined();
  });
});

describe('isCertificateExpired', () => {
  test.each([
    ['2027-01-09', true],
    ['2027-01-10', false],
    [null, false],
  ])('with certificateExpiresOn %s is %s', (certificateExpiresOn, expected) => {
    expect(isCertificateExpired({certificateExpiresOn}, CALENDAR)).toBe(
      expected,
    );
  });
});
