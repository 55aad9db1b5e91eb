/** Returns what an employee who leaves must give back. A consumable never has to be. */
export function selectOutstandingAssignments(assignments) {
  return assignments.filter(assignment => assignment.requiresReturn);
}
