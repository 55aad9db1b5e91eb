const SUCCESS_SHARE = 0.9;
const WARNING_SHARE = 0.6;

/**
 * The share of employees who are fully equipped, rounded down to a whole
 * percent so that 100% always means everyone. Null when nothing is required.
 */
export function getEquippedShare({equippedCount, employeeCount}) {
  return employeeCount === 0
    ? null
    : Math.floor((100 * equippedCount) / employeeCount) / 100;
}

export function getEquippedTone(share) {
  if (share >= SUCCESS_SHARE) {
    return 'success';
  }
  return share >= WARNING_SHARE ? 'warning' : 'error';
}

/** An unmet requirement is missing if too few are held, and otherwise overdue. */
export function getGapCause({heldQty, requiredQty}) {
  return heldQty < requiredQty ? 'missing' : 'overdue';
}
