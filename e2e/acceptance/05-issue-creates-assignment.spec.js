import {openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  expectSignatureStored,
  expectSyncState,
  identifyByBadge,
  issueItem,
  listAssignments,
  listLedgerEntries,
} from '../support/handover';
import {getStockQty} from '../support/siteData';

const DAY_MS = 24 * 60 * 60 * 1000;

test('5. Issue creates assignment', async ({page, admin}) => {
  const {point, employee, item, stockRow} = await createCounter(admin, {
    stockQty: 4,
  });
  await openBoundApp(page, admin);

  await identifyByBadge(page, employee.badgeNo);
  const movementId = await issueItem(page, {
    name: 'Cut gloves',
    size: 'M',
    qty: 2,
  });
  await expectSyncState(page, 'Sent');

  const {handedOverAt} = await admin.get(`/movements/${movementId}`);
  const assignments = await listAssignments(admin, employee);
  expect(assignments).toMatchObject([
    {itemId: item.id, size: 'M', qty: 2, status: 'active'},
  ]);
  expect(Date.parse(assignments[0].dueAt)).toBe(
    Date.parse(handedOverAt) + item.lifespanDays * DAY_MS,
  );
  expect(await getStockQty(admin, stockRow)).toBe(2);
  expect(await listLedgerEntries(admin, {point, movementId})).toMatchObject([
    {qtyChange: -2, qtyAfter: 2},
  ]);
  await expectSignatureStored(admin, movementId);

  await pressButton(page, 'Same person');
  await pressButton(page, 'Issue');
  await expect(page.getByText('2 in stock')).toBeVisible();
});
