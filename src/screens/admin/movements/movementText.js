import {getErrorMessage} from '../../../formatting';

export function getEmployeeLabel(movement, t) {
  if (movement.isEmployeeDeleted) {
    return t('common:deletedEmployee');
  }
  return movement.employeeName ?? t('adminMovements:unknownEmployee');
}

export function getRejectionMessage(movement, t) {
  return getErrorMessage(
    {code: movement.rejectionCode, details: movement.rejectionDetails},
    t,
  );
}
