import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {getControls} from './controls';
import {executeSql} from './executeSql';

/** sql.js, saved to IndexedDB after each commit. It is not encrypted. */
export const sqlite = {
  async open({name}) {
    const SQL = await initSqlJs({locateFile: () => wasmUrl});
    const storageKey = `sqlite:${name}`;
    const database = new SQL.Database(await get(storageKey));
    const pragmas = new Set();
    let isInTransaction = false;

    async function saveDatabase() {
      if (!getControls().isDatabaseSaved) {
        return;
      }
      const bytes = database.export();
      // export() reopens the connection, which resets its settings.
      pragmas.forEach(pragma => database.run(pragma));
      await set(storageKey, bytes);
    }

    return {
      async execute(sql, params) {
        if (getControls().isStorageFull && /^\s*(INSERT|UPDATE)/i.test(sql)) {
          throw new Error('database or disk is full');
        }
        const result = executeSql(database, sql, params);
        if (/^\s*PRAGMA\s+(secure_delete|foreign_keys)/i.test(sql)) {
          pragmas.add(sql);
        } else if (/^\s*(BEGIN|COMMIT|ROLLBACK)/i.test(sql)) {
          isInTransaction = /BEGIN/i.test(sql);
        }
        if (!isInTransaction && !/^\s*(SELECT|WITH)/i.test(sql)) {
          await saveDatabase();
        }
        return result;
      },
      close: async () => database.close(),
    };
  },
};
