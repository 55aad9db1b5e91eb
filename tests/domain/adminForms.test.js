import {
  getChangedFields,
  itemForm,
  parseSizes,
  pointForm,
} from '../../src/domain/adminForms';
import {buildItem} from '../support/builders';

test('sizes are trimmed, and blank or repeated ones are dropped', () => {
  expect(parseSizes(' S,M ; ,M,XL tall,')).toEqual(['S', 'M', 'XL tall']);
});

test.each([
  ['42,5', ['42,5']],
  ['42, 42,5, 43,', ['42', '42,5', '43']],
  ['42;42,5', ['42', '42,5']],
  ['41,42', ['41', '42']],
  ['4,5,6', ['4', '5', '6']],
])('a comma is decimal only in a half size: "%s"', (text, expected) => {
  expect(parseSizes(text)).toEqual(expected);
});

test('an item with one size has an empty sizes field', () => {
  expect(itemForm.toValues(buildItem({sizes: ['One size']})).sizes).toBe('');
});

test('a stored size with a comma is kept when another field is edited', () => {
  const initialValues = itemForm.toValues(buildItem({sizes: ['42,5']}));

  const fields = getChangedFields(itemForm, initialValues, {
    ...initialValues,
    name: 'Boots',
  });

  expect(fields).toEqual({name: 'Boots'});
});

test('a cleared certificate number is sent as null', () => {
  const initialValues = itemForm.toValues(
    buildItem({certificateNumber: 'CA 1'}),
  );

  const fields = getChangedFields(itemForm, initialValues, {
    ...initialValues,
    certificateNumber: ' ',
  });

  expect(fields).toEqual({certificateNumber: null});
});

test.each([
  [null, null, true],
  [0, 0, true],
  [0, null, false],
  [null, 10, false],
  [91, 10, false],
])('latitude %s with longitude %s has validity %s', (lat, lng, expected) => {
  expect(
    pointForm.schema.isValidSync({name: 'Dock', code: 'D', lat, lng}),
  ).toBe(expected);
});
