import {runStorageOperation} from '../domain/AppError';
import {compactIfDue} from './compaction';
import {MIGRATIONS} from './migrations';

const DATABASE_NAME = 'kitpoint.db';
const ENCRYPTION_KEY_STORAGE_KEY = 'databaseKey';
// With the default 2 MiB, a full fetch writes and encrypts the same index pages many times.
const CACHE_SIZE_KIB = 16_384;

async function getEncryptionKey({secureStorage, random}) {
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_STORAGE_KEY);
  if (storedKey) {
    return storedKey;
  }
  const key = random.createKey();
  await secureStorage.setItem(ENCRYPTION_KEY_STORAGE_KEY, key);
  return key;
}

/** Creates the `sql` argument of the repositories. */
function createExecutor(connection) {
  const execute = (statement, params = []) =>
    runStorageOperation(() => connection.execute(statement, params));
  const selectAll = async (statement, params) =>
    (await execute(statement, params)).rows;
  const selectOne = async (statement, params) =>
    (await selectAll(statement, params))[0] ?? null;
  return {execute, selectAll, selectOne};
}

async function runTransaction(sql, operation) {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk. ROLLBACK then fails too.
    await sql.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function applyMigrations(sql) {
  const {user_version: version} = await sql.selectOne('PRAGMA user_version');
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await runTransaction(sql, async () => {
      for (const statement of MIGRATIONS[index]) {
        await sql.execute(statement);
      }
      await sql.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function openConnection(platform) {
  const connection = await runStorageOperation(async () =>
    platform.sqlite.open({
      name: DATABASE_NAME,
      encryptionKey: await getEncryptionKey(platform),
    }),
  );
  try {
    const sql = createExecutor(connection);
    await sql.execute('PRAGMA secure_delete = ON');
    await sql.execute(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
    await applyMigrations(sql);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Wraps the one encrypted connection. Operations run one at a time in call order,
 * so a read of several statements never sees part of a transaction.
 */
export function createDatabase(platform) {
  let connection = null;
  let queue = Promise.resolve();

  function enqueueOperation(operation) {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  function read(operation) {
    return enqueueOperation(() => operation(createExecutor(connection)));
  }

  return {
    open: () =>
      enqueueOperation(async () => {
        connection ??= await openConnection(platform);
      }),
    close: () =>
      enqueueOperation(async () => {
        await connection?.close();
        connection = null;
      }),
    read,
    write: operation => read(sql => runTransaction(sql, operation)),
    compactIfDue: () => read(compactIfDue),
  };
}
