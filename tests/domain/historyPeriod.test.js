import {
  createDefaultPeriod,
  resolvePeriod,
} from '../../src/domain/historyPeriod';

test('the default period is the seven days up to today', () => {
  expect(createDefaultPeriod('2027-03-03')).toMatchObject({
    from: '2027-02-25',
    to: '2027-03-03',
  });
});

test('a period that ended on the day it was selected moves with the date', () => {
  const period = {
    from: '2027-03-01',
    to: '2027-03-07',
    selectedOn: '2027-03-07',
  };

  expect(resolvePeriod(period, '2027-03-09')).toEqual({
    from: '2027-03-03',
    to: '2027-03-09',
  });
});

test('a period in the past stays fixed', () => {
  const period = {
    from: '2027-03-01',
    to: '2027-03-02',
    selectedOn: '2027-03-07',
  };

  expect(resolvePeriod(period, '2027-03-09')).toEqual({
    from: '2027-03-01',
    to: '2027-03-02',
  });
});

test('an unbounded period stays unbounded', () => {
  const period = {from: null, to: null, selectedOn: '2027-03-07'};

  expect(resolvePeriod(period, '2027-03-09')).toEqual({from: null, to: null});
});
