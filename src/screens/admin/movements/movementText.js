import {getErrorMessage} from '../../../formatting';

export function getRejectionMessage(movement, t) {
  return getErrorMessage(
    {code: movement.rejectionCode, details: movement.rejectionDetails},
    t,
  );
}
