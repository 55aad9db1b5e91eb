import {
  addDays,
  getDay,
  getDayRange,
  getDaysUntilDue,
} from '../../src/domain/calendarDays';

const HOUR_MS = 3_600_000;

test.each([
  ['America/Sao_Paulo', '2027-03-01'],
  ['UTC', '2027-03-02'],
])('01:30 UTC on 2 March is in %s on %s', (timeZone, expectedDay) => {
  expect(getDay('2027-03-02T01:30:00Z', timeZone)).toBe(expectedDay);
});

test('adding days crosses the end of February in a leap year', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('the day on which clocks go forward has 23 hours', () => {
  const day = '2027-03-28';

  const {startMs, endMs} = getDayRange(day, day, 'Europe/Lisbon');

  expect(endMs - startMs).toBe(23 * HOUR_MS);
});

test('the days until due count calendar days, not periods of 24 hours', () => {
  expect(getDaysUntilDue('2027-03-02T00:01:00Z', '2027-03-01', 'UTC')).toBe(1);
});
