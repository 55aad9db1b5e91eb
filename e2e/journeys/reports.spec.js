import {readFile} from 'node:fs/promises';
import {openBoundApp, openTab, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';

test.beforeEach(async ({page, admin}) => {
  await admin.post('/points', {name: 'North Gate Store', code: 'NG-01'});
  await admin.post('/employees', {
    badgeNo: '00420',
    name: 'Marta Silva',
    department: 'Welding',
  });
  await admin.post('/catalog', {
    sku: 'HLM',
    name: 'Safety helmet',
    sizes: ['One size'],
    lifespanDays: 365,
    requiresReturn: true,
  });
  await openBoundApp(page, admin);
  await openTab(page, 'Admin');
});

async function shareFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('a new requirement shows who lacks the item', async ({page}) => {
  await pressButton(page, /^Required equipment,/);
  await pressButton(page, /^Welding/);
  await pressButton(page, 'Add item');
  await page.getByRole('radio', {name: 'Safety helmet'}).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('1 item · 1 employee')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, /^Overview,/);
  await pressButton(page, 'Fully equipped: 0%');

  await expect(page.getByText('Missing: Safety helmet')).toBeVisible();
});

test('an export reaches the share sheet', async ({page}) => {
  await pressButton(page, /^Export,/);
  await page.getByRole('radio', {name: /^Employees/}).click();
  await page.getByRole('radio', {name: /^CSV/}).click();

  expect(await shareFile(page, 'Share file')).toContain(
    '"00420","Marta Silva","Welding","Yes"',
  );
});

test('an employee’s record reaches the share sheet', async ({page}) => {
  await pressButton(page, /^Employees,/);
  await pressButton(page, /Marta Silva/);

  expect(await shareFile(page, 'Share PDF record')).toMatch(/^%PDF/);
});
