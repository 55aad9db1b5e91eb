import {getEquippedShare, getGapCause} from '../../src/domain/compliance';

test('the equipped share is below 100% while anyone lacks an item', () => {
  expect(getEquippedShare({equippedCount: 1999, employeeCount: 2000})).toBe(
    0.99,
  );
});

test('there is no equipped share when nobody has requirements', () => {
  expect(getEquippedShare({equippedCount: 0, employeeCount: 0})).toBeNull();
});

test('a gap is missing when too few are held', () => {
  expect(getGapCause({heldQty: 1, requiredQty: 2})).toBe('missing');
});

test('a gap is overdue when enough are held', () => {
  expect(getGapCause({heldQty: 2, requiredQty: 2})).toBe('overdue');
});
