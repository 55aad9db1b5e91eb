import {randomUUID} from 'node:crypto';
import {openBoundApp, openTab, pressButton, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  expectSyncState,
  identifyByBadge,
  issueItem,
  listAssignments,
} from '../support/handover';
import {getStockQty} from '../support/siteData';

test('an issue rejected for lack of stock is applied after a count', async ({
  page,
  admin,
}) => {
  const {point, item, employee, stockRow} = await createCounter(admin, {
    stockQty: 1,
  });
  await openBoundApp(page, admin);
  await expect(page.getByText('All synced')).toBeVisible();

  await test.step('the stock is written off while the device is offline', async () => {
    await setControls(page, {isOnline: false});
    await admin.post('/stock/entries', {
      id: randomUUID(),
      entryType: 'write_off',
      pointId: point.id,
      itemId: item.id,
      size: 'M',
      qty: 1,
    });
    await identifyByBadge(page, employee.badgeNo, {isOffline: true});
    await issueItem(page, {name: item.name, size: 'M'});
    await setControls(page, {isOnline: true});
    await expectSyncState(page, 'Failed');
    await pressButton(page, 'Next');
  });

  await test.step('Needs review shows it with its signature', async () => {
    await openTab(page, 'Admin');
    await pressButton(page, /Needs review/);
    await pressButton(page, /Marta Silva/);
    await expect(
      page.getByRole('img', {name: 'Signature'}).first(),
    ).toBeVisible();
  });

  await test.step('the administrator counts the shelf and applies it', async () => {
    await pressButton(page, /out of stock.*Open stock/);
    await pressButton(page, 'Count');
    await page.getByLabel('Quantity on the shelf').fill('7');
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, 'Back');
    await pressButton(page, 'Apply');
    await pressButton(page, 'Apply movement');
    await expect(page.getByText('Applied by')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByText('Nothing to review')).toBeVisible();
  });

  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(
    page.getByRole('button', {name: /^Marta Silva.*Sent$/}),
  ).toBeVisible();
  expect(await listAssignments(admin, employee)).toHaveLength(1);
  expect(await getStockQty(admin, stockRow)).toBe(7);
});
