import {openBoundApp, pressButton, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {createKitSite} from '../support/kitSite';
import {answerRequests, failRequests, holdRequests} from '../support/requests';
import {
  captureLandscape,
  captureScreen,
  captureState,
} from '../support/screenshots';
import {createEmployee, createPoint} from '../support/siteData';

// The sample probe is cut from the enrolment photo and scores 1.00, which no live photo does.
const LIVE_PHOTO_SCORE = 0.93;
const LONG_NAME =
  'Maria Aparecida dos Santos Albuquerque de Vasconcelos Júnior';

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
  const [match] = (await (await responsePromise).json()).candidates;
  const candidate = {...match, score: LIVE_PHOTO_SCORE};
  await pressButton(page, 'No, try again');
  await pressButton(page, 'Close');

  const stopAnswering = await answerRequests(page, '/faces/match', {
    candidates: [candidate],
  });
  await pressButton(page, 'Identify employee');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'identification/confirm');
  await pressButton(page, 'No, try again');
  await stopAnswering();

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

  await setControls(page, {picture: 'faces/astronaut-probe.jpg'});
  const lookalike = {
    employeeId: 'lookalike',
    name: LONG_NAME,
    badgeNo: '00981',
    department: 'Logistics',
    photo: 'faces/grace_hopper-enrolment.jpg',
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

test('manual search of an empty roster', async ({page, admin}) => {
  await createPoint(admin);
  await openBoundApp(page, admin);
  await setControls(page, {isOnline: false});
  await pressButton(page, 'Identify employee');
  await captureState(page, 'identification/search-empty');
});

test('manual search when every employee has a face', async ({page, admin}) => {
  await createKitSite(admin);
  await openBoundApp(page, admin);
  await pressButton(page, 'Identify employee');
  await pressButton(page, 'No face on file?');
  await captureState(page, 'identification/search-all-enrolled');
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
    await setControls(page, {cameraPermission: 'denied'});
    await pressButton(page, 'Scan badge');
    await captureState(page, 'identification/scan-denied');
    await pressButton(page, 'Type it instead');

    await page.getByRole('searchbox').fill('zzz');
    await captureState(page, 'identification/search-no-results');
    await page.getByRole('searchbox').fill('mar');
    await setControls(page, {isOnline: false});
    await captureState(page, 'identification/search-offline');
  });
});
