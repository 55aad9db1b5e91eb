import {
  buildIncomingLine,
  buildIssueInput,
  buildMovementInput,
} from '../../tests/support/builders';
import {replyWithError} from '../../tests/support/replies';
import {expect, logins, test} from '../support/fixtures';
import {
  createEmployee,
  createItem,
  createPoint,
  receiveStock,
} from '../support/siteData';
import {
  approveDevice,
  startHeadlessDevice,
  stopHeadlessDevices,
} from './headlessDevice';

const ATTEMPTS_UNTIL_STALLED = 3;

let point;
let item;
let otherEmployee;
let device;
let failingMovementId;

async function fetchWithFault(request) {
  const isFailing =
    request.url.endsWith('/movements') &&
    (await request.clone().json()).id === failingMovementId;
  return isFailing ? replyWithError(500, 'internal_error') : fetch(request);
}

async function recordAndSync(input) {
  await device.services.movements.confirm(input);
  await device.services.sync.syncNow();
  return input;
}

// The point's only unit is issued, and its return keeps getting a 500.
test.beforeEach(async ({admin}) => {
  point = await createPoint(admin);
  item = await createItem(admin);
  const employee = await createEmployee(admin);
  otherEmployee = await createEmployee(admin, {badgeNo: '00999'});
  await receiveStock(admin, {point, item, qty: 1});
  device = await startHeadlessDevice({
    email: logins.admin.email,
    point,
    fetch: fetchWithFault,
  });
  await approveDevice(admin, device);

  const {lines} = await recordAndSync(buildIssueInput(employee, item));
  const failingReturn = buildMovementInput(employee, 'return', [
    buildIncomingLine(lines[0], {condition: 'good'}),
  ]);
  failingMovementId = failingReturn.id;
  await device.services.movements.confirm(failingReturn);
  for (let attempt = 0; attempt < ATTEMPTS_UNTIL_STALLED; attempt += 1) {
    await device.services.sync.syncNow();
  }
});

test.afterEach(stopHeadlessDevices);

test('an issue of another item is applied while the return is stalled', async ({
  admin,
}) => {
  const otherItem = await createItem(admin, {sku: 'OTHER'});
  await receiveStock(admin, {point, item: otherItem, qty: 1});
  await device.services.sync.syncNow();

  const {id} = await recordAndSync(buildIssueInput(otherEmployee, otherItem));

  expect((await admin.get(`/movements/${id}`)).status).toBe('applied');
});

test('an issue of the returned unit is applied after the return, not rejected', async ({
  admin,
}) => {
  const {id} = await recordAndSync(buildIssueInput(otherEmployee, item));

  failingMovementId = null;
  await device.services.sync.syncNow();

  expect((await admin.get(`/movements/${id}`)).status).toBe('applied');
});
