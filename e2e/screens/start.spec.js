import {
  expectHome,
  openApp,
  openAppWithServer,
  pressButton,
  requestBinding,
  setControls,
  signIn,
  waitForText,
} from '../support/app';
import {logins, test} from '../support/fixtures';
import {failRequests, holdRequests} from '../support/requests';
import {captureRequestStates} from '../support/requestStates';
import {captureScreen, captureState} from '../support/screenshots';
import {ALIAS_URL, routeServerAlias} from '../support/serverAlias';

const POINT_NAME = 'North Gate Store';

test.use({site: 'demo'});

test('sign-in', async ({page}) => {
  await routeServerAlias(page);
  await openAppWithServer(page, null);
  await page.getByLabel('Server address').fill(ALIAS_URL);
  await captureScreen(page, 'auth/server', {hasForm: true});
  await pressButton(page, 'Continue');

  await page.getByLabel('Work email').fill(logins.operator.email);
  await captureScreen(page, 'auth/sign-in', {hasForm: true});

  await pressButton(page, 'Change server');
  await page.getByLabel('Server address').fill('not an address');
  await pressButton(page, 'Save');
  await captureState(page, 'auth/server-invalid');
  await pressButton(page, 'Close');
  await captureState(page, 'auth/server-discard');
  await pressButton(page, 'Discard');

  await setControls(page, {isOnline: false});
  await pressButton(page, 'Send code');
  await waitForText(page, 'No connection: sign-in needs network');
  await captureState(page, 'auth/sign-in-offline');
  await setControls(page, {isOnline: true});

  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('481');
  await captureScreen(page, 'auth/code', {hasForm: true});
  await page.getByLabel('Six-digit code').fill('481902');
  await waitForText(page, 'Wrong code');
  await captureState(page, 'auth/code-wrong');
});

test('a disabled account', async ({page, admin}) => {
  const {email} = logins.operator;
  const {items} = await admin.get('/operators');
  const operator = items.find(item => item.email === email);
  await admin.patch(`/operators/${operator.id}`, {active: false});
  await openApp(page);
  await signIn(page, email);
  await waitForText(page, 'Account disabled');
  await captureState(page, 'auth/account-disabled');
});

test('choosing a point', async ({page}) => {
  await openApp(page);
  await captureRequestStates(page, 'binding/points', {
    pathnamePattern: /^\/points$/,
    hasEmptyState: true,
    async openScreen() {
      await signIn(page, logins.admin.email);
      await waitForText(page, 'Choose this device’s point');
    },
  });

  await page.getByRole('radio', {name: POINT_NAME}).click();
  await captureScreen(page, 'binding/points', {hasForm: true});

  await setControls(page, {cameraPermission: 'denied'});
  await pressButton(page, 'Scan point QR code');
  await captureState(page, 'binding/scan-denied');
  await pressButton(page, 'Choose from the list');

  await setControls(page, {cameraPermission: 'granted'});
  await pressButton(page, 'Scan point QR code');
  await captureState(page, 'binding/scan');
  await pressButton(page, 'Choose from the list');

  await requestBinding(page, POINT_NAME);
  await waitForText(page, 'Waiting for approval');
  await captureState(page, 'binding/waiting-administrator');
});

test('device statuses', async ({page, admin}) => {
  await openApp(page);
  await signIn(page, logins.operator.email);
  const device = await requestBinding(page, POINT_NAME);
  await waitForText(page, 'Waiting for approval');
  await captureScreen(page, 'binding/waiting');

  await admin.post(`/devices/${device.id}/reject`, {
    reason: 'This tablet belongs to the Maintenance Workshop.',
  });
  await waitForText(page, 'Request rejected');
  await captureScreen(page, 'binding/rejected');

  await pressButton(page, 'Make a new request');
  await requestBinding(page, POINT_NAME);
  const releaseRequests = await holdRequests(page, '/snapshot');
  await admin.post(`/devices/${device.id}/approve`);
  await waitForText(page, 'Getting this device ready');
  await captureState(page, 'binding/preparing');
  await releaseRequests();

  const stopFailing = await failRequests(page, '/snapshot');
  await page.reload();
  await waitForText(page, 'This device isn’t ready yet');
  await captureState(page, 'binding/preparing-error');
  await stopFailing();
  await page.reload();
  await expectHome(page);

  await admin.patch(`/points/${device.pointId}`, {active: false});
  await waitForText(page, 'This point is closed');
  await captureState(page, 'binding/point-closed');

  await admin.post(`/devices/${device.id}/revoke`);
  await waitForText(page, 'This device was removed from its point');
  await captureState(page, 'binding/revoked');
});
