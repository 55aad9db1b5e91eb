import {
  openApp,
  openBoundApp,
  openTab,
  requestBinding,
  signIn,
} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {createItem, createPoint, receiveStock} from '../support/siteData';

/** Resolves once the server has accepted a Socket.IO connection from the page. */
function waitForSocket(page) {
  return new Promise(resolve => {
    page.on('websocket', socket =>
      socket.on('framereceived', ({payload}) => {
        // "40" is the CONNECT packet of the Socket.IO protocol.
        if (String(payload).startsWith('40')) {
          resolve();
        }
      }),
    );
  });
}

/** Reloads, so that the app is idle and connected before the change is made. */
async function reopenApp(page) {
  await Promise.all([waitForSocket(page), page.reload()]);
  await page.waitForLoadState('networkidle');
}

/** Makes a change on the server and reports how long `locator` takes to appear after the reply. */
async function expectLiveUpdate(makeChange, locator) {
  await expect(locator).toBeHidden();
  await makeChange();
  const changedAt = Date.now();
  await locator.waitFor();
  console.info(`${test.info().title}: ${Date.now() - changedAt} ms`);
}

async function openWaitingScreen(page, admin) {
  const point = await createPoint(admin);
  await openApp(page);
  await signIn(page, logins.admin.email);
  const device = await requestBinding(page, point.name);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  return device;
}

test('an approval reaches the waiting screen', async ({page, admin}) => {
  const device = await openWaitingScreen(page, admin);
  await reopenApp(page);

  await expectLiveUpdate(
    () => admin.post(`/devices/${device.id}/approve`),
    page.getByRole('button', {name: 'Identify employee'}),
  );
});

test('a revocation reaches Home', async ({page, admin}) => {
  await createPoint(admin);
  const device = await openBoundApp(page, admin);
  await reopenApp(page);

  await expectLiveUpdate(
    () => admin.post(`/devices/${device.id}/revoke`),
    page.getByText('This device was removed from its point'),
  );
});

test('a stock change reaches the Stock tab', async ({page, admin}) => {
  const point = await createPoint(admin);
  const item = await createItem(admin, {sizes: ['M']});
  await receiveStock(admin, {point, item, qty: 4});
  await openBoundApp(page, admin);
  await reopenApp(page);
  await openTab(page, 'Stock');
  await expect(page.getByText(item.name)).toBeVisible();

  await expectLiveUpdate(
    () => receiveStock(admin, {point, item, qty: 733}),
    page.getByText('737').first(),
  );
});

test('an approval arrives without the socket too', async ({page, admin}) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  const device = await openWaitingScreen(page, admin);

  await expectLiveUpdate(
    () => admin.post(`/devices/${device.id}/approve`),
    page.getByRole('button', {name: 'Identify employee'}),
  );
});
