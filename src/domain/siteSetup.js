/** Returns what a new site still has to create before its first handover, or null. */
export function getNextSetupStep({
  activePointCount,
  activeItemCount,
  activeEmployeeCount,
}) {
  if (activePointCount === 0) {
    return 'points';
  }
  if (activeItemCount === 0) {
    return 'catalog';
  }
  return activeEmployeeCount === 0 ? 'employees' : null;
}
