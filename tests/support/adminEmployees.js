import {openAdminTile, serveRecords} from './adminMenu';
import {buildEmployee} from './builders';
import {replyWithImage} from './images';
import {pressButton} from './interactions';
import {buildPage} from './replies';

export const ENROLLED = {hasFace: true, faceConsentAt: '2026-12-04T09:00:00Z'};

/** An employee as the API describes one to an administrator. */
export function buildAdminEmployee(overrides) {
  return buildEmployee({
    faceConsentAt: null,
    faceExpiresAt: null,
    deletedAt: null,
    deletionRequestedAt: null,
    ...overrides,
  });
}

export function openEmployeeList(employees, handlers, options) {
  return openAdminTile(
    'Employees',
    {
      ...serveRecords('employees', employees),
      'GET /employees/{id}/assignments': () => buildPage([]),
      'GET /employees/{id}/photo': replyWithImage,
      'GET /overview/unequipped-employees': () => buildPage([]),
      'GET /movements': () => buildPage([]),
      ...handlers,
    },
    options,
  );
}

export async function openEmployee(employee, handlers) {
  const app = await openEmployeeList([employee], handlers);
  await pressButton(new RegExp(employee.name));
  return app;
}
