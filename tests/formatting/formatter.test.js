import {formatDeviceCode, getInitials} from '../../src/formatting';
import {createFormatter} from '../../src/formatting/createFormatter';
import {createI18n} from '../../src/translations';

// 22:30 on 1 March in São Paulo.
const LATE_EVENING = '2027-03-02T01:30:00Z';

function buildFormatter({
  language = 'en',
  timeZone = 'America/Sao_Paulo',
} = {}) {
  return createFormatter({
    t: createI18n(language).t,
    language,
    today: '2027-03-01',
    timeZone,
  });
}

test('an instant is shown in the organisation’s time zone', () => {
  expect(buildFormatter().formatDateTime(LATE_EVENING)).toBe(
    '1 Mar 2027, 22:30',
  );
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a calendar day is not shifted in %s',
  timeZone => {
    expect(buildFormatter({timeZone}).formatDate('2027-03-01')).toBe(
      '1 Mar 2027',
    );
  },
);

test.each([
  ['es', '4 dic. 2026'],
  ['pt-BR', '4 dez 2026'],
])('months are named in %s', (language, expected) => {
  expect(buildFormatter({language}).formatDate('2026-12-04')).toBe(expected);
});

test.each([
  ['2027-03-01T03:00:00Z', 'Today'],
  ['2027-03-01T02:59:00Z', 'Yesterday'],
  ['2027-02-28T02:59:00Z', '27 Feb 2027'],
])('on 1 March in São Paulo, %s is "%s"', (instant, expected) => {
  expect(buildFormatter().formatDay(instant)).toBe(expected);
});

test('a time slightly ahead of the device’s clock is not shown as future', () => {
  expect(buildFormatter().formatRelativeTime(Date.now() + 120_000)).toBe(
    'a few seconds ago',
  );
});

test('numbers use the language’s separators', () => {
  expect(buildFormatter({language: 'pt-BR'}).formatNumber(20_014.5, 2)).toBe(
    '20.014,50',
  );
});

test('the size of an item without sizes is translated', () => {
  expect(buildFormatter({language: 'es'}).formatSize('One size')).toBe(
    'Talla única',
  );
});

describe('a movement’s summary', () => {
  const gloves = {itemName: 'Cut gloves', size: 'M', qty: 2, direction: 'out'};
  const helmet = {
    itemName: 'Helmet',
    size: 'One size',
    qty: 1,
    direction: 'out',
  };

  test.each([
    [
      'gives the quantity and size of a single line',
      [gloves],
      '2 × Cut gloves M',
    ],
    ['leaves out a quantity of one and "One size"', [helmet], 'Helmet'],
    ['counts several lines', [gloves, helmet], '2 items'],
    [
      'names the new item of an exchange',
      [{...gloves, direction: 'in'}, helmet],
      'Helmet',
    ],
  ])('%s', (_, lines, expected) => {
    expect(buildFormatter().formatMovementLines(lines)).toBe(expected);
  });
});

test.each([
  ['marta da Silva', 'MS'],
  [' Cher ', 'C'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a device code is the start of the device id', () => {
  expect(formatDeviceCode('7f3a91c2-5d0a-4c8e-b1f3-7a62d94e0c15')).toBe(
    '7F3A-91',
  );
});
