import {expect} from '@playwright/test';
import {drawSignature, expectHome, pressButton} from './app';
import {
  createDeviceClient,
  createEmployee,
  createItem,
  createPoint,
  receiveStock,
  recordMovement,
} from './siteData';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

export const HELMET = {
  sku: 'HLM-01',
  name: 'Safety helmet',
  category: 'head',
  sizes: ['M', 'L'],
  lifespanDays: 730,
  requiresReturn: true,
};

/** Creates a point, Marta Silva, and one item with `stockQty` in size M. */
export async function createCounter(admin, {itemFields, stockQty = 4} = {}) {
  const point = await createPoint(admin);
  const employee = await createEmployee(admin);
  const item = await createItem(admin, itemFields);
  const stockRow = {point, item, size: 'M'};
  await receiveStock(admin, {...stockRow, qty: stockQty});
  return {point, employee, item, stockRow};
}

/** Issues one of the counter's item to its employee from another device. */
export async function issueBeforehand(admin, {point, employee, item}) {
  await recordMovement(await createDeviceClient(admin, point), {
    employeeId: employee.id,
    lines: [{itemId: item.id, size: 'M'}],
  });
}

export async function expectEquipmentScreen(page) {
  await expect(
    page.getByRole('heading', {name: 'Equipment', exact: true}),
  ).toBeVisible();
}

/** From Home to Employee PPE, with the picture that the camera stand-in shows. */
export async function identifyByFace(page) {
  await pressButton(page, 'Identify employee');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Yes, continue');
  await expectEquipmentScreen(page);
}

/** From the search screen to Employee PPE, as a keyboard-type reader does it. */
export async function enterBadge(page, badgeNo) {
  const field = page.getByRole('searchbox', {name: 'Badge number or name'});
  await field.pressSequentially(badgeNo);
  await field.press('Enter');
  await expectEquipmentScreen(page);
}

/** From Home to Employee PPE. Online, the employee must have no face on file. */
export async function identifyByBadge(page, badgeNo, {isOffline = false} = {}) {
  await pressButton(page, 'Identify employee');
  if (!isOffline) {
    await pressButton(page, 'No face on file?');
  }
  await enterBadge(page, badgeNo);
}

export async function chooseOption(page, name) {
  await page.getByRole('radio', {name, exact: true}).click();
}

/** Adds a line on the Items step of an issue. */
export async function addItem(page, {name, size, qty = 1}) {
  await pressButton(page, new RegExp(`^${name}`));
  const card = page.getByRole('group', {name});
  if (size) {
    await chooseOption(card, size);
  }
  for (let currentQty = 1; currentQty < qty; currentQty++) {
    await pressButton(card, /^One more/);
  }
}

/** Presses Next and waits for the step named `stepName`. */
export async function goToStep(page, stepName) {
  await pressButton(page, 'Next');
  await expect(
    page.getByRole('tab', {name: stepName, selected: true}),
  ).toBeVisible();
}

export async function takePhoto(page) {
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** From the Signature step to the receipt. Returns the movement's id. */
export async function signAndConfirm(page) {
  await drawSignature(page);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Confirm');
  return page.getByText(/^[0-9a-f-]{36}$/).textContent();
}

/** From a filled Items step to the receipt, with no photo. Returns the movement's id. */
export async function completeWizard(page) {
  await goToStep(page, 'Photos');
  await goToStep(page, 'Signature');
  return signAndConfirm(page);
}

/** From Employee PPE to the receipt. Returns the movement's id. */
export async function issueItem(page, line) {
  await pressButton(page, 'Issue');
  await addItem(page, line);
  return completeWizard(page);
}

/** From Home back to Home, on a device that is offline. */
export async function issueOffline(page, badgeNo, line) {
  await identifyByBadge(page, badgeNo, {isOffline: true});
  await issueItem(page, line);
  await pressButton(page, 'Next');
  await expectHome(page);
}

/** `label` is the receipt's sync badge: Queued, Sent or Failed. */
export async function expectSyncState(page, label, options) {
  await expect(
    page
      .getByText('Sync', {exact: true})
      .locator('..')
      .getByText(label, {exact: true}),
  ).toBeVisible(options);
}

export async function listAssignments(admin, employee) {
  return (await admin.get(`/employees/${employee.id}/assignments`)).items;
}

export async function listMovements(admin) {
  return (await admin.get('/movements')).items;
}

/** The ledger rows that the movement wrote at `point`. */
export async function listLedgerEntries(admin, {point, movementId}) {
  const {items} = await admin.get(`/stock/entries?pointId=${point.id}`);
  return items.filter(entry => entry.movementId === movementId);
}

export async function expectSignatureStored(admin, movementId) {
  const {signatureId} = await admin.get(`/movements/${movementId}`);
  const response = await admin.send(
    'GET',
    `/movements/${movementId}/media/${signatureId}`,
  );
  const bytes = new Uint8Array(await response.arrayBuffer());
  expect([...bytes.slice(0, PNG_SIGNATURE.length)]).toEqual(PNG_SIGNATURE);
}
