import {
  selectCanRecordMovements,
  selectDeviceStatus,
} from '../../src/store/deviceSlice';
import {
  buildIncomingLine,
  buildIssueInput,
  buildMovementInput,
} from '../../tests/support/builders';
import {expect, logins, test} from '../support/fixtures';
import {
  createEmployee,
  createItem,
  createPoint,
  getStockQty,
  receiveStock,
} from '../support/siteData';
import {
  approveDevice,
  startHeadlessDevice,
  stopHeadlessDevices,
} from './headlessDevice';

// The app polls once a minute and `expect.poll` gives up sooner, so only a live update can satisfy it.

let point;
let item;
let employee;
let device;

const startDevice = () =>
  startHeadlessDevice({email: logins.admin.email, point});

async function getShownQty({services}) {
  const {stock} = await services.roster.getPointStock();
  return stock.find(row => row.size === item.sizes[0]).qty;
}

async function recordIssue(lineOverrides) {
  const input = buildIssueInput(employee, item, lineOverrides);
  await device.services.movements.confirm(input);
  return input;
}

const getMovement = id => device.services.history.getMovement(id);

test.beforeEach(async ({admin}) => {
  point = await createPoint(admin);
  item = await createItem(admin);
  employee = await createEmployee(admin);
  await receiveStock(admin, {point, item, qty: 6});
  device = await startDevice();
});

test.afterEach(stopHeadlessDevices);

test('an approval reaches an open app', async ({admin}) => {
  await device.waitUntilListening();

  await admin.post(`/devices/${device.id}/approve`);

  await expect.poll(() => device.select(selectCanRecordMovements)).toBe(true);
});

test.describe('on an approved device', () => {
  test.beforeEach(({admin}) => approveDevice(admin, device));

  test('a stock change reaches an open app', async ({admin}) => {
    await device.waitUntilListening();

    await receiveStock(admin, {point, item, qty: 30});

    await expect.poll(() => getShownQty(device)).toBe(36);
  });

  test('a revocation reaches an open app', async ({admin}) => {
    await device.waitUntilListening();

    await admin.post(`/devices/${device.id}/revoke`);

    await expect.poll(() => device.select(selectDeviceStatus)).toBe('revoked');
  });

  test('a movement queued before a revocation is applied after a new approval', async ({
    admin,
  }) => {
    device.platform.network.setOnline(false);
    const {id} = await recordIssue();
    await admin.post(`/devices/${device.id}/revoke`);
    device.platform.network.setOnline(true);
    await device.services.sync.waitUntilIdle();
    expect(device.getPendingCount()).toBe(1);

    await device.services.binding.bindDevice({pointId: point.id});
    await approveDevice(admin, device);

    expect((await admin.get(`/movements/${id}`)).status).toBe('applied');
  });

  test('of two offline returns of one assignment, one is kept as rejected and stock rises once', async ({
    admin,
  }) => {
    const {lines} = await recordIssue();
    await device.services.sync.syncNow();
    const devices = [device, await startDevice()];
    await approveDevice(admin, devices[1]);
    for (const {platform, services} of devices) {
      platform.network.setOnline(false);
      await services.movements.confirm(
        buildMovementInput(employee, 'return', [
          buildIncomingLine(lines[0], {condition: 'good'}),
        ]),
      );
    }

    for (const {platform, services} of devices) {
      platform.network.setOnline(true);
      await services.sync.waitUntilIdle();
    }

    const {items} = await admin.get('/movements?type=return');
    expect(items.map(({status}) => status).sort()).toEqual([
      'applied',
      'rejected',
    ]);
    expect(await getStockQty(admin, {point, item})).toBe(6);
    expect(await Promise.all(devices.map(getShownQty))).toEqual([6, 6]);
  });

  test('a movement rejected for stock is sent by Retry after a goods receipt', async ({
    admin,
  }) => {
    const {id} = await recordIssue({qty: 7});
    await device.services.sync.syncNow();
    expect((await getMovement(id)).serverError.code).toBe('out_of_stock');
    await receiveStock(admin, {point, item, qty: 4});

    await device.services.movements.retry(id);
    await device.services.sync.waitUntilIdle();

    expect((await getMovement(id)).syncState).toBe('sent');
    expect(await getShownQty(device)).toBe(3);
  });

  test('an issue that the server refuses as malformed leaves the shown stock once archived', async () => {
    const {id} = await recordIssue({qty: 11});
    await device.services.sync.syncNow();
    expect(await getShownQty(device)).toBe(0);

    await device.services.movements.archive(id);

    expect(await getShownQty(device)).toBe(6);
  });

  test("a deleted employee's queued movement still changes stock", async ({
    admin,
  }) => {
    device.platform.network.setOnline(false);
    const {id} = await recordIssue({qty: 2});
    await admin.delete(`/employees/${employee.id}`);

    device.platform.network.setOnline(true);
    await device.services.sync.waitUntilIdle();

    expect(await getMovement(id)).toMatchObject({
      syncState: 'sent',
      employeeName: null,
    });
    expect(await getStockQty(admin, {point, item})).toBe(4);
  });
});
