import {AppError} from './AppError';

function buildLine(line, item) {
  const {id, itemId, size, qty, direction, assignmentId, condition, reason} =
    line;
  return {
    id,
    itemId,
    size,
    qty,
    direction,
    assignmentId,
    condition,
    reason,
    itemName: item?.name,
    sku: item?.sku,
    certificateNumber: item?.certificateNumber,
  };
}

export function assertCanRecord({operator, device, point, employee}) {
  if (!operator) {
    throw new AppError('session_expired', 'No operator is signed in');
  }
  if (device?.status !== 'approved' || !point) {
    throw new AppError(
      'device_not_approved',
      `The device is not approved with a snapshot: status=${device?.status}`,
    );
  }
  if (!point.active) {
    throw new AppError('point_inactive', `Point ${point.id} is inactive`);
  }
  if (!employee) {
    throw new AppError(
      'employee_not_found',
      'The employee is not in the snapshot',
    );
  }
}

/** Returns the request `body` of POST /movements, and the `labels` that History shows without a snapshot. */
export function buildMovementRecord(input, context) {
  const {operator, device, point, employee, items} = context;
  const findItem = line => items.find(item => item.id === line.itemId);
  return {
    body: {
      id: input.id,
      type: input.type,
      employeeId: employee.id,
      operatorId: operator.id,
      pointId: point.id,
      deviceId: device.id,
      identMethod: input.identMethod,
      faceScore: input.faceScore ?? null,
      matchToken: input.matchToken ?? null,
      createdAt: new Date(context.createdAtMs).toISOString(),
      clockOffsetMs: context.clockOffsetMs,
      ...context.coordinates,
      declaration: input.declaration,
      signatureId: context.signatureId,
      photos: input.photos.map(({id, lineId = null}) => ({id, lineId})),
      lines: input.lines.map(line => buildLine(line, findItem(line))),
    },
    labels: {
      employeeName: employee.name,
      employeeBadgeNo: employee.badgeNo,
      operatorName: operator.name,
      pointName: point.name,
      categories: Object.fromEntries(
        input.lines.map(line => [line.itemId, findItem(line)?.category]),
      ),
    },
  };
}
