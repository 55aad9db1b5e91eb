import initSqlJs from 'sql.js';
import {executeSql} from '../standIns/executeSql';

/**
 * One in-memory database that outlives its connections. Opening it again acts
 * like a restart: the earlier connection fails and its transaction rolls back.
 */
export function createMemorySqlite() {
  let database = null;
  let currentConnection = null;

  return {
    async open() {
      const SQL = await initSqlJs();
      const bytes = database?.export();
      database?.close();
      database = new SQL.Database(bytes);
      const connection = {
        async execute(sql, params) {
          if (connection !== currentConnection) {
            throw new Error(`The connection is closed: cannot execute ${sql}`);
          }
          return executeSql(database, sql, params);
        },
        async close() {
          if (connection === currentConnection) {
            currentConnection = null;
          }
        },
      };
      currentConnection = connection;
      return connection;
    },
    /** Returns the database file. This resets the connection's PRAGMAs. */
    exportBytes: () => database.export(),
  };
}
