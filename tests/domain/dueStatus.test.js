import {getDueAt} from '../../src/domain/calendarDays';
import {getDueStatus, getElapsedShare} from '../../src/domain/dueStatus';
import {
  buildHeldAssignment,
  CALENDAR,
  GLOVES,
  PAST_DUE,
} from '../support/equipment';

describe('getDueStatus', () => {
  test.each([
    ['yesterday', '2027-01-09T23:59:00Z', 'overdue'],
    ['today', '2027-01-10T00:00:00Z', 'dueSoon'],
    ['in 14 days', '2027-01-24T23:59:00Z', 'dueSoon'],
    ['in 15 days', '2027-01-25T00:00:00Z', 'current'],
  ])('an item due %s (%s) is %s', (_, dueAt, expectedStatus) => {
    expect(getDueStatus(dueAt, CALENDAR)).toBe(expectedStatus);
  });

  test("an item becomes overdue at midnight in the organisation's time zone", () => {
    const timeZone = 'America/Sao_Paulo';
    const dueAt = getDueAt('2027-03-01T22:30:00-03:00', 30, timeZone);

    expect(getDueStatus(dueAt, {today: '2027-03-31', timeZone})).toBe(
      'dueSoon',
    );
    expect(getDueStatus(dueAt, {today: '2027-04-01', timeZone})).toBe(
      'overdue',
    );
  });
});

describe('getElapsedShare', () => {
  test('is the elapsed days divided by the lifespan', () => {
    expect(getElapsedShare(buildHeldAssignment(GLOVES), CALENDAR)).toBeCloseTo(
      2 / 3,
    );
  });

  test('stays at 1 after the due date', () => {
    expect(getElapsedShare(PAST_DUE, CALENDAR)).toBe(1);
  });
});
