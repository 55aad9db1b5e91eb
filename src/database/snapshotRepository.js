import {normalizeSearchText} from '../domain/searchText';
import {updateMetadata} from './metadataRepository';
import {IN_JSON_ARRAY} from './sqlFragments';

const ROWS_PER_STATEMENT = 500;

const serializeRecord = record => JSON.stringify(record);

// For each table, how each column is computed from the server's row.
const TABLES = {
  employees: {
    id: employee => employee.id,
    search_name: employee => normalizeSearchText(employee.name),
    search_badge: employee => normalizeSearchText(employee.badgeNo),
    has_face: employee => Number(employee.hasFace),
    record: serializeRecord,
  },
  assignments: {
    id: assignment => assignment.id,
    employee_id: assignment => assignment.employeeId,
    item_id: assignment => assignment.itemId,
    size: assignment => assignment.size,
    qty: assignment => assignment.qty,
    issued_at: assignment => assignment.issuedAt,
    due_at: assignment => assignment.dueAt,
  },
  items: {id: item => item.id, record: serializeRecord},
  requirements: {
    id: requirement => requirement.id,
    department_key: requirement => requirement.departmentKey,
    record: serializeRecord,
  },
  stock: {
    item_id: row => row.itemId,
    size: row => row.size,
    record: serializeRecord,
  },
};

async function upsertRecords(sql, table, records) {
  const names = Object.keys(TABLES[table]);
  const getters = Object.values(TABLES[table]);
  const placeholders = `(${names.map(() => '?').join()})`;
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const batch = records.slice(start, start + ROWS_PER_STATEMENT);
    await sql.execute(
      `INSERT OR REPLACE INTO ${table} (${names.join()})
       VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap(record => getters.map(getValue => getValue(record))),
    );
  }
}

async function deleteRecords(sql, table, ids, column = 'id') {
  if (ids.length === 0) {
    return 0;
  }
  const {rowsAffected} = await sql.execute(
    `DELETE FROM ${table} WHERE ${column} ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  return rowsAffected;
}

/** Returns the number of employees that it deleted. */
export async function deleteEmployees(sql, employeeIds) {
  await deleteRecords(sql, 'assignments', employeeIds, 'employee_id');
  return deleteRecords(sql, 'employees', employeeIds);
}

/** Writes a page's rows and applies its tombstones. Returns the number of employees that it deleted. */
export async function writeSnapshotPage(sql, page) {
  for (const table of Object.keys(TABLES)) {
    await upsertRecords(sql, table, page[table]);
  }
  const {employeeIds, assignmentIds, requirementIds} = page.deleted;
  await deleteRecords(sql, 'requirements', requirementIds);
  await deleteRecords(sql, 'assignments', assignmentIds);
  return deleteEmployees(sql, employeeIds);
}

export async function deleteSnapshot(sql) {
  for (const table of Object.keys(TABLES)) {
    await sql.execute(`DELETE FROM ${table}`);
  }
  await updateMetadata(sql, {point: null, cursor: null, snapshotAt: null});
}

async function selectRecords(sql, statement, params) {
  const rows = await sql.selectAll(statement, params);
  return rows.map(row => JSON.parse(row.record));
}

export async function getEmployee(sql, employeeId) {
  const [employee = null] = await selectRecords(
    sql,
    'SELECT record FROM employees WHERE id = ?',
    [employeeId],
  );
  return employee;
}

/** Lists the employees whose badge number equals `text` without case. An identical one comes first. */
export function listEmployeesByBadge(sql, text) {
  return selectRecords(
    sql,
    `SELECT record FROM employees WHERE search_badge = ?
     ORDER BY json_extract(record, '$.badgeNo') = ? DESC`,
    [normalizeSearchText(text), text.trim()],
  );
}

/** Lists, by name, the employees whose name or badge number contains every word of `text`. */
export function listEmployeesByWords(sql, text, {onlyWithoutFace, limit}) {
  const words = normalizeSearchText(text).split(' ');
  // instr has no wildcard characters to escape, unlike LIKE.
  const conditions = words.map(
    () => '(instr(search_name, ?) OR instr(search_badge, ?))',
  );
  if (onlyWithoutFace) {
    conditions.push('has_face = 0');
  }
  return selectRecords(
    sql,
    `SELECT record FROM employees WHERE ${conditions.join(' AND ')}
     ORDER BY search_name, search_badge LIMIT ?`,
    [...words.flatMap(word => [word, word]), limit],
  );
}

export function listAssignments(sql, employeeIds) {
  return sql.selectAll(
    `SELECT id, employee_id AS employeeId, item_id AS itemId, size, qty, issued_at AS issuedAt, due_at AS dueAt
     FROM assignments WHERE employee_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(employeeIds)],
  );
}

export function listRequirements(sql, departmentKey) {
  return selectRecords(
    sql,
    'SELECT record FROM requirements WHERE department_key = ?',
    [departmentKey],
  );
}

export async function listItems(sql) {
  const items = await selectRecords(sql, 'SELECT record FROM items');
  const {compare} = new Intl.Collator();
  return items.sort((first, second) => compare(first.name, second.name));
}

export function listStock(sql) {
  return selectRecords(sql, 'SELECT record FROM stock');
}
