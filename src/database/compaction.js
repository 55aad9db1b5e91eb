import {hasActiveDraft} from './draftRepository';
import {getMetadata, updateMetadata} from './metadataRepository';

/** Call it in the transaction that deletes personal data, so that a crash cannot skip the VACUUM. */
export function requestCompaction(sql) {
  return updateMetadata(sql, {isCompactionDue: true});
}

/**
 * secure_delete zeroes a deleted row, but not the copies that page splits left in unused space.
 * VACUUM removes them. It can hold the connection for seconds, so it waits while a draft is open.
 */
export async function compactIfDue(sql) {
  const {isCompactionDue} = await getMetadata(sql);
  if (isCompactionDue && !(await hasActiveDraft(sql))) {
    await sql.execute('VACUUM');
    await updateMetadata(sql, {isCompactionDue: false});
  }
}
