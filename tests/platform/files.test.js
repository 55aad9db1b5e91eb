import {nativeModules} from './support/nativeModules';
import {CACHES_PATH, DOCUMENTS_PATH} from './support/nativeFileSystem';
import {files} from '../../src/platform/files';

const fileSystem = nativeModules.ReactNativeFs;
const DOWNLOAD = {
  url: 'https://ppe.test/exports/stock',
  headers: {Authorization: 'Bearer token'},
  fileName: 'stock.csv',
};

test('writing creates the parent directories inside the documents directory', async () => {
  await files.writeBase64('movements/1/signature.png', 'aW5r');

  expect(
    fileSystem.contents.get(`${DOCUMENTS_PATH}/movements/1/signature.png`),
  ).toBe('aW5r');
});

test('importing moves a temporary file whose URI is percent-encoded', async () => {
  const uri = await files.writeTemporary('photo #1.jpg', 'anBn');

  await files.importFile(uri, 'movements/1/photo.jpg');

  expect([...fileSystem.contents]).toEqual([
    [`${DOCUMENTS_PATH}/movements/1/photo.jpg`, 'anBn'],
  ]);
});

test('importing replaces an existing file', async () => {
  await files.writeBase64('photo.jpg', 'b2xk');

  await files.importFile(
    await files.writeTemporary('new.jpg', 'bmV3'),
    'photo.jpg',
  );

  expect(fileSystem.contents.get(`${DOCUMENTS_PATH}/photo.jpg`)).toBe('bmV3');
});

test('removing a directory removes its files', async () => {
  await files.writeBase64('movements/1/signature.png', 'aW5r');

  await files.remove('movements/1');

  expect(await files.exists('movements/1/signature.png')).toBe(false);
});

test('removing an absent path succeeds', async () => {
  await expect(files.remove('movements/absent')).resolves.toBeUndefined();
});

test('listing a directory returns the names of its entries', async () => {
  await files.writeBase64('movements/1/signature.png', 'aW5r');

  expect(await files.list('movements')).toEqual(['1']);
});

test('listing an absent directory returns no names', async () => {
  expect(await files.list('movements')).toEqual([]);
});

test('a display URI is absolute and percent-encoded', async () => {
  expect(await files.getDisplayUri('photo.jpg')).toBe(
    'file:///app%20data/Documents/photo.jpg',
  );
});

test('an upload part for a stored path has a file URI', async () => {
  const part = await files.createUploadPart({
    path: 'photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });

  expect(part).toEqual({
    uri: 'file:///app%20data/Documents/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('discarding deletes a temporary file', async () => {
  await files.discardTemporary(await files.writeTemporary('face.jpg', 'anBn'));

  expect(fileSystem.contents.size).toBe(0);
});

test('a temporary file name cannot leave its directory', async () => {
  await files.writeTemporary('../Ana/Luis.pdf', 'cGRm');

  expect([...fileSystem.contents.keys()]).toEqual([
    `${CACHES_PATH}/temporary/_._Ana_Luis.pdf`,
  ]);
});

test('a download sends the given headers', async () => {
  fileSystem.downloadFile.mockResolvedValueOnce({statusCode: 200});

  await files.download(DOWNLOAD);

  expect(fileSystem.downloadFile.mock.calls[0][0]).toMatchObject({
    fromUrl: DOWNLOAD.url,
    headers: DOWNLOAD.headers,
  });
});

test('a download resolves with an error status', async () => {
  fileSystem.downloadFile.mockResolvedValueOnce({statusCode: 401});

  expect(await files.download(DOWNLOAD)).toMatchObject({status: 401});
});

test('an interrupted download leaves no partial file', async () => {
  fileSystem.downloadFile.mockImplementationOnce(async ({toFile}) => {
    await fileSystem.writeFile(toFile, 'cGFydA==');
    throw new Error('Connection lost');
  });

  await expect(files.download(DOWNLOAD)).rejects.toThrow('Connection lost');

  expect(fileSystem.contents.size).toBe(0);
});
