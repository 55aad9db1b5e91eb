import {nativeModules} from './support/nativeModules';
import {filePicker} from '../../src/platform/filePicker';

const {RNDocumentPicker: picker} = nativeModules;
const DOCUMENT = {
  uri: 'content://documents/1',
  name: 'staff.csv',
  type: 'text/csv',
  size: 120,
};

beforeEach(() => {
  picker.pick.mockResolvedValue([DOCUMENT]);
  picker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/staff.csv'},
  ]);
});

test('the picked file is returned as a local copy', async () => {
  expect(await filePicker.pickSpreadsheet()).toEqual({
    uri: 'file:///cache/staff.csv',
    name: 'staff.csv',
    type: 'text/csv',
    size: 120,
  });
});

test('a file with no content type gets a generic one', async () => {
  picker.pick.mockResolvedValue([{...DOCUMENT, type: null}]);

  expect(await filePicker.pickSpreadsheet()).toMatchObject({
    type: 'application/octet-stream',
  });
});

test('cancelling resolves to null', async () => {
  picker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

test('a failed copy throws its cause', async () => {
  picker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space left'},
  ]);

  await expect(filePicker.pickSpreadsheet()).rejects.toThrow('No space left');
});
