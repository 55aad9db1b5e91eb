/** @returns {'pending'|'unbindRequested'|'approved'|'rejected'|'revoked'} */
export function getDeviceState({status, unbindRequestedAt}) {
  return status === 'approved' && unbindRequestedAt
    ? 'unbindRequested'
    : status;
}
