import {getDay, getDaysUntilDue} from './calendarDays';

const DUE_SOON_DAYS = 14;

/**
 * @typedef {object} Calendar
 * @property {string} today 'YYYY-MM-DD' in `timeZone`
 * @property {string} timeZone the organisation's IANA time zone
 */

/**
 * @param {string} dueAt
 * @param {Calendar} calendar
 * @returns {'overdue' | 'dueSoon' | 'current'} an item due today is `dueSoon`
 */
export function getDueStatus(dueAt, {today, timeZone}) {
  const daysUntilDue = getDaysUntilDue(dueAt, today, timeZone);
  if (daysUntilDue < 0) {
    return 'overdue';
  }
  return daysUntilDue <= DUE_SOON_DAYS ? 'dueSoon' : 'current';
}

export function isOverdue({dueAt}, calendar) {
  return getDueStatus(dueAt, calendar) === 'overdue';
}

/** The share of an assignment's lifespan that has elapsed, from 0 to 1. */
export function getElapsedShare({issuedAt, dueAt}, {today, timeZone}) {
  const lifespanDays = getDaysUntilDue(
    dueAt,
    getDay(issuedAt, timeZone),
    timeZone,
  );
  const remainingDays = getDaysUntilDue(dueAt, today, timeZone);
  if (remainingDays <= 0 || lifespanDays <= 0) {
    return 1;
  }
  return Math.max(0, 1 - remainingDays / lifespanDays);
}
