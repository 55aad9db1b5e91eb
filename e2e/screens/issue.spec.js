import {
  drawSignature,
  openBoundApp,
  pressButton,
  setControls,
  waitForText,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  addItem,
  expectSyncState,
  goToStep,
  identifyByBadge,
  identifyByFace,
  signAndConfirm,
} from '../support/handover';
import {createKitSite} from '../support/kitSite';
import {
  captureLandscape,
  captureScreen,
  captureState,
} from '../support/screenshots';
import {
  createEmployee,
  createItem,
  createPoint,
  receiveStock,
  recordMovement,
} from '../support/siteData';

test('issue of a whole kit', async ({page, admin}) => {
  await createKitSite(admin);
  await openBoundApp(page, admin);
  await identifyByFace(page);
  await captureState(page, 'movement/equipment-kit-missing');
  await pressButton(page, 'Issue these 5 items');
  await captureState(page, 'movement/items-kit');
  await goToStep(page, 'Photos');
  await captureState(page, 'movement/photos-optional');
  await goToStep(page, 'Signature');
  await captureScreen(page, 'movement/signature-kit');
  await captureLandscape(page, 'movement/signature-kit');
  await pressButton(page, 'Accept');
  await captureState(page, 'movement/signature-required');
  await page.getByTestId('signature-pad').click();
  await pressButton(page, 'Accept');
  await captureState(page, 'movement/signature-too-short');
  await pressButton(page, 'Clear');
  await signAndConfirm(page);
  await expectSyncState(page, 'Sent');
  await captureState(page, 'movement/receipt-kit');
});

test('issue', async ({page, admin}) => {
  const {point, employee, deviceClient} = await createKitSite(admin);
  const respirator = await createItem(admin, {
    sku: 'RSP-P2',
    name: 'Half-mask respirator',
    category: 'breathing',
    sizes: ['S', 'M', 'L'],
    certificateNumber: 'CA 38504',
    certificateExpiresOn: '2025-12-31',
  });
  await receiveStock(admin, {point, item: respirator, size: 'M', qty: 1});
  await receiveStock(admin, {point, item: respirator, size: 'S', qty: 6});
  await createItem(admin, {
    sku: 'HRN-05',
    name: 'Fall harness',
    category: 'fall',
  });
  await createEmployee(admin, {
    name: 'Omar Haddad',
    badgeNo: '00112',
    department: 'Painting',
  });
  await openBoundApp(page, admin);
  await identifyByBadge(page, '00112');
  await pressButton(page, 'Issue');
  await captureScreen(page, 'movement/items-empty');
  await page.getByRole('searchbox').fill('umbrella');
  await captureState(page, 'movement/items-no-results');
  await page.getByRole('searchbox').clear();
  await addItem(page, {name: 'Half-mask respirator', size: 'M', qty: 2});
  await captureScreen(page, 'movement/items-issue', {hasForm: true});
  await pressButton(page, /^One less/);
  await addItem(page, {name: 'Cut gloves', size: 'M'});
  await pressButton(page, 'Close');
  await captureScreen(page, 'movement/discard');
  await pressButton(page, 'Keep going');

  await goToStep(page, 'Photos');
  await goToStep(page, 'Signature');
  await drawSignature(page);
  await captureState(page, 'movement/signature');
  await pressButton(page, 'Accept');
  await setControls(page, {isOnline: false});
  await pressButton(page, 'Confirm');
  await expectSyncState(page, 'Queued');
  await captureScreen(page, 'movement/receipt');

  // Another device takes the last respirator while this one is offline.
  await recordMovement(deviceClient, {
    employeeId: employee.id,
    lines: [{itemId: respirator.id, size: 'M'}],
  });
  await setControls(page, {isOnline: true});
  await expectSyncState(page, 'Failed');
  await captureState(page, 'movement/receipt-failed');
});

test('issue from an empty catalog', async ({page, admin}) => {
  await createPoint(admin);
  const employee = await createEmployee(admin);
  await openBoundApp(page, admin);
  await identifyByBadge(page, employee.badgeNo);
  await pressButton(page, 'Issue');
  await waitForText(page, 'The catalog is empty');
  await captureState(page, 'movement/items-no-catalog');
});
