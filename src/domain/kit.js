import {getDueStatus, getElapsedShare, isOverdue} from './dueStatus';

const EARLY_REISSUE_ELAPSED_SHARE = 0.5;

/**
 * Everything that the rules know about one employee at this point.
 * @typedef {object} Equipment
 * @property {object} employee
 * @property {object[]} assignments active ones, by due date
 * @property {object[]} requirements of the employee's department
 * @property {object[]} items the whole catalog, inactive items too
 * @property {object[]} stock
 * @property {import('./dueStatus').Calendar} calendar
 */

export function findItem({items}, itemId) {
  return items.find(item => item.id === itemId);
}

export function findAssignment({assignments}, assignmentId) {
  return assignments.find(assignment => assignment.id === assignmentId);
}

function listHeldAssignments({assignments}, itemId) {
  return assignments.filter(assignment => assignment.itemId === itemId);
}

function sumQty(rows) {
  return rows.reduce((total, row) => total + row.qty, 0);
}

/** An inactive item cannot be issued, so it cannot be required either. */
function getRequiredQty(equipment, item) {
  const requirement = equipment.requirements.find(
    row => row.itemId === item.id,
  );
  return item.active && requirement ? requirement.qty : 0;
}

/**
 * Like `getDueStatus`, except that a past-due consumable is `lapsed`, not
 * `overdue`, where the department does not require it.
 */
export function getAssignmentStatus(equipment, assignment) {
  const status = getDueStatus(assignment.dueAt, equipment.calendar);
  const item = findItem(equipment, assignment.itemId);
  const isOptionalConsumable =
    !item.requiresReturn && getRequiredQty(equipment, item) === 0;
  return status === 'overdue' && isOptionalConsumable ? 'lapsed' : status;
}

/**
 * What one issue must hand over to complete the employee's kit: the missing
 * quantities, and replacements for overdue consumables. An overdue returnable
 * item is exchanged instead, so it counts as held here.
 * @param {Equipment} equipment
 * @returns {{item: object, qty: number, cause: 'missing' | 'overdue'}[]}
 */
export function listKitGaps(equipment) {
  if (!equipment.employee.active) {
    return [];
  }
  return equipment.items.flatMap(item => {
    const requiredQty = getRequiredQty(equipment, item);
    const held = listHeldAssignments(equipment, item.id);
    const usable = item.requiresReturn
      ? held
      : held.filter(assignment => !isOverdue(assignment, equipment.calendar));
    const qty = requiredQty - sumQty(usable);
    const cause = usable.length < held.length ? 'overdue' : 'missing';
    return qty > 0 ? [{item, qty, cause}] : [];
  });
}

/** Whether the department has requirements and each is held and in date. */
export function isFullyEquipped(equipment) {
  const requiredItems = equipment.items.filter(
    item => getRequiredQty(equipment, item) > 0,
  );
  const isMet = item =>
    sumQty(
      listHeldAssignments(equipment, item.id).filter(
        row => !isOverdue(row, equipment.calendar),
      ),
    ) >= getRequiredQty(equipment, item);
  return requiredItems.length > 0 && requiredItems.every(isMet);
}

export function canExchangeInOneTap(equipment, assignment) {
  const item = findItem(equipment, assignment.itemId);
  return (
    equipment.employee.active &&
    item.active &&
    item.requiresReturn &&
    isOverdue(assignment, equipment.calendar)
  );
}

/** The size to preselect, or null when the operator has to ask. */
export function getDefaultSize(employee, item) {
  if (item.sizes.length === 1) {
    return item.sizes[0];
  }
  const lastSize = employee.lastSizes[item.id];
  return item.sizes.includes(lastSize) ? lastSize : null;
}

/**
 * The held assignment that makes another issue of `item` early: less than half
 * of its lifespan has elapsed, and the kit is not short of the item.
 */
export function findEarlyReissue(equipment, item) {
  if (listKitGaps(equipment).some(gap => gap.item.id === item.id)) {
    return undefined;
  }
  return listHeldAssignments(equipment, item.id).find(
    assignment =>
      getElapsedShare(assignment, equipment.calendar) <
      EARLY_REISSUE_ELAPSED_SHARE,
  );
}

/** A certificate is valid through the day on which it expires. */
export function isCertificateExpired({certificateExpiresOn}, {today}) {
  return Boolean(certificateExpiresOn) && certificateExpiresOn < today;
}
