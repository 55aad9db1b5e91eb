import moment from 'moment-timezone';

// A day is a 'YYYY-MM-DD' string. An instant is an ISO 8601 string or epoch milliseconds.

// Formatting with the app's locale could produce other digits, so days are cut from ISO strings.
function formatDay(date) {
  return date.toISOString(true).slice(0, 10);
}

export function getDay(instant, timeZone) {
  return formatDay(moment.tz(instant, timeZone));
}

/** Returns the start of the day that contains `instant`, in epoch milliseconds. */
export function getDayStart(instant, timeZone) {
  return moment.tz(instant, timeZone).startOf('day').valueOf();
}

export function addDays(day, dayCount) {
  return formatDay(moment.utc(day).add(dayCount, 'days'));
}

export function countDaysBetween(fromDay, toDay) {
  return moment.utc(toDay).diff(moment.utc(fromDay), 'days');
}

/** Returns the half-open range that covers both days. An omitted day leaves that end unbounded. */
export function getDayRange(fromDay, toDay, timeZone) {
  return {
    startMs: fromDay ? moment.tz(fromDay, timeZone).valueOf() : 0,
    endMs: toDay
      ? moment.tz(addDays(toDay, 1), timeZone).valueOf()
      : Number.MAX_SAFE_INTEGER,
  };
}

/** Adds calendar days, so a daylight-saving change never moves the due day. */
export function getDueAt(issuedAt, lifespanDays, timeZone) {
  return moment.tz(issuedAt, timeZone).add(lifespanDays, 'days').toISOString();
}

/** Returns 0 on the due day and a negative count after it. */
export function getDaysUntilDue(dueAt, today, timeZone) {
  return countDaysBetween(today, getDay(dueAt, timeZone));
}
