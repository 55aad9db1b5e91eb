import {getDayStart, getDueAt} from './calendarDays';
import {getHandoverTime} from './clock';
import {findStockRow, isRestockingLine} from './stock';

function changeStock(view, movement, {itemId, size}, qtyChange) {
  if (movement.pointId !== view.pointId) {
    return;
  }
  let row = findStockRow(view.stock, itemId, size);
  if (!row) {
    row = {itemId, size, qty: 0, minimumQty: null, countedAt: null};
    view.stock.push(row);
  }
  const isIncludedInCount =
    row.countedAt && getHandoverTime(movement) < Date.parse(row.countedAt);
  if (!isIncludedInCount) {
    row.qty = Math.max(0, row.qty + qtyChange);
  }
}

function applyIncomingLine(view, movement, line) {
  const assignment = view.assignments.find(({id}) => id === line.assignmentId);
  // Another device may have taken the same assignment back already.
  const returnedQty = Math.min(line.qty, assignment?.qty ?? 0);
  if (returnedQty === 0) {
    return;
  }
  assignment.qty -= returnedQty;
  if (isRestockingLine(line)) {
    changeStock(view, movement, line, returnedQty);
  }
}

function closeOverdueAssignments(view, movement, itemId) {
  const dayStartMs = getDayStart(getHandoverTime(movement), view.timeZone);
  for (const assignment of view.assignments) {
    if (
      assignment.employeeId === movement.employeeId &&
      assignment.itemId === itemId &&
      Date.parse(assignment.dueAt) < dayStartMs
    ) {
      assignment.qty = 0;
    }
  }
}

function applyOutgoingLine(view, movement, line) {
  const item = view.items.find(({id}) => id === line.itemId);
  if (!item) {
    return;
  }
  if (!item.requiresReturn) {
    closeOverdueAssignments(view, movement, item.id);
  }
  const handoverTime = getHandoverTime(movement);
  view.assignments.push({
    id: line.id,
    employeeId: movement.employeeId,
    itemId: line.itemId,
    size: line.size,
    qty: line.qty,
    issuedAt: new Date(handoverTime).toISOString(),
    dueAt: getDueAt(handoverTime, item.lifespanDays, view.timeZone),
  });
  changeStock(view, movement, line, -line.qty);
}

function getLines(movement, direction) {
  return movement.lines.filter(line => line.direction === direction);
}

/**
 * Returns the stock and active assignments that result from applying `movements`
 * (request bodies of POST /movements, oldest first) on top of `snapshot`, which is not changed.
 *
 * @param {{pointId: string, timeZone: string, items: object[], stock: object[], assignments: object[]}} snapshot
 */
export function applyMovements(snapshot, movements) {
  const view = {
    ...snapshot,
    stock: snapshot.stock.map(row => ({...row})),
    assignments: snapshot.assignments.map(assignment => ({...assignment})),
  };
  for (const movement of movements) {
    for (const line of getLines(movement, 'in')) {
      applyIncomingLine(view, movement, line);
    }
    for (const line of getLines(movement, 'out')) {
      applyOutgoingLine(view, movement, line);
    }
  }
  return {
    stock: view.stock,
    assignments: view.assignments.filter(({qty}) => qty > 0),
  };
}

/** Returns the size last taken of each item, by item id, after `movements`. */
export function getLastSizes(employee, movements) {
  const takenSizes = movements
    .filter(movement => movement.employeeId === employee.id)
    .flatMap(movement => getLines(movement, 'out'))
    .map(line => [line.itemId, line.size]);
  return {...employee.lastSizes, ...Object.fromEntries(takenSizes)};
}
