import {
  expectHome,
  openBoundApp,
  pressButton,
  setControls,
} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  chooseOption,
  completeWizard,
  createCounter,
  expectSignatureStored,
  expectSyncState,
  HELMET,
  identifyByBadge,
  issueItem,
  listAssignments,
  listLedgerEntries,
  listMovements,
} from '../support/handover';
import {getStockQty, receiveStock} from '../support/siteData';

test('a helmet is issued, exchanged and returned offline from a cold start', async ({
  page,
  admin,
}) => {
  const {point, employee, item, stockRow} = await createCounter(admin, {
    itemFields: HELMET,
    stockQty: 4,
  });
  const largeStockRow = {...stockRow, size: 'L'};
  await receiveStock(admin, {...largeStockRow, qty: 2});
  await openBoundApp(page, admin);
  await expect(page.getByText('All synced')).toBeVisible();
  await setControls(page, {isOnline: false});
  await page.reload();
  await expectHome(page);

  await identifyByBadge(page, employee.badgeNo, {isOffline: true});
  const issueId = await issueItem(page, {name: item.name, size: 'M'});

  await pressButton(page, 'Same person');
  await pressButton(page, 'Exchange');
  await chooseOption(page, 'Wrong size');
  await chooseOption(page, 'L');
  const exchangeId = await completeWizard(page);

  await pressButton(page, 'Same person');
  await expect(page.getByRole('checkbox', {name: /Size L/})).toBeVisible();
  await pressButton(page, 'Return');
  const returnId = await completeWizard(page);
  await expectSyncState(page, 'Queued');
  expect(await listMovements(admin)).toEqual([]);

  await setControls(page, {isOnline: true});
  await expectSyncState(page, 'Sent');
  await pressButton(page, 'Next');
  await expect(page.getByText('All synced')).toBeVisible();

  const expectedChanges = {
    [issueId]: ['M -1'],
    [exchangeId]: ['L -1', 'M 1'],
    [returnId]: ['L 1'],
  };
  for (const [movementId, changes] of Object.entries(expectedChanges)) {
    const entries = await listLedgerEntries(admin, {point, movementId});
    expect(
      entries.map(({size, qtyChange}) => `${size} ${qtyChange}`).sort(),
    ).toEqual(changes);
    await expectSignatureStored(admin, movementId);
  }
  expect(await listAssignments(admin, employee)).toEqual([]);
  expect(await getStockQty(admin, stockRow)).toBe(4);
  expect(await getStockQty(admin, largeStockRow)).toBe(2);
});
