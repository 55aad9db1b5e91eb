import {createUnexpectedResponseError} from '../api/ApiError';
import {getMetadata} from '../database/metadataRepository';
import {listOverlayMovements} from '../database/outboxRepository';
import {
  getEmployee,
  listAssignments,
  listEmployeesByBadge,
  listEmployeesByWords,
  listItems,
  listRequirements,
  listStock,
} from '../database/snapshotRepository';
import {applyMovements, getLastSizes} from '../domain/overlay';

const SEARCH_RESULT_LIMIT = 50;

/** Reads the snapshot with the local movements applied. `assignments` covers at least `employeeIds`. */
async function readWithOverlay(sql, employeeIds) {
  const {device, point, organisation} = await getMetadata(sql);
  const movements = await listOverlayMovements(sql, device?.id ?? null);
  const items = await listItems(sql);
  const snapshot = {
    pointId: point?.id,
    timeZone: organisation?.timeZone,
    items,
    stock: await listStock(sql),
    assignments: await listAssignments(sql, [
      ...employeeIds,
      ...movements.map(movement => movement.employeeId),
    ]),
  };
  return {items, movements, ...applyMovements(snapshot, movements)};
}

async function readEmployeeEquipment(sql, employeeId) {
  const employee = await getEmployee(sql, employeeId);
  if (!employee) {
    return null;
  }
  const {items, movements, stock, assignments} = await readWithOverlay(sql, [
    employeeId,
  ]);
  return {
    employee: {...employee, lastSizes: getLastSizes(employee, movements)},
    assignments: assignments
      .filter(assignment => assignment.employeeId === employeeId)
      .sort(
        (first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt),
      ),
    requirements: await listRequirements(sql, employee.departmentKey),
    items,
    stock,
  };
}

async function readSearchResults(sql, text, {onlyWithoutFace}) {
  const badgeMatches = (await listEmployeesByBadge(sql, text)).filter(
    employee => !(onlyWithoutFace && employee.hasFace),
  );
  const wordMatches = await listEmployeesByWords(sql, text, {
    onlyWithoutFace,
    limit: SEARCH_RESULT_LIMIT,
  });
  const otherMatches = wordMatches.filter(
    employee => !badgeMatches.some(({id}) => id === employee.id),
  );
  return [...badgeMatches, ...otherMatches].slice(0, SEARCH_RESULT_LIMIT);
}

/** Identifies employees, and reads their equipment and the point's stock. */
export function createRoster({platform: {files}, storage, api, sync}) {
  async function findByBadge(text) {
    const matches = await storage.read(sql => listEmployeesByBadge(sql, text));
    return matches[0] ?? null;
  }

  async function getPointStock() {
    const {items, stock} = await storage.read(sql => readWithOverlay(sql, []));
    return {items, stock};
  }

  async function requestCandidates(uri) {
    try {
      const image = {uri, name: 'face.jpg', type: 'image/jpeg'};
      const reply = await api.post('/faces/match', {
        body: await api.createFormData([['image', image]]),
      });
      if (!reply?.candidates) {
        throw createUnexpectedResponseError('the match has no candidates');
      }
      return reply.candidates;
    } finally {
      await files.discardTemporary(uri);
    }
  }

  /** Returns the candidates for a temporary photo, which is deleted whatever the outcome. */
  async function matchFace({uri}) {
    const candidates = await requestCandidates(uri);
    for (const {employeeId} of candidates) {
      // Someone enrolled a moment ago may not be in the snapshot yet.
      if (!(await storage.read(sql => getEmployee(sql, employeeId)))) {
        await sync.pullChanges();
      }
    }
    return candidates;
  }

  return {
    searchEmployees: (text, options = {}) =>
      storage.read(sql => readSearchResults(sql, text, options)),
    getEmployeeEquipment: employeeId =>
      storage.read(sql => readEmployeeEquipment(sql, employeeId)),
    findByBadge,
    getPointStock,
    matchFace,
  };
}
