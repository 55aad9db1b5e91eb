import {createId} from '../../src/domain/ids';
import {DAY_MS} from './clock';

// A 1x1 PNG.
export const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function buildOperator(overrides) {
  return {
    id: createId(),
    name: 'Ana Costa',
    email: 'ana@example.com',
    role: 'operator',
    active: true,
    ...overrides,
  };
}

export function buildPoint(overrides) {
  return {
    id: createId(),
    name: 'Main storeroom',
    code: 'MAIN',
    active: true,
    ...overrides,
  };
}

export function buildDevice(point, overrides) {
  return {
    id: createId(),
    name: 'Test tablet',
    installId: 'install-1',
    status: 'pending',
    pointId: point.id,
    pointName: point.name,
    requestedByName: 'Ana Costa',
    requestedAt: new Date().toISOString(),
    decidedAt: null,
    rejectReason: null,
    unbindRequestedAt: null,
    lastSeenAt: null,
    pendingCount: 0,
    ...overrides,
  };
}

export function buildOrganisation(overrides) {
  return {
    name: 'Northside Steel',
    timeZone: 'UTC',
    declarationText: 'I received this equipment.',
    returnDeclarationText: 'I returned this equipment.',
    faceMatchingEnabled: true,
    ...overrides,
  };
}

export function buildEmployee(overrides) {
  return {
    id: createId(),
    badgeNo: '00417',
    name: 'Marta Silva',
    department: 'Welding',
    departmentKey: (overrides?.department ?? 'Welding').toLowerCase(),
    active: true,
    hasFace: false,
    lastSizes: {},
    ...overrides,
  };
}

export function buildItem(overrides) {
  return {
    id: createId(),
    sku: 'HLM-01',
    name: 'Safety helmet',
    sizes: ['M', 'L'],
    lifespanDays: 30,
    requiresReturn: true,
    category: 'head',
    certificateNumber: null,
    certificateExpiresOn: null,
    active: true,
    ...overrides,
  };
}

export function buildStock(item, overrides) {
  return {
    itemId: item.id,
    size: item.sizes[0],
    qty: 10,
    minimumQty: null,
    countedAt: null,
    ...overrides,
  };
}

export function buildAssignment(employee, item, overrides) {
  return {
    id: createId(),
    employeeId: employee.id,
    itemId: item.id,
    size: item.sizes[0],
    qty: 1,
    issuedAt: new Date().toISOString(),
    dueAt: new Date(Date.now() + item.lifespanDays * DAY_MS).toISOString(),
    ...overrides,
  };
}

export function buildRequirement(employee, item, overrides) {
  return {
    id: createId(),
    departmentKey: employee.departmentKey,
    itemId: item.id,
    qty: 1,
    ...overrides,
  };
}

export function buildOutgoingLine(item, overrides) {
  return {
    id: createId(),
    itemId: item.id,
    size: item.sizes[0],
    qty: 1,
    direction: 'out',
    ...overrides,
  };
}

export function buildIncomingLine({id, itemId, size, qty}, overrides) {
  return {
    id: createId(),
    assignmentId: id,
    itemId,
    size,
    qty,
    direction: 'in',
    ...overrides,
  };
}

/** Builds the input of `services.movements.confirm`. */
export function buildMovementInput(employee, type, lines) {
  return {
    id: createId(),
    type,
    employeeId: employee.id,
    identMethod: 'manual',
    declaration: 'I received this equipment.',
    signatureBase64: IMAGE_BASE64,
    photos: [],
    lines,
  };
}

export function buildIssueInput(employee, item, lineOverrides) {
  return buildMovementInput(employee, 'issue', [
    buildOutgoingLine(item, lineOverrides),
  ]);
}
