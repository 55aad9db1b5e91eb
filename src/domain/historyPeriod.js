import {addDays, countDaysBetween} from './calendarDays';

const DEFAULT_DAY_COUNT = 7;

export function createDefaultPeriod(today) {
  return {
    from: addDays(today, 1 - DEFAULT_DAY_COUNT),
    to: today,
    selectedOn: today,
  };
}

/**
 * Returns the period's days as of `today`. A terminal stays open overnight, so a
 * period that ended on the day it was selected ("Last 7 days") moves with the date.
 */
export function resolvePeriod({from, to, selectedOn}, today) {
  if (to !== selectedOn) {
    return {from, to};
  }
  const elapsedDayCount = countDaysBetween(selectedOn, today);
  return {from: addDays(from, elapsedDayCount), to: today};
}
