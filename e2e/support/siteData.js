import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getSampleFacesDirectory} from '../../dev/stack/commands';
import {createApiClient} from './apiClient';
import {stack} from './stack';

export function readSampleFace(name) {
  const filePath = path.join(getSampleFacesDirectory(stack), `${name}.jpg`);
  return new File([readFileSync(filePath)], `${name}.jpg`, {
    type: 'image/jpeg',
  });
}

export function readSampleSignature() {
  const filePath = path.join(__dirname, '../../dev/seed/signature.png');
  return new File([readFileSync(filePath)], 'signature.png', {
    type: 'image/png',
  });
}

export function createPoint(admin, fields) {
  return admin.post('/points', {
    name: 'North Gate Store',
    code: 'NG-01',
    ...fields,
  });
}

export function createItem(admin, fields) {
  return admin.post('/catalog', {
    sku: 'GLV-C5',
    name: 'Cut gloves',
    category: 'hands',
    sizes: ['S', 'M', 'L'],
    lifespanDays: 30,
    requiresReturn: false,
    ...fields,
  });
}

export function createEmployee(admin, fields) {
  return admin.post('/employees', {
    badgeNo: '00417',
    name: 'Marta Silva',
    department: 'Welding',
    ...fields,
  });
}

export function receiveStock(admin, {point, item, size, qty}) {
  return admin.post('/stock/entries', {
    id: randomUUID(),
    entryType: 'goods_receipt',
    pointId: point.id,
    itemId: item.id,
    size: size ?? item.sizes[0],
    qty,
  });
}

export async function getStockQty(admin, {point, item, size}) {
  const {items} = await admin.get(`/stock?pointId=${point.id}&limit=100`);
  return items.find(
    row => row.itemId === item.id && row.size === (size ?? item.sizes[0]),
  ).qty;
}

/** `person` is 'astronaut' or 'grace_hopper'. */
export function enrolFace(admin, employee, person = 'astronaut') {
  const form = new FormData();
  form.append('images', readSampleFace(`${person}-enrolment`));
  form.append('images', readSampleFace(`${person}-second_enrolment`));
  form.append('consentSignature', readSampleSignature());
  form.append('consentText', 'I agree to be identified by face.');
  return admin.put(`/employees/${employee.id}/face`, form);
}

/** Binds and approves a device that has no app, and returns its client. */
export async function createDeviceClient(admin, point) {
  const device = await admin.post('/devices/bind', {
    installId: randomUUID(),
    pointId: point.id,
    name: 'Spare phone',
  });
  await admin.post(`/devices/${device.id}/approve`);
  return {
    ...createApiClient({
      ...admin.headers,
      'X-Device-Token': device.deviceToken,
    }),
    identity: {
      deviceId: device.id,
      pointId: point.id,
      operatorId: admin.operator.id,
    },
  };
}

/**
 * Records a signed movement through a device client and returns what it sent.
 * A line needs `itemId` and `size`; it defaults to one item going out.
 */
export async function recordMovement(deviceClient, {lines, ...fields}) {
  const movement = {
    id: randomUUID(),
    type: 'issue',
    identMethod: 'manual',
    createdAt: new Date().toISOString(),
    declaration: 'I received the equipment listed above.',
    signatureId: randomUUID(),
    photos: [],
    lines: lines.map(line => ({
      id: randomUUID(),
      qty: 1,
      direction: 'out',
      ...line,
    })),
    ...deviceClient.identity,
    ...fields,
  };
  await deviceClient.post('/movements', movement);
  const form = new FormData();
  form.append('file', readSampleSignature());
  await deviceClient.put(
    `/movements/${movement.id}/media/${movement.signatureId}`,
    form,
  );
  return movement;
}
