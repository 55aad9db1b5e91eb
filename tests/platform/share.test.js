import {nativeModules} from './support/nativeModules';
import {CACHES_PATH} from './support/nativeFileSystem';
import {files} from '../../src/platform/files';
import {createShare} from '../../src/platform/share';

const {ReactNativeFs: fileSystem, RNShare} = nativeModules;

async function shareRecord() {
  const uri = await files.writeTemporary('download', 'cGRm');
  await createShare().shareFile({
    uri,
    fileName: 'João Silva.pdf',
    mimeType: 'application/pdf',
  });
  return uri;
}

afterEach(() => jest.useRealTimers());

test('the sheet gets the file under the requested name and type', async () => {
  await shareRecord();

  expect(RNShare.open.mock.calls[0][0]).toMatchObject({
    urls: ['file:///app%20data/Caches/shared/Jo%C3%A3o%20Silva.pdf'],
    type: 'application/pdf',
  });
});

test('the shared file stays readable after the caller discards its own', async () => {
  await files.discardTemporary(await shareRecord());

  expect(fileSystem.contents.get(`${CACHES_PATH}/shared/João Silva.pdf`)).toBe(
    'cGRm',
  );
});

test('dismissing the sheet is not an error', async () => {
  RNShare.open.mockResolvedValueOnce({success: false});

  await expect(shareRecord()).resolves.toBeDefined();
});

test('a cancelled share on iOS stays pending while the sheet is being dismissed', async () => {
  jest.useFakeTimers();
  RNShare.open.mockResolvedValueOnce({success: false});
  const onResolved = jest.fn();

  shareRecord().then(onResolved);
  await jest.advanceTimersByTimeAsync(300);

  expect(RNShare.open).toHaveBeenCalled();
  expect(onResolved).not.toHaveBeenCalled();
});

test('shared files are removed on the next start', async () => {
  await files.discardTemporary(await shareRecord());

  createShare();
  await new Promise(setImmediate);

  expect(fileSystem.contents.size).toBe(0);
});
