import {expect, logins, test} from '../support/fixtures';
import {
  createEmployee,
  createItem,
  createPoint,
  readSampleFace,
  readSampleSignature,
  receiveStock,
} from '../support/siteData';
import {createRandom} from './createRandom';
import {startFaultyDevice} from './faultyDevice';
import {approveDevice, stopHeadlessDevices} from './headlessDevice';
import {recordRandomMovement} from './randomMovements';

const MOVEMENT_COUNT = Number(process.env.FAULT_MOVEMENT_COUNT ?? 60);
const SEED = process.env.FAULT_SEED ?? '1';
const EMPLOYEE_COUNT = 8;
const INITIAL_QTY = 3 * MOVEMENT_COUNT;

const readBytes = async body => Buffer.from(await body.arrayBuffer());
const describeStock = rows =>
  rows.map(({itemId, size, qty}) => [itemId, size, qty]).sort();
const describeAssignments = rows => rows.map(({id, qty}) => [id, qty]).sort();
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

async function listAll(admin, path, query) {
  const items = [];
  let cursor = '';
  do {
    const search = new URLSearchParams({...query, cursor});
    const page = await admin.get(`${path}?${search}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function createSite(admin) {
  const points = [
    await createPoint(admin),
    await createPoint(admin, {name: 'Field truck', code: 'FT-01'}),
  ];
  const items = [
    await createItem(admin),
    await createItem(admin, {sku: 'HLM', name: 'Helmet', requiresReturn: true}),
  ];
  for (const point of points) {
    for (const item of items) {
      for (const size of item.sizes) {
        await receiveStock(admin, {point, item, size, qty: INITIAL_QTY});
      }
    }
  }
  const employees = [];
  while (employees.length < EMPLOYEE_COUNT) {
    const badgeNo = String(employees.length);
    employees.push(await createEmployee(admin, {badgeNo}));
  }
  return {points, employees};
}

async function workShift(device, {movementCount, ...options}) {
  const {random} = options;
  const inputs = [];
  device.network.isFaulty = true;
  while (inputs.length < movementCount) {
    device.platform.network.setOnline(random.drawBoolean(0.8));
    const input = await recordRandomMovement(device.services, options);
    inputs.push({...input, pointId: device.point.id});
    if (random.drawBoolean(0.7)) {
      await device.synchronise();
    }
  }
  device.platform.network.setOnline(true);
  while (device.getPendingCount() > 0) {
    await device.synchronise();
  }
  device.network.isFaulty = false;
  await device.synchronise();
  return inputs;
}

/** Works out a stock row's level from the applied movements alone. */
function getExpectedQty(appliedInputs, {pointId, itemId, size}) {
  const qtyChanges = appliedInputs
    .filter(input => input.pointId === pointId)
    .flatMap(input => input.lines)
    .filter(line => line.itemId === itemId && line.size === size)
    .map(({direction, qty, condition, reason}) => {
      if (direction === 'out') {
        return -qty;
      }
      return condition === 'good' || reason === 'size' ? qty : 0;
    });
  return INITIAL_QTY + sum(qtyChanges);
}

test.afterEach(stopHeadlessDevices);

test('every movement reaches the server exactly once through network faults and crashes', async ({
  admin,
}) => {
  test.setTimeout(120_000 + MOVEMENT_COUNT * 2_000);
  const {points, employees} = await createSite(admin);
  const signature = await readBytes(readSampleSignature());
  const photo = await readBytes(readSampleFace('faceless'));
  const devices = [];
  for (const point of [points[0], points[0], points[1]]) {
    const device = await startFaultyDevice({
      email: logins.admin.email,
      point,
      random: createRandom(`${SEED}:network:${devices.length}`),
    });
    await approveDevice(admin, device);
    devices.push(device);
  }

  const shifts = devices.map((device, index) =>
    workShift(device, {
      movementCount: Math.floor((MOVEMENT_COUNT + index) / devices.length),
      random: createRandom(`${SEED}:operator:${index}`),
      employees,
      signature,
      photo,
    }),
  );
  const inputs = (await Promise.all(shifts)).flat();
  const movements = await listAll(admin, '/movements');
  const rejected = movements.filter(({status}) => status === 'rejected');
  const faults = devices.flatMap(({network}) => network.injectedFaults);
  console.info(
    `seed=${SEED} movements=${inputs.length} rejected=${rejected.length} faults=${faults.length}`,
  );

  await test.step('every kind of fault occurred', () => {
    expect(new Set(faults)).toEqual(new Set(devices[0].network.faultNames));
  });

  await test.step('the server has each movement once', () => {
    const listIds = rows => rows.map(({id}) => id).sort();
    expect(listIds(movements)).toEqual(listIds(inputs));
  });

  await test.step('only conflicts between devices were rejected', () => {
    for (const {rejectionCode} of rejected) {
      expect(rejectionCode).toMatch(/^assignment_not_(active|found)$/);
    }
  });

  await test.step('the server has every signature and photo', async () => {
    for (const {id, photos} of inputs) {
      const {signatureId} = await admin.get(`/movements/${id}`);
      const readMedia = async mediaId =>
        readBytes(await admin.send('GET', `/movements/${id}/media/${mediaId}`));
      expect((await readMedia(signatureId)).equals(signature)).toBe(true);
      for (const {id: photoId} of photos) {
        expect((await readMedia(photoId)).equals(photo)).toBe(true);
      }
    }
  });

  await test.step("each level equals its ledger's sum and the applied movements' effect", async () => {
    const appliedInputs = inputs.filter(
      input => !rejected.some(({id}) => id === input.id),
    );
    for (const {id: pointId} of points) {
      const stock = await listAll(admin, '/stock', {pointId});
      for (const {itemId, size, qty} of stock) {
        const key = {pointId, itemId, size};
        const entries = await listAll(admin, '/stock/entries', key);
        expect(qty).toBe(sum(entries.map(entry => entry.qtyChange)));
        expect(qty).toBe(getExpectedQty(appliedInputs, key));
      }
    }
  });

  // A device shows a rejected movement's effect until an administrator has decided on it.
  for (const {id} of rejected) {
    await admin.post(`/movements/${id}/dismiss`, {reason: 'Recorded twice'});
  }

  await test.step("each device shows the server's stock and assignments", async () => {
    for (const {services, point, platform} of devices) {
      await services.sync.syncNow();
      expect(
        describeStock((await services.roster.getPointStock()).stock),
      ).toEqual(
        describeStock(await listAll(admin, '/stock', {pointId: point.id})),
      );
      for (const {id} of employees) {
        const {assignments} = await services.roster.getEmployeeEquipment(id);
        const {items} = await admin.get(`/employees/${id}/assignments`);
        expect(describeAssignments(assignments)).toEqual(
          describeAssignments(items),
        );
      }
      expect(await platform.files.list('movements')).toEqual([]);
    }
  });
});
