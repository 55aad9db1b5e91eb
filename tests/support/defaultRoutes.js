import {buildDevice} from './builders';
import {replyWithError, replyWithJson} from './replies';

export const VALID_CODE = '123456';

function createAuthRoutes(data) {
  return {
    'POST /auth/code/request': () => new Response(null, {status: 202}),
    'POST /auth/code/verify': ({body}) =>
      body.code === VALID_CODE
        ? {
            accessToken: data.accessToken,
            refreshToken: `refresh-${data.operator.id}`,
            operator: data.operator,
          }
        : replyWithError(401, 'wrong_code'),
    'POST /auth/refresh': () => ({accessToken: data.accessToken}),
    'POST /auth/signout': () => undefined,
    'GET /me': () => data.operator,
  };
}

function createDeviceRoutes(data) {
  const updateDevice = changes => Object.assign(data.device, changes);
  return {
    'GET /organisation': () => data.organisation,
    'GET /points': ({query: {q = '', code}}) => ({
      items: data.points.filter(point =>
        code
          ? point.code === code
          : point.name.toLowerCase().includes(q.toLowerCase()),
      ),
      nextCursor: null,
    }),
    'POST /devices/bind': ({body}) => {
      const point = data.points.find(({id}) => id === body.pointId);
      data.device = buildDevice(point, data.device && {id: data.device.id});
      return {...data.device, deviceToken: 'device-token'};
    },
    'GET /devices/{id}': () => data.device ?? replyWithError(404, 'not_found'),
    'POST /devices/{id}/approve': () => updateDevice({status: 'approved'}),
    'POST /devices/{id}/unbind-request': () =>
      updateDevice({unbindRequestedAt: new Date().toISOString()}),
    'DELETE /devices/{id}/unbind-request': () =>
      updateDevice({unbindRequestedAt: null}),
  };
}

/** Builds a one-page snapshot that lists all of `data`. */
export function buildSnapshotPage(data, overrides) {
  return {
    serverId: data.serverId,
    serverTime: new Date().toISOString(),
    cursor: 'cursor-1',
    hasMore: false,
    reset: false,
    device: data.device,
    point: data.points.find(({id}) => id === data.device.pointId),
    organisation: data.organisation,
    employees: data.employees,
    items: data.items,
    requirements: data.requirements,
    assignments: data.assignments,
    stock: data.stock,
    movements: data.movementStatuses,
    deleted: data.deleted,
    ...overrides,
  };
}

function createSyncRoutes(data) {
  const requireApproval = handler => request => {
    const status = data.device?.status;
    if (status === 'approved') {
      return handler(request);
    }
    const code = status === 'revoked' ? 'revoked' : 'device_not_approved';
    return replyWithError(403, code);
  };
  return {
    'GET /snapshot': requireApproval(({query}) =>
      buildSnapshotPage(data, {reset: !query.cursor}),
    ),
    // It applies no rules, and leaves the snapshot as it is, so the app's overlay shows the effect.
    'POST /movements': requireApproval(({body}) => {
      if (!data.movements.some(({id}) => id === body.id)) {
        data.movements.push(body);
      }
      return replyWithJson({id: body.id, status: 'applied'}, 201);
    }),
    'PUT /movements/{id}/media/{mediaId}': requireApproval(({params}) => {
      data.mediaIds.add(params.mediaId);
      return {id: params.mediaId};
    }),
  };
}

export function createDefaultRoutes(data) {
  return {
    ...createAuthRoutes(data),
    ...createDeviceRoutes(data),
    ...createSyncRoutes(data),
  };
}
