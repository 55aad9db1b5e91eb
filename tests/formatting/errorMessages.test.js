import {getErrorMessage, getFieldErrorMessage} from '../../src/formatting';
import {createI18n} from '../../src/translations';

const i18n = createI18n('en');
const t = i18n.getFixedT('en', 'common');

test('a code is found in any namespace', () => {
  expect(getErrorMessage({code: 'wrong_code'}, t)).toMatch(/^Wrong code/);
});

test('the caller’s namespace overrides the common text', () => {
  const authT = i18n.getFixedT('en', 'auth');

  expect(getErrorMessage({code: 'network_unavailable'}, authT)).toBe(
    'No connection: sign-in needs network',
  );
});

test('an error about an item names the item and its size', () => {
  const error = {
    code: 'out_of_stock',
    details: {itemName: 'Safety boots', size: '43'},
  };

  expect(getErrorMessage(error, t)).toContain('Safety boots 43');
});

test('details are not read as i18next options', () => {
  expect(
    getErrorMessage({code: 'wrong_code', details: {lng: 'es'}}, t),
  ).toMatch(/^Wrong code/);
});

test.each([
  ['an unknown code', {code: 'new_in_a_later_server', message: 'Raw text'}],
  ['an error without a code', new TypeError('Raw text')],
  ['no error', null],
])('%s gives the general text', (_, error) => {
  expect(getErrorMessage(error, t)).toBe('Something went wrong. Try again.');
});

test('an unknown field code gives the general field text', () => {
  expect(getFieldErrorMessage('new_in_a_later_server', t)).toBe(
    'Check this value',
  );
});
