import {getDueAt} from './calendarDays';
import {isOverdue} from './dueStatus';
import {hasIdleTimeoutElapsed} from './idleTime';
import {createId} from './ids';
import {findItem, getDefaultSize, listKitGaps} from './kit';

export const MOVEMENT_TYPES = ['issue', 'return', 'exchange'];
export const WIZARD_STEPS = ['items', 'photos', 'signature', 'review'];
export const RETURN_CONDITIONS = ['good', 'damaged', 'lost'];
export const EXCHANGE_REASONS = ['size', 'worn', 'damage', 'expired', 'lost'];
export const MAX_LINE_QTY = 10;
export const MAX_LINE_COUNT = 50;
export const MAX_PHOTO_COUNT = 5;

/**
 * @typedef {object} Draft
 * @property {string} id becomes the movement's id
 * @property {'issue' | 'return' | 'exchange'} type
 * @property {string} employeeId
 * @property {string} operatorId who started the draft
 * @property {import('./identification').Identification} identification
 * @property {string} step one of WIZARD_STEPS
 * @property {object[]} lines as in POST /movements; `size` and `reason` are null until chosen
 * @property {{id: string, path: string}[]} photos
 * @property {?{base64: string, pointCount: number, declaration: string}} signature
 */

/** @returns {Draft} */
export function createDraft({
  type,
  employeeId,
  operatorId,
  identification,
  lines,
}) {
  return {
    id: createId(),
    type,
    employeeId,
    operatorId,
    identification,
    step: WIZARD_STEPS[0],
    lines,
    photos: [],
    signature: null,
  };
}

/** Whether a draft that outlived the app's process may be reopened. */
export function canResumeDraft({draft, savedAt}, {operatorId, nowMs}) {
  return (
    draft.operatorId === operatorId && !hasIdleTimeoutElapsed(savedAt, nowMs)
  );
}

export function createOutLine(employee, item, qty = 1) {
  return {
    id: createId(),
    direction: 'out',
    itemId: item.id,
    size: getDefaultSize(employee, item),
    qty: Math.min(qty, MAX_LINE_QTY),
  };
}

function createInLine({id, itemId, size, qty}) {
  return {id: createId(), direction: 'in', assignmentId: id, itemId, size, qty};
}

export function createReturnLine(assignment) {
  return {...createInLine(assignment), condition: 'good'};
}

export function createKitLines(equipment) {
  return listKitGaps(equipment).map(({item, qty}) =>
    createOutLine(equipment.employee, item, qty),
  );
}

/**
 * Proposes the same item, size and quantity. There is no `out` line when the
 * item is inactive, and no reason unless the assignment is overdue.
 */
export function createExchangeLines(equipment, assignment) {
  const item = findItem(equipment, assignment.itemId);
  const inLine = {
    ...createInLine(assignment),
    reason: isOverdue(assignment, equipment.calendar) ? 'expired' : null,
  };
  if (!item.active) {
    return [inLine];
  }
  const outLine = createOutLine(equipment.employee, item, assignment.qty);
  return item.sizes.includes(assignment.size)
    ? [inLine, {...outLine, size: assignment.size}]
    : [inLine, outLine];
}

export function updateLine(lines, lineId, changes) {
  return lines.map(line => (line.id === lineId ? {...line, ...changes} : line));
}

export function removeLine(lines, lineId) {
  return lines.filter(line => line.id !== lineId);
}

/** An exchange is one for one, so both of its lines have the same quantity. */
export function setExchangeQty(lines, qty) {
  return lines.map(line => ({...line, qty}));
}

export function getDeclaration(organisation, movementType) {
  return movementType === 'return'
    ? organisation.returnDeclarationText
    : organisation.declarationText;
}

/** Adds what a reader needs to each line: the item's name and category. */
export function describeLines(lines, equipment) {
  return lines.map(line => {
    const {name, category} = findItem(equipment, line.itemId);
    return {...line, itemName: name, category};
  });
}

/** Adds `dueAt` to each `out` line of a handover at `handedOverAt`. */
export function addDueDates(lines, {items, handedOverAt, timeZone}) {
  return lines.map(line => {
    const item = findItem({items}, line.itemId);
    return line.direction === 'out' && item
      ? {...line, dueAt: getDueAt(handedOverAt, item.lifespanDays, timeZone)}
      : line;
  });
}

/** The input of `services.movements.confirm` for a signed draft. */
export function buildMovementInput(draft) {
  return {
    id: draft.id,
    type: draft.type,
    employeeId: draft.employeeId,
    ...draft.identification,
    declaration: draft.signature.declaration,
    signatureBase64: draft.signature.base64,
    photos: draft.photos,
    lines: draft.lines,
  };
}
