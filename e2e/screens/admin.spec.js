import {
  openAdminMenu,
  openApp,
  openMenuEntry,
  pressButton,
  signIn,
} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {
  captureScreen,
  captureState,
  captureToast,
  captureTwoPanes,
  TABLET,
} from '../support/screenshots';
import {createDeviceClient} from '../support/siteData';

const LONG_NAME =
  'Heavy-duty flame-resistant welding jacket with leather sleeves';

async function openTile(page, admin, title) {
  await openAdminMenu(page, admin);
  await openMenuEntry(page, title);
}

test.describe('on a new site', () => {
  test('menu', async ({page}) => {
    await openApp(page);
    await signIn(page, logins.admin.email);
    await page.getByRole('button', {name: /Admin/}).first().click();
    await expect(page.getByText('Start here')).toBeVisible();
    await captureState(page, 'admin/menu-new-site');
  });
});

test.describe('on the demo site', () => {
  test.use({site: 'demo'});

  test('menu', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await expect(page.getByText(/fully equipped/)).toBeVisible();
    await captureScreen(page, 'admin/menu');
    await page.getByRole('button', {name: /^Organisation,/}).hover();
    await captureState(page, 'admin/menu-end');
    await pressButton(page, /^Import,/);
    await captureState(page, 'admin/menu-import');
  });

  test('menu without figures', async ({page, admin}) => {
    await page.route(/\/(overview|counts?)$/, route => route.abort());
    await openAdminMenu(page, admin);
    await expect(page.getByText('No connection')).toBeVisible();
    await captureState(page, 'admin/menu-offline');
  });

  test('catalog', async ({page, admin}) => {
    await admin.post('/catalog', {
      sku: 'JKT-W2',
      name: LONG_NAME,
      category: 'body',
      sizes: ['M', 'L', 'XL'],
      lifespanDays: 365,
      requiresReturn: true,
      certificateNumber: 'CA 20417',
      certificateExpiresOn: '2020-03-31',
    });
    await openTile(page, admin, 'Catalog');
    await expect(page.getByText(LONG_NAME)).toBeVisible();
    await captureScreen(page, 'admin/catalog');
    await pressButton(page, 'Add item');
    await pressButton(page, 'Save');
    await captureState(page, 'admin/item-invalid');
    await pressButton(page, 'Back');
    await pressButton(page, /Heavy-duty/);
    await captureScreen(page, 'admin/item', {hasForm: true});
    await pressButton(page, 'Deactivate item');
    await captureState(page, 'admin/item-deactivate');
    await pressButton(page, 'Deactivate');
    await expect(page.getByText('Reactivate item')).toBeVisible();
    await captureToast(page, 'admin/item-saved');
    await captureState(page, 'admin/item-inactive');
  });

  test('catalog after a save on a tablet', async ({page, admin}) => {
    await openTile(page, admin, 'Catalog');
    await page.setViewportSize(TABLET);
    await page.getByLabel('Lifespan in days').fill('45');
    await pressButton(page, 'Save');
    await captureState(page, 'admin/catalog-no-selection.tablet');
  });

  test('points', async ({page, admin}) => {
    await openTile(page, admin, 'Points');
    await captureScreen(page, 'admin/points');
    await pressButton(page, 'Add point');
    await captureScreen(page, 'admin/point-new', {hasForm: true});
    await pressButton(page, 'Back');
    await pressButton(page, /North Gate Store/);
    await captureScreen(page, 'admin/point');
    await pressButton(page, 'Edit point');
    await captureState(page, 'admin/point-edit');
  });

  test('devices', async ({page, admin}) => {
    await openTile(page, admin, 'Devices');
    await captureScreen(page, 'admin/devices');
    await pressButton(page, /Pixel 9/);
    await captureScreen(page, 'admin/device-pending');
    await pressButton(page, 'Reject');
    await page
      .getByRole('textbox', {name: 'Reason'})
      .fill('Not a company tablet');
    await captureState(page, 'admin/device-reject');
    await pressButton(page, 'Reject device');
    await captureState(page, 'admin/device-rejected');
    await pressButton(page, 'Back');
    await captureTwoPanes(page, 'admin/devices', /this device/);
    await pressButton(page, 'Revoke access');
    await captureState(page, 'admin/device-revoke');
  });

  test('a request to unbind', async ({page, admin}) => {
    const [point] = (await admin.get('/points')).items;
    const device = await createDeviceClient(admin, point);
    await device.post(`/devices/${device.identity.deviceId}/unbind-request`);
    await openTile(page, admin, 'Devices');
    await pressButton(page, /Spare phone/);
    await captureState(page, 'admin/device-unbind-request');
  });

  test('operators', async ({page, admin}) => {
    await admin.post('/operators', {
      name: 'Maria Fernanda de Albuquerque Vasconcelos Cavalcanti e Silva',
      email: 'maria.fernanda.albuquerque.vasconcelos@example.com',
      role: 'admin',
    });
    await openTile(page, admin, 'Operators');
    await captureScreen(page, 'admin/operators');
    await pressButton(page, /Maria Fernanda/);
    await captureScreen(page, 'admin/operator', {hasForm: true});
    await page.getByRole('textbox', {name: 'Email'}).fill(logins.admin.email);
    await pressButton(page, 'Save');
    await expect(page.getByText('already in use')).toBeVisible();
    await captureState(page, 'admin/operator-duplicate');
  });

  test('organisation', async ({page, admin}) => {
    await openTile(page, admin, 'Organisation');
    await captureScreen(page, 'admin/organisation', {hasForm: true});
    await page.getByLabel('Consent to face matching').scrollIntoViewIfNeeded();
    await captureState(page, 'admin/organisation-texts');
    await pressButton(page, /^Time zone/);
    await page.getByRole('searchbox').fill('san');
    await captureScreen(page, 'admin/organisation-time-zone');
  });

  test('audit log', async ({page, admin}) => {
    await openTile(page, admin, 'Audit log');
    await expect(page.getByText('Device approved').first()).toBeVisible();
    await captureScreen(page, 'admin/audit-log');
  });
});
