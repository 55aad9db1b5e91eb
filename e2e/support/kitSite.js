import {HELMET} from './handover';
import {
  createDeviceClient,
  createEmployee,
  createItem,
  createPoint,
  enrolFace,
  receiveStock,
  recordMovement,
} from './siteData';

// `lastSize` is never an item's first size, so a default cannot pass for it.
const KIT = [
  {lastSize: 'L', qty: 1, item: HELMET},
  {lastSize: 'M', qty: 2, item: {}},
  {
    lastSize: '42',
    qty: 1,
    item: {
      sku: 'BOT-S3',
      name: 'Safety boots',
      category: 'feet',
      sizes: ['40', '41', '42', '43'],
      lifespanDays: 365,
      requiresReturn: true,
    },
  },
  {
    lastSize: 'XL',
    qty: 1,
    item: {
      sku: 'VST-02',
      name: 'Hi-vis vest',
      category: 'body',
      sizes: ['M', 'L', 'XL'],
      lifespanDays: 180,
    },
  },
  {
    lastSize: 'One size',
    qty: 1,
    item: {
      sku: 'EAR-31',
      name: 'Ear defenders',
      category: 'ears',
      sizes: ['One size'],
      lifespanDays: 365,
      requiresReturn: true,
    },
  },
];

/**
 * Creates Marta Silva, with an enrolled face, who lacks five required items. She
 * took each of them before and gave it back, so her sizes are known.
 */
export async function createKitSite(admin) {
  const point = await createPoint(admin);
  const employee = await createEmployee(admin);
  await enrolFace(admin, employee);

  const kitLines = [];
  for (const {lastSize, qty, item: fields} of KIT) {
    const item = await createItem(admin, fields);
    for (const size of item.sizes) {
      await receiveStock(admin, {point, item, size, qty: 12});
    }
    kitLines.push({itemId: item.id, size: lastSize, qty});
  }
  await admin.put('/requirements', {
    department: employee.department,
    items: kitLines.map(({itemId, qty}) => ({itemId, qty})),
  });

  const deviceClient = await createDeviceClient(admin, point);
  const issue = await recordMovement(deviceClient, {
    employeeId: employee.id,
    lines: kitLines,
  });
  await recordMovement(deviceClient, {
    type: 'return',
    employeeId: employee.id,
    lines: issue.lines.map(({id, ...line}) => ({
      ...line,
      direction: 'in',
      assignmentId: id,
      condition: 'good',
    })),
  });
  return {point, employee, kitLines, deviceClient};
}
