import {openBoundApp, openTab, pressButton} from '../support/app';
import {test} from '../support/fixtures';
import {captureRequestStates} from '../support/requestStates';

const POINT_STOCK = [/^Points,/, /North Gate Store/, /^Stock/];

// Each entry has a screen's request, and the buttons that lead to it from the Admin menu.
const LISTS = {
  'admin/catalog': [/^\/catalog$/, [/^Catalog,/]],
  'admin/points': [/^\/points$/, [/^Points,/]],
  'admin/devices': [/^\/devices$/, [/^Devices,/]],
  'admin/audit-log': [/^\/audit-entries$/, [/^Audit log,/]],
  'admin-movements/list': [/^\/movements$/, [/^Movements,/]],
  'admin-movements/review': [/^\/movements\/review$/, [/^Needs review,/]],
  'admin-stock/levels': [/^\/stock$/, POINT_STOCK],
  'admin-stock/ledger': [/^\/stock\/entries$/, [...POINT_STOCK, 'Ledger']],
  'people/employees': [/^\/employees$/, [/^Employees,/]],
  'people/data-requests': [/^\/deletion-requests$/, [/^Data requests,/]],
  'reports/departments': [/^\/departments$/, [/^Required equipment,/]],
  'reports/unequipped': [
    /^\/overview\/unequipped-employees$/,
    [/^Overview,/, /^Fully equipped:/],
  ],
  'reports/overdue': [/^\/overview\/assignments$/, [/^Overview,/, /^Overdue:/]],
  'reports/due-soon': [
    /^\/overview\/assignments$/,
    [/^Overview,/, /^Due in 14 days:/],
  ],
  'reports/issued': [
    /^\/overview\/assignments$/,
    [/^Overview,/, /^Items issued/],
  ],
  'reports/low-stock': [/^\/stock$/, [/^Overview,/, /^Low stock:/]],
  'reports/inactive': [
    /^\/overview\/inactive-employees$/,
    [/^Overview,/, /^Outstanding returns/],
  ],
};

const SCREENS_WITHOUT_EMPTY_STATE = {
  'admin/item': [/^\/catalog\/.+/, [/^Catalog,/, /Cut gloves/]],
  'admin/point': [/^\/points\/.+/, [/^Points,/, /North Gate Store/]],
  'admin/device': [/^\/devices\/.+/, [/^Devices,/, /Pixel 9/]],
  'admin/operators': [/^\/operators$/, [/^Operators,/]],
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
  'people/employee': [/^\/employees\/.+/, [/^Employees,/, /Ana Costa/]],
  'people/employee-consent': [
    /^\/employees\/.+\/consent$/,
    [/^Employees,/, /Marta Silva/, /Face enrolled/],
  ],
  'people/enrolment-consent': [
    /^\/organisation$/,
    [/^Employees,/, /Ana Costa/, 'Enrol face'],
  ],
  'reports/overview': [/^\/overview$/, [/^Overview,/]],
  'reports/requirements': [
    /^\/requirements$/,
    [/^Required equipment,/, /^Welding/],
  ],
};

async function captureStatesOfEach(page, screens, options) {
  for (const [name, [pathnamePattern, buttonNames]] of Object.entries(
    screens,
  )) {
    async function openScreen() {
      await openTab(page, 'Admin');
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
      }
    }
    await captureRequestStates(page, name, {
      pathnamePattern,
      openScreen,
      ...options,
    });
  }
}

test.use({site: 'demo'});

test.beforeEach(({page, admin}) => openBoundApp(page, admin));

test('loading, error, offline and empty states of the lists', ({page}) =>
  captureStatesOfEach(page, LISTS, {hasEmptyState: true}));

test('loading, error and offline states of the other screens', ({page}) =>
  captureStatesOfEach(page, SCREENS_WITHOUT_EMPTY_STATE));
