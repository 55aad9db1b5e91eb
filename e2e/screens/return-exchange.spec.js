import {openAgedEquipment} from '../support/agedEquipment';
import {
  drawSignature,
  pressButton,
  setControls,
  waitForText,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  chooseOption,
  expectSyncState,
  goToStep,
  signAndConfirm,
  takePhoto,
} from '../support/handover';
import {captureScreen, captureState} from '../support/screenshots';

const TORN_GLOVE_PICTURE = `data:image/svg+xml,${encodeURIComponent(`
  <svg xmlns="http://www.w3.org/2000/svg" width="1280" height="1280" viewBox="-16 0 128 128">
    <rect x="-16" width="128" height="128" fill="#56626e"/>
    <path d="M37 68V46M45 68V39M53 68V41M61 68V50M38 79L27 65" stroke="#f5cd47" stroke-width="7" stroke-linecap="round"/>
    <rect x="33.5" y="60" width="31" height="28" rx="7" fill="#f5cd47"/>
    <rect x="36" y="86" width="26" height="9" rx="2" fill="#2e3640"/>
    <path d="M43 68l5 2 1 4 6 3-7-1-2-4z" fill="#2e3640"/>
  </svg>`)}`;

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
  await setControls(page, {isStorageFull: true});
  await pressButton(page, 'Confirm');
  await waitForText(page, 'Not saved');
  await captureState(page, 'movement/review-not-saved');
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

test('choosing what to exchange', async ({page, admin}) => {
  await openAgedEquipment(page, admin);
  await pressButton(page, /^Replace with a new one/);
  await pressButton(page, 'Choose another');
  await captureScreen(page, 'movement/items-exchange-choice');
  await setControls(page, {isStorageFull: true});
  await page.getByRole('radio', {name: /Safety boots/}).click();
  await captureState(page, 'movement/draft-not-stored');
});
