import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {pressButton, pressControl} from './interactions';
import {renderApp} from './renderApp';
import {buildPage} from './replies';
import {startServices} from './startServices';

export const SITE_COUNTS = {
  activeEmployeeCount: 2014,
  activeItemCount: 38,
  activePointCount: 3,
  activeOperatorCount: 9,
  approvedDeviceCount: 5,
  waitingDeviceCount: 0,
  openDeletionRequestCount: 0,
};

const MENU_HANDLERS = {
  'GET /organisation/counts': () => SITE_COUNTS,
  'GET /overview': () => ({
    fullyEquipped: {equippedCount: 23, employeeCount: 25},
    lowStockCount: 2,
  }),
  'GET /movements/review/count': () => ({count: 0}),
};

/** Opens the Admin tab of the whole app. `handlers` are the fake server's, by route. */
export async function openAdminMenu(handlers, options) {
  const app = await startServices({
    platform: createTestPlatform(),
    role: 'admin',
  });
  for (const [route, handler] of Object.entries({
    ...MENU_HANDLERS,
    ...handlers,
  })) {
    app.server.on(route, handler);
  }
  await renderApp({app, ...options});
  await pressControl('tab', 'Admin');
  return app;
}

export async function openAdminTile(title, handlers, options) {
  const app = await openAdminMenu(handlers, options);
  await pressButton(new RegExp(`^${title},`));
  return app;
}

/** Returns handlers that list, read, create and update `records` under `/<resource>`. */
export function serveRecords(resource, records) {
  const recordsById = new Map(records.map(record => [record.id, record]));
  function storeRecord(id, fields) {
    recordsById.set(id, {id, active: true, ...recordsById.get(id), ...fields});
    return recordsById.get(id);
  }
  return {
    [`GET /${resource}`]: () => buildPage([...recordsById.values()]),
    [`GET /${resource}/{id}`]: ({params, next}) =>
      recordsById.get(params.id) ?? next(),
    [`POST /${resource}`]: ({body}) => storeRecord('created', body),
    [`PATCH /${resource}/{id}`]: ({params, body}) =>
      storeRecord(params.id, body),
  };
}

export function getRequestBodies(server, route) {
  return server.getRequests(route).map(request => request.body);
}
