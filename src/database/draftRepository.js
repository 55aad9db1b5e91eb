import {hasIdleTimeoutElapsed} from '../domain/idleTime';

export async function getDraft(sql) {
  const row = await sql.selectOne('SELECT record, saved_at FROM drafts');
  return row && {draft: JSON.parse(row.record), savedAt: row.saved_at};
}

/** Tells whether the wizard holds a draft that the operator may confirm at any moment. */
export async function hasActiveDraft(sql) {
  const row = await sql.selectOne('SELECT saved_at FROM drafts');
  return row !== null && !hasIdleTimeoutElapsed(row.saved_at, Date.now());
}

export async function replaceDraft(sql, draft, savedAt) {
  await sql.execute('DELETE FROM drafts');
  await sql.execute(
    'INSERT INTO drafts (id, employee_id, saved_at, record) VALUES (?, ?, ?, ?)',
    [draft.id, draft.employeeId, savedAt, JSON.stringify(draft)],
  );
}

export async function deleteDraft(sql, draftId) {
  await sql.execute('DELETE FROM drafts WHERE id = ?', [draftId]);
}
