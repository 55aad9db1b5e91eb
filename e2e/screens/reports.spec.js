import {openBoundApp, openTab, pressButton, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  captureScreen,
  captureState,
  failRequests,
  holdRequests,
} from '../support/screenshots';

const LONG_DEPARTMENT =
  'Structural steel fabrication and heavy plate welding, hall 2';

async function openAdminMenu(page, admin) {
  await openBoundApp(page, admin);
  await openTab(page, 'Admin');
}

function openTile(page, title) {
  return pressButton(page, new RegExp(`^${title},`));
}

test.describe('on the demo site', () => {
  test.use({site: 'demo'});

  test('overview', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openTile(page, 'Overview');
    await expect(page.getByText('Fully equipped by department')).toBeVisible();
    await captureScreen(page, 'reports/overview');
    await page.getByText(/^Identified manually/).scrollIntoViewIfNeeded();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1000);
    await captureState(page, 'reports/overview-end');
    await pressButton(page, 'Point: All points');
    await captureState(page, 'reports/overview-points');
    await page.getByRole('radio', {name: 'North Gate Store'}).click();
    await captureState(page, 'reports/overview-one-point');
  });

  const FIGURE_LISTS = [
    ['unequipped', /^Fully equipped:/, /^Missing:/],
    ['overdue', /^Overdue:/, /\d+ \w{3}$/],
    ['due-soon', /^Due in 14 days:/, /\d+ \w{3}$/],
    ['low-stock', /^Low stock:/, /minimum \d+/],
    ['issued', /^Items issued/, /\d\d:\d\d$/],
    ['inactive', /^Outstanding returns/, /Badge \d+/],
  ];
  for (const [name, figureName, rowText] of FIGURE_LISTS) {
    test(`${name} list`, async ({page, admin}) => {
      await openAdminMenu(page, admin);
      await openTile(page, 'Overview');
      await pressButton(page, figureName);
      await expect(page.getByText(rowText).last()).toBeVisible();
      await captureScreen(page, `reports/${name}`);
    });
  }

  test('a list beside its employee on a tablet', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await page.setViewportSize({width: 1180, height: 820});
    await openTile(page, 'Overview');
    await pressButton(page, /^Fully equipped:/);
    await pressButton(page, /Marta Silva/);
    await expect(page.getByText('Share PDF record')).toBeVisible();
    await captureState(page, 'reports/unequipped-detail.tablet');
  });

  test('required equipment', async ({page, admin}) => {
    await admin.post('/employees', {
      badgeNo: 'L-1',
      name: 'Ines Duarte',
      department: LONG_DEPARTMENT,
    });
    await openAdminMenu(page, admin);
    await openTile(page, 'Required equipment');
    await expect(page.getByText(LONG_DEPARTMENT)).toBeVisible();
    await captureScreen(page, 'reports/departments');

    await pressButton(page, /^Welding/);
    await expect(page.getByText('Per employee').first()).toBeVisible();
    await captureScreen(page, 'reports/requirements');
    await pressButton(page, 'Add item');
    await expect(page.getByText('Already required').first()).toBeVisible();
    await captureState(page, 'reports/requirements-picker');
  });

  test('required equipment on a tablet', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await page.setViewportSize({width: 1180, height: 820});
    await openTile(page, 'Required equipment');
    await pressButton(page, /^Welding/);
    await expect(page.getByText('Per employee').first()).toBeVisible();
    await captureState(page, 'reports/departments-detail.tablet');
  });

  test('exports', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openTile(page, 'Overview');
    await pressButton(page, /^Overdue:/);
    await pressButton(page, 'Export');
    await captureScreen(page, 'reports/export-sheet');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await pressButton(page, 'Export');
    await captureScreen(page, 'reports/exports');
    await setControls(page, {isOnline: false});
    await pressButton(page, 'Share file');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState(page, 'reports/exports-offline');
  });
});

test.describe('on a new site', () => {
  const SCREENS = [
    ['overview', 'Overview', '/overview'],
    ['departments', 'Required equipment', '/departments'],
  ];

  test.beforeEach(({admin}) =>
    admin.post('/points', {name: 'North Gate Store', code: 'NG-01'}),
  );

  for (const [name, title, pathname] of SCREENS) {
    test(`${name} loading`, async ({page, admin}) => {
      await holdRequests(page, pathname);
      await openAdminMenu(page, admin);
      await openTile(page, title);
      await captureState(page, `reports/${name}-loading`);
    });

    test(`${name} error and offline`, async ({page, admin}) => {
      await failRequests(page, pathname);
      await openAdminMenu(page, admin);
      await openTile(page, title);
      await expect(page.getByText('That didn’t load')).toBeVisible();
      await captureState(page, `reports/${name}-error`);
      await setControls(page, {isOnline: false});
      await pressButton(page, 'Try again');
      await expect(
        page.getByText('No connection', {exact: true}),
      ).toBeVisible();
      await captureState(page, `reports/${name}-offline`);
    });
  }

  test('empty overview and lists', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openTile(page, 'Overview');
    await expect(page.getByText('Set required equipment')).toBeVisible();
    await captureState(page, 'reports/overview-empty');
    for (const [name, figureName, emptyTitle] of [
      ['overdue', /^Overdue:/, 'Nothing is overdue'],
      ['due-soon', /^Due in 14 days:/, 'Nothing is due soon'],
      ['low-stock', /^Low stock:/, 'Nothing is running low'],
      ['inactive', /^Outstanding returns/, 'Nothing is outstanding'],
    ]) {
      await pressButton(page, figureName);
      await expect(page.getByText(emptyTitle)).toBeVisible();
      await captureState(page, `reports/${name}-empty`);
      await pressButton(page, 'Back');
    }
  });

  test('first department', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openTile(page, 'Required equipment');
    await expect(page.getByText('No departments yet')).toBeVisible();
    await captureState(page, 'reports/departments-empty');
    await page.getByRole('button', {name: 'Add department'}).last().click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Add at least one')).toBeVisible();
    await captureScreen(page, 'reports/requirements-new', {hasForm: true});
  });
});
