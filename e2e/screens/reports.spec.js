import {
  openAdminMenu,
  openMenuEntry,
  pressButton,
  setControls,
} from '../support/app';
import {expect, test} from '../support/fixtures';
import {captureScreen, captureState} from '../support/screenshots';

const LONG_DEPARTMENT =
  'Structural steel fabrication and heavy plate welding, hall 2';

test.describe('on the demo site', () => {
  test.use({site: 'demo'});

  test('overview', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openMenuEntry(page, 'Overview');
    await expect(page.getByText('Fully equipped by department')).toBeVisible();
    await captureScreen(page, 'reports/overview');
    await page.getByText(/^Identified manually/).scrollIntoViewIfNeeded();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1000);
    await captureState(page, 'reports/overview-end');
    await page.mouse.wheel(0, -1000);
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
      await openMenuEntry(page, 'Overview');
      await pressButton(page, figureName);
      await expect(page.getByText(rowText).last()).toBeVisible();
      await captureScreen(page, `reports/${name}`);
    });
  }

  test('required equipment', async ({page, admin}) => {
    await admin.post('/employees', {
      badgeNo: 'L-1',
      name: 'Ines Duarte',
      department: LONG_DEPARTMENT,
    });
    await openAdminMenu(page, admin);
    await openMenuEntry(page, 'Required equipment');
    await expect(page.getByText(LONG_DEPARTMENT)).toBeVisible();
    await captureScreen(page, 'reports/departments');

    await pressButton(page, /^Welding/);
    await expect(page.getByText('Per employee').first()).toBeVisible();
    await captureScreen(page, 'reports/requirements');
    await pressButton(page, 'Add item');
    await expect(page.getByText('Already required').first()).toBeVisible();
    await captureState(page, 'reports/requirements-picker');
  });

  test('exports', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openMenuEntry(page, 'Overview');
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
  test.beforeEach(({admin}) =>
    admin.post('/points', {name: 'North Gate Store', code: 'NG-01'}),
  );

  test('empty overview', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openMenuEntry(page, 'Overview');
    await expect(page.getByText('Set required equipment')).toBeVisible();
    await captureState(page, 'reports/overview-empty');
  });

  test('first department', async ({page, admin}) => {
    await openAdminMenu(page, admin);
    await openMenuEntry(page, 'Required equipment');
    await expect(page.getByText('No departments yet')).toBeVisible();
    await page.getByRole('button', {name: 'Add department'}).last().click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Add at least one')).toBeVisible();
    await captureScreen(page, 'reports/requirements-new', {hasForm: true});
  });
});
