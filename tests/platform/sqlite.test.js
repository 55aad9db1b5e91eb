import {nativeSqlite} from './support/nativeModules';
import {DOCUMENTS_PATH} from './support/nativeFileSystem';
import packageJson from '../../package.json';
import {sqlite} from '../../src/platform/sqlite';

const OPTIONS = {name: 'kitpoint.db', encryptionKey: 'ab'.repeat(32)};
const nativeConnection = {execute: jest.fn(), close: jest.fn()};

beforeEach(() => nativeSqlite.open.mockReturnValue(nativeConnection));

test('package.json builds op-sqlite with SQLCipher', () => {
  expect(packageJson['op-sqlite'].sqlcipher).toBe(true);
});

test('a build without SQLCipher refuses to open the database', async () => {
  nativeSqlite.isSQLCipher.mockReturnValueOnce(false);

  await expect(sqlite.open(OPTIONS)).rejects.toThrow('without SQLCipher');
});

test('the key is passed in raw-key syntax', async () => {
  await sqlite.open(OPTIONS);

  expect(nativeSqlite.open.mock.calls[0][0].encryptionKey).toBe(
    `x'${OPTIONS.encryptionKey}'`,
  );
});

test('the database is inside the directory that backups exclude', async () => {
  await sqlite.open(OPTIONS);

  expect(nativeSqlite.open.mock.calls[0][0].location).toBe(
    `${DOCUMENTS_PATH}/databases`,
  );
});

test('execute binds the parameters and returns the rows', async () => {
  nativeConnection.execute.mockImplementation(async (sql, [qty]) => ({
    rows: [{qty}],
    rowsAffected: 0,
  }));
  const connection = await sqlite.open(OPTIONS);

  expect(await connection.execute('SELECT ? AS qty', [4])).toEqual({
    rows: [{qty: 4}],
    rowsAffected: 0,
  });
});

test('close closes the native connection', async () => {
  await (await sqlite.open(OPTIONS)).close();

  expect(nativeConnection.close).toHaveBeenCalledTimes(1);
});
