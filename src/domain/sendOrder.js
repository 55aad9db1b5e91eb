import {encodeStockKey, isRestockingLine} from './stock';

// One 500 may be a passing fault. Three for the same movement point at its content.
const STALL_ERROR_COUNT = 3;

/** A stalled movement is still retried, but independent movements no longer wait for it. */
export function isStalled({internalErrorCount}) {
  return internalErrorCount >= STALL_ERROR_COUNT;
}

function getStockKeys({pointId}, lines) {
  return lines.map(({itemId, size}) => encodeStockKey({pointId, itemId, size}));
}

/**
 * Drops each entry that depends on an earlier one: one of the same employee, whose assignments it
 * may close, or one that restocks an item and size that it takes. Two movements that take from the
 * same stock row are independent, because either order gives the same level.
 */
function filterIndependentEntries(queue) {
  const employeeIds = new Set();
  const restockedKeys = new Set();
  const independentEntries = [];
  for (const entry of queue) {
    const {body} = entry;
    const outLines = body.lines.filter(line => line.direction === 'out');
    const isDependent =
      employeeIds.has(body.employeeId) ||
      getStockKeys(body, outLines).some(key => restockedKeys.has(key));
    if (!isDependent) {
      independentEntries.push(entry);
    }
    employeeIds.add(body.employeeId);
    for (const key of getStockKeys(body, body.lines.filter(isRestockingLine))) {
      restockedKeys.add(key);
    }
  }
  return independentEntries;
}

/**
 * Returns the entry of `queue` to send next, or null: the oldest independent one that is not
 * stalled, and otherwise the stalled one whose last attempt is the oldest.
 *
 * @param {{body: object, internalErrorCount: number, internalErrorAt: ?number}[]} queue in insertion order
 */
export function selectNextEntry(queue) {
  const entries = filterIndependentEntries(queue);
  const [longestStalled = null] = entries
    .filter(isStalled)
    .sort((first, second) => first.internalErrorAt - second.internalErrorAt);
  return entries.find(entry => !isStalled(entry)) ?? longestStalled;
}
