import 'moment/locale/es';
import 'moment/locale/pt-br';

import moment from 'moment-timezone';

import {formatItemName, joinParts, ONE_SIZE} from './text';

const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/**
 * Returns formatting functions for one language and time zone.
 * A date value is an ISO instant, milliseconds since the epoch, or a 'YYYY-MM-DD' calendar day.
 */
export function createFormatter({t, language, today, timeZone}) {
  function parseDate(value) {
    const date = DAY_PATTERN.test(value)
      ? moment.tz(value, DAY_FORMAT, timeZone)
      : moment.tz(value, timeZone);
    return date.locale(language);
  }

  const getDay = value => parseDate(value).format(DAY_FORMAT);
  const formatDate = value => parseDate(value).format('D MMM YYYY');
  const formatShortDate = value => parseDate(value).format('D MMM');
  const formatTime = value => parseDate(value).format('HH:mm');

  function formatDay(value) {
    const day = getDay(value);
    if (day === today) {
      return t('common:today');
    }
    const yesterday = getDay(parseDate(today).subtract(1, 'day'));
    return day === yesterday ? t('common:yesterday') : formatDate(value);
  }

  function formatDateRange({from, to}) {
    if (from && to) {
      return from === to
        ? formatDay(from)
        : `${formatShortDate(from)} – ${formatShortDate(to)}`;
    }
    if (from) {
      return t('common:dateRange.since', {date: formatShortDate(from)});
    }
    return to
      ? t('common:dateRange.until', {date: formatShortDate(to)})
      : t('common:dateRange.allTime');
  }

  /** Summarises a movement; an exchange is described by the item that went out. */
  function formatMovementLines(lines) {
    const outLines = lines.filter(line => line.direction === 'out');
    const shownLines = outLines.length > 0 ? outLines : lines;
    if (shownLines.length !== 1) {
      return t('common:itemCount', {count: shownLines.length});
    }
    const [{itemName, size, qty}] = shownLines;
    const name = formatItemName(itemName, size);
    return qty > 1 ? `${qty} × ${name}` : name;
  }

  function formatMovementEmployee({isEmployeeDeleted, employeeName}) {
    if (isEmployeeDeleted) {
      return t('common:deletedEmployee');
    }
    return employeeName ?? t('adminMovements:unknownEmployee');
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatDay,
    formatDateRange,
    formatMovementLines,
    formatDateTime: value => `${formatDate(value)}, ${formatTime(value)}`,
    formatDayTime: value => `${formatDay(value)}, ${formatTime(value)}`,
    // A clock that runs behind the server's must not turn a past event into a future one.
    formatRelativeTime: value =>
      moment.min(parseDate(value), parseDate(Date.now())).fromNow(),
    formatWeekday: value => parseDate(value).format('ddd'),
    formatMonth: value => parseDate(value).format('MMMM YYYY'),
    formatNumber: (value, fractionDigits = 0) =>
      value.toLocaleString(language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    formatPercent: ratio => ratio.toLocaleString(language, {style: 'percent'}),
    formatEmployeeSummary: ({department, badgeNo}) =>
      joinParts(department, t('common:badgeNamed', {badgeNo})),
    formatMovementEmployee,
    formatSize: size =>
      size === ONE_SIZE ? t('common:oneSize') : t('common:sizeNamed', {size}),
    formatSizeName: size => (size === ONE_SIZE ? t('common:oneSize') : size),
  };
}
