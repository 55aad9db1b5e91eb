import {IN_JSON_ARRAY} from './sqlFragments';

/**
 * Removes the employees' personal data from local movements, and drops their pending uploads.
 * A queued movement is still sent, because it changes stock. Returns the number of movements changed.
 */
export async function anonymiseMovements(sql, employeeIds) {
  const params = [JSON.stringify(employeeIds)];
  await sql.execute(
    `DELETE FROM uploads
     WHERE movement_id IN (SELECT id FROM movements WHERE employee_id ${IN_JSON_ARRAY})`,
    params,
  );
  const {rowsAffected} = await sql.execute(
    `UPDATE movements SET
       is_employee_deleted = 1,
       labels = json_set(labels, '$.employeeName', NULL, '$.employeeBadgeNo', NULL),
       body = json_set(
         body, '$.lat', NULL, '$.lng', NULL, '$.accuracyM', NULL, '$.faceScore', NULL, '$.matchToken', NULL
       )
     WHERE employee_id ${IN_JSON_ARRAY} AND is_employee_deleted = 0`,
    params,
  );
  return rowsAffected;
}
