import {expect} from '@playwright/test';
import logins from '../../dev/seed/logins.json';
import {takeSignInCode} from './mailbox';

export async function openApp(page) {
  await page.goto('/preview/app.html');
}

/** Sets the preview's switches: see dev/standIns/controls.js. */
export async function setControls(page, changes) {
  await page.evaluate(values => window.setPreviewControls(values), changes);
}

/** Opens the app as a build whose default server is `defaultServerUrl`, which may be null. */
export async function openAppWithServer(page, defaultServerUrl) {
  await openApp(page);
  await setControls(page, {defaultServerUrl});
  await page.reload();
}

export async function pressButton(page, name) {
  await page
    .getByRole('button', {name, exact: typeof name === 'string'})
    .click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', {name}).click();
}

export async function waitForText(page, text) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
}

export async function signIn(page, email) {
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.getByRole('textbox').fill(await takeSignInCode(email));
}

/** Asks to bind to `pointName` and returns the pending device. */
export async function requestBinding(page, pointName) {
  await page.getByRole('radio', {name: pointName}).click();
  const responsePromise = page.waitForResponse('**/devices/bind');
  await pressButton(page, 'Request approval');
  return (await responsePromise).json();
}

export async function expectHome(page) {
  await expect(
    page.getByRole('button', {name: 'Identify employee'}),
  ).toBeVisible();
}

/** Takes a new install to Home and returns its device. */
export async function openBoundApp(
  page,
  admin,
  {email = logins.admin.email, pointName = 'North Gate Store'} = {},
) {
  await openApp(page);
  await signIn(page, email);
  const device = await requestBinding(page, pointName);
  await admin.post(`/devices/${device.id}/approve`);
  await expectHome(page);
  return device;
}

/** Takes a new install to the Admin menu. */
export async function openAdminMenu(page, admin) {
  await openBoundApp(page, admin);
  await openTab(page, 'Admin');
}

/** Opens the Admin menu's entry named `title`. */
export async function openMenuEntry(page, title) {
  await pressButton(page, new RegExp(`^${title},`));
}

export async function drawSignature(page) {
  const pad = page.getByTestId('signature-pad');
  // The trial waits until the pad is visible and no longer moves.
  await pad.hover({trial: true});
  const {x, y, width, height} = await pad.boundingBox();
  const pointCount = 40;
  const amplitude = Math.min(height / 4, 40);
  await page.mouse.move(x + width * 0.15, y + height / 2);
  await page.mouse.down();
  for (let index = 1; index <= pointCount; index++) {
    const progress = index / pointCount;
    await page.mouse.move(
      x + width * (0.15 + 0.7 * progress) + 12 * Math.sin(index * 0.9 + 1),
      y + height / 2 - amplitude * (1.2 - progress) * Math.sin(index * 0.9),
    );
  }
  await page.mouse.up();
}
