import {
  findAssignment,
  findEarlyReissue,
  findItem,
  isCertificateExpired,
} from './kit';
import {
  MAX_LINE_COUNT,
  MAX_LINE_QTY,
  MAX_PHOTO_COUNT,
  WIZARD_STEPS,
} from './movementDraft';
import {isSignatureComplete} from './signature';
import {getStockQty} from './stock';

/**
 * A problem blocks the wizard and a note does not. Both are `{code, ...values}`,
 * where the values fill in the text for that code.
 * @typedef {{code: string}} Problem
 */

function findOutLineProblem(line, draft, equipment) {
  const item = findItem(equipment, line.itemId);
  if (!item.active) {
    return {code: 'itemInactive'};
  }
  if (!item.sizes.includes(line.size)) {
    return {code: 'sizeRequired'};
  }
  const stockQty = getStockQty(equipment.stock, line.itemId, line.size);
  if (stockQty <= 0) {
    return {code: 'outOfStock'};
  }
  return line.qty > stockQty ? {code: 'notEnoughStock', qty: stockQty} : null;
}

function findInLineProblem(line, draft, equipment) {
  const assignment = findAssignment(equipment, line.assignmentId);
  if (!assignment) {
    return {code: 'assignmentClosed'};
  }
  if (line.qty > assignment.qty) {
    return {code: 'notEnoughHeld', qty: assignment.qty};
  }
  return draft.type === 'exchange' && !line.reason
    ? {code: 'reasonRequired'}
    : null;
}

/** @returns {?Problem} */
export function findLineProblem(line, draft, equipment) {
  if (!Number.isInteger(line.qty) || line.qty < 1 || line.qty > MAX_LINE_QTY) {
    return {code: 'qtyOutOfRange', max: MAX_LINE_QTY};
  }
  return line.direction === 'out'
    ? findOutLineProblem(line, draft, equipment)
    : findInLineProblem(line, draft, equipment);
}

function findItemsProblem(draft, equipment) {
  const {type, lines} = draft;
  if (type !== 'return' && !equipment.employee.active) {
    return {code: 'employeeInactive'};
  }
  if (lines.length === 0) {
    return {code: 'noLines', context: type};
  }
  if (lines.length > MAX_LINE_COUNT) {
    return {code: 'tooManyLines', max: MAX_LINE_COUNT};
  }
  for (const line of lines) {
    const problem = findLineProblem(line, draft, equipment);
    if (problem) {
      return {...problem, itemName: findItem(equipment, line.itemId).name};
    }
  }
  return type === 'exchange' && lines.length < 2
    ? {code: 'replacementRequired'}
    : null;
}

export function isPhotoRequired({lines}) {
  return lines.some(
    line => line.condition === 'damaged' || line.reason === 'damage',
  );
}

export function canAddPhoto({photos}) {
  return photos.length < MAX_PHOTO_COUNT;
}

function findPhotosProblem(draft) {
  if (draft.photos.length > MAX_PHOTO_COUNT) {
    return {code: 'tooManyPhotos', max: MAX_PHOTO_COUNT};
  }
  return isPhotoRequired(draft) && draft.photos.length === 0
    ? {code: 'photoRequired'}
    : null;
}

function findSignatureProblem({signature}) {
  return isSignatureComplete(signature) ? null : {code: 'signatureRequired'};
}

const PROBLEM_FINDERS = {
  items: findItemsProblem,
  photos: findPhotosProblem,
  signature: findSignatureProblem,
};

/**
 * The first problem of `step` or of a step before it. Earlier steps are checked
 * again because a sync can change stock and assignments under an open draft.
 * @returns {?Problem}
 */
export function findDraftProblem(draft, equipment, step) {
  const steps = WIZARD_STEPS.slice(0, WIZARD_STEPS.indexOf(step) + 1);
  const problems = steps.map(name => PROBLEM_FINDERS[name]?.(draft, equipment));
  return problems.find(Boolean) ?? null;
}

/** What the operator should know about an `out` line before handing it over. */
export function listLineNotes(line, draft, equipment) {
  const item = findItem(equipment, line.itemId);
  const notes = [];
  if (isCertificateExpired(item, equipment.calendar)) {
    notes.push({code: 'certificateExpired', date: item.certificateExpiresOn});
  }
  const isSizeExchange = draft.lines.some(({reason}) => reason === 'size');
  const earlyAssignment = findEarlyReissue(equipment, item);
  if (earlyAssignment && !isSizeExchange) {
    notes.push({code: 'earlyReissue', date: earlyAssignment.dueAt});
  }
  return notes;
}
