/** Runs one statement on a sql.js database and returns the adapter's result. */
export function executeSql(database, sql, params = []) {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return {rows, rowsAffected: database.getRowsModified()};
  } finally {
    statement.free();
  }
}
