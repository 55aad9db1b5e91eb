import {openBoundApp, openTab, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {captureState} from '../support/screenshots';

const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Test failure.',
  details: {},
};

/** Each screen's request, and the buttons that lead to it from the Admin menu. */
const SCREENS = {
  'admin/item': [/^\/catalog\/.+/, [/^Catalog,/, /Cut gloves/]],
  'admin/point': [/^\/points\/.+/, [/^Points,/, /North Gate Store/]],
  'admin/device': [/^\/devices\/.+/, [/^Devices,/, /Pixel 9/]],
  'admin/operator': [/^\/operators\/.+/, [/^Operators,/, /Dana Reyes/]],
  'admin/organisation': [/^\/organisation$/, [/^Organisation,/]],
  'admin-movements/detail': [
    /^\/movements\/[\da-f-]{36}$/,
    [/^Needs review,/, /out of stock/],
  ],
  'admin-stock/level': [
    /^\/stock\/level$/,
    [/^Points,/, /running low/, /Cut gloves/],
  ],
  'admin-stock/ledger': [
    /^\/stock\/entries$/,
    [/^Points,/, /North Gate Store/, /^Stock/, 'Ledger'],
  ],
  'people/employee': [/^\/employees\/.+/, [/^Employees,/, /Ana Costa/]],
  'people/data-requests': [/^\/deletion-requests$/, [/^Data requests,/]],
  'reports/requirements': [
    /^\/requirements$/,
    [/^Required equipment,/, /^Welding/],
  ],
  'reports/unequipped': [
    /^\/overview\/unequipped-employees$/,
    [/^Overview,/, /^Fully equipped:/],
  ],
  'reports/overdue': [/^\/overview\/assignments$/, [/^Overview,/, /^Overdue:/]],
};

/** Holds the matching requests. Returns the function that sets how they, and later ones, are answered. */
async function deferRequests(page, pathnamePattern) {
  const heldRoutes = [];
  let handleRoute = route => heldRoutes.push(route);
  await page.route(
    url => pathnamePattern.test(url.pathname),
    route => handleRoute(route),
  );
  return handler => {
    handleRoute = handler;
    return Promise.all(heldRoutes.splice(0).map(handler));
  };
}

test.use({site: 'demo'});

test('loading, error and offline states of the detail screens and smaller lists', async ({
  page,
  admin,
}) => {
  await openBoundApp(page, admin);
  await openTab(page, 'Admin');

  for (const [name, [pathnamePattern, buttonNames]] of Object.entries(
    SCREENS,
  )) {
    const setHandler = await deferRequests(page, pathnamePattern);
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
    }
    await captureState(page, `${name}-loading`);

    await setHandler(route => route.fulfill({status: 500, json: SERVER_ERROR}));
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await captureState(page, `${name}-error`);

    await setHandler(route => route.abort());
    await pressButton(page, 'Try again');
    await expect(page.getByText('This needs the server')).toBeVisible();
    await captureState(page, `${name}-offline`);

    await page.unrouteAll();
    await page.reload();
    await openTab(page, 'Admin');
  }
});
