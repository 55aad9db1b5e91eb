import {
  drawSignature,
  openBoundApp,
  pressButton,
  setControls,
} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  addItem,
  chooseOption,
  enterBadge,
  expectEquipmentScreen,
  expectSyncState,
  goToStep,
  identifyByBadge,
  identifyByFace,
  signAndConfirm,
  takePhoto,
} from '../support/handover';
import {createKitSite} from '../support/kitSite';
import {
  answerRequests,
  captureScreen,
  captureState,
  failRequests,
  holdRequests,
} from '../support/screenshots';
import {
  createEmployee,
  createItem,
  receiveStock,
  recordMovement,
} from '../support/siteData';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_NAME =
  'Maria Aparecida dos Santos Albuquerque de Vasconcelos Júnior';

const TORN_GLOVE_PICTURE = `data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280" viewBox="0 0 96 128">
    <rect width="96" height="128" fill="#56626e"/>
    <path d="M37 68V46M45 68V39M53 68V41M61 68V50M38 79L27 65" stroke="#f5cd47" stroke-width="7" stroke-linecap="round"/>
    <rect x="33.5" y="60" width="31" height="28" rx="7" fill="#f5cd47"/>
    <rect x="36" y="86" width="26" height="9" rx="2" fill="#2e3640"/>
    <path d="M43 68l5 2 1 4 6 3-7-1-2-4z" fill="#2e3640"/>
  </svg>`)}`;

/** Captures the screen on a phone that is on its side. */
async function captureLandscape(page, name) {
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: height, height: width});
  await captureState(page, `${name}.landscape`);
  await page.setViewportSize({width, height});
}

/** Gives `employee` an overdue helmet, gloves that are due soon, and new boots. */
async function issueAgedEquipment({deviceClient, kitLines}, employee) {
  const [helmet, gloves, boots] = kitLines;
  const agesInDays = [
    [helmet, 737],
    [gloves, 24],
    [boots, 110],
  ];
  for (const [line, ageDays] of agesInDays) {
    await recordMovement(deviceClient, {
      employeeId: employee.id,
      createdAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
      lines: [line],
    });
  }
}

async function openAgedEquipment(page, admin) {
  const site = await createKitSite(admin);
  await issueAgedEquipment(site, site.employee);
  await openBoundApp(page, admin);
  await identifyByFace(page);
  return site;
}

async function captureAttempt(page, expectedText, name) {
  await pressButton(page, 'Take photo');
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureState(page, `identification/${name}`);
}

test('face capture', async ({page, admin}) => {
  await createKitSite(admin);
  await openBoundApp(page, admin);
  await pressButton(page, 'Identify employee');
  await captureScreen(page, 'identification/capture');
  await captureLandscape(page, 'identification/capture');

  const responsePromise = page.waitForResponse('**/faces/match');
  await pressButton(page, 'Take photo');
  const [candidate] = (await (await responsePromise).json()).candidates;
  await captureScreen(page, 'identification/confirm');
  await pressButton(page, 'No, try again');

  const stopFailing = await failRequests(page, '/faces/match');
  await captureAttempt(page, 'Match unavailable', 'capture-unavailable');
  await stopFailing();

  await setControls(page, {isOnline: false});
  await captureState(page, 'identification/capture-offline');
  await setControls(page, {isOnline: true, picture: 'faces/faceless.jpg'});
  await captureAttempt(page, 'No face found', 'capture-no-face');
  await setControls(page, {picture: 'faces/grace_hopper-probe.jpg'});
  await captureAttempt(
    page,
    'That was the last attempt',
    'capture-not-recognised',
  );
  await pressButton(page, 'Close');

  const lookalike = {
    employeeId: 'lookalike',
    name: LONG_NAME,
    badgeNo: '00981',
    department: 'Logistics',
  };
  await answerRequests(page, '/faces/match', {
    candidates: [candidate, lookalike],
  });
  await pressButton(page, 'Identify employee');
  await captureAttempt(page, 'Who is in front of you?', 'capture-ambiguous');
  await pressButton(page, 'None of these');

  await holdRequests(page, '/faces/match');
  await captureAttempt(page, 'Checking…', 'capture-loading');
  await pressButton(page, 'Close');

  await setControls(page, {picture: 'data:,'});
  await pressButton(page, 'Identify employee');
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await captureState(page, 'identification/capture-failed');
  await pressButton(page, 'Close');

  await setControls(page, {cameraPermission: 'denied'});
  await pressButton(page, 'Identify employee');
  await captureState(page, 'identification/capture-denied');
});

test.describe('on the demo site', () => {
  test.use({site: 'demo'});

  test('manual search', async ({page, admin}) => {
    await createEmployee(admin, {name: LONG_NAME, badgeNo: 'T-0001'});
    await openBoundApp(page, admin);
    await pressButton(page, 'Identify employee');
    await pressButton(page, 'No face on file?');
    await captureScreen(page, 'identification/search', {hasForm: true});

    await pressButton(page, 'Scan badge');
    await setControls(page, {scannedCode: '99999'});
    await captureState(page, 'identification/scan-unknown-badge');
    await pressButton(page, 'Type it instead');

    await page.getByRole('searchbox').fill('zzz');
    await captureState(page, 'identification/search-no-results');
    await page.getByRole('searchbox').fill('mar');
    await setControls(page, {isOnline: false});
    await captureState(page, 'identification/search-offline');
  });
});

test('employee equipment', async ({page, admin}) => {
  const site = await openAgedEquipment(page, admin);
  await page.getByRole('checkbox', {name: /Cut gloves/}).click();
  await captureScreen(page, 'movement/equipment');
  await pressButton(page, 'Request data deletion');
  await captureState(page, 'movement/equipment-deletion-request');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  const visitor = await createEmployee(admin, {
    name: LONG_NAME,
    badgeNo: '00981',
    department: 'Visitors',
  });
  const leaver = await createEmployee(admin, {
    name: 'Omar Haddad',
    badgeNo: '00112',
  });
  await issueAgedEquipment(site, leaver);
  await admin.patch(`/employees/${leaver.id}`, {active: false});

  await pressButton(page, 'Identify employee');
  await pressButton(page, 'No face on file?');
  await pressButton(page, /Omar Haddad.*Inactive/);
  await expectEquipmentScreen(page);
  await captureState(page, 'movement/equipment-inactive');
  await admin.delete(`/employees/${leaver.id}`);
  await expect(page.getByText('Employee not found')).toBeVisible();
  await captureState(page, 'movement/equipment-deleted');
  await pressButton(page, 'Go back');

  await setControls(page, {isOnline: false});
  await enterBadge(page, visitor.badgeNo);
  await captureState(page, 'movement/equipment-empty-offline');
});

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
  await captureState(page, 'movement/discard');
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

test('return', async ({page, admin}) => {
  await openAgedEquipment(page, admin);
  await page.getByRole('checkbox', {name: /Cut gloves/}).click();
  await pressButton(page, 'Return');
  await chooseOption(page, 'Damaged');
  await captureScreen(page, 'movement/items-return');
  await goToStep(page, 'Photos');
  await captureState(page, 'movement/photos-required');
  await setControls(page, {cameraPermission: 'denied'});
  await pressButton(page, 'Add photo');
  await captureState(page, 'movement/photo-camera-denied');
  await pressButton(page.getByRole('dialog'), 'Close');
  await setControls(page, {
    cameraPermission: 'granted',
    picture: TORN_GLOVE_PICTURE,
  });
  await pressButton(page, 'Add photo');
  await captureState(page, 'movement/photo-camera');
  await pressButton(page.getByRole('dialog'), 'Close');
  await takePhoto(page);
  await captureScreen(page, 'movement/photos');
  await pressButton(page, 'Photo 1');
  await captureState(page, 'movement/photo-preview');
  await pressButton(page, 'Done');
  await goToStep(page, 'Signature');
  await drawSignature(page);
  await pressButton(page, 'Accept');
  await captureScreen(page, 'movement/review');
});

test('exchange', async ({page, admin}) => {
  await openAgedEquipment(page, admin);
  await pressButton(page, /^Replace with a new one/);
  await captureScreen(page, 'movement/items-exchange');
  await pressButton(page, 'Different item');
  await captureState(page, 'movement/exchange-new-item');
  await pressButton(page.getByRole('dialog'), 'Close');
  await goToStep(page, 'Photos');
  await goToStep(page, 'Signature');
  await captureState(page, 'movement/signature-exchange');
  await signAndConfirm(page);
  await expectSyncState(page, 'Sent');
  await captureState(page, 'movement/receipt-exchange');
});
