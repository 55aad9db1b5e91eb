import {openBoundApp, pressButton, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  completeWizard,
  createCounter,
  expectSignatureStored,
  expectSyncState,
  HELMET,
  identifyByBadge,
  issueBeforehand,
  listAssignments,
} from '../support/handover';
import {getStockQty} from '../support/siteData';

test('9. Offline queue', async ({page, admin}) => {
  const counter = await createCounter(admin, {itemFields: HELMET, stockQty: 4});
  await issueBeforehand(admin, counter);
  await openBoundApp(page, admin);
  await expect(page.getByText('All synced')).toBeVisible();
  await setControls(page, {isOnline: false});

  await identifyByBadge(page, counter.employee.badgeNo, {isOffline: true});
  await pressButton(page, 'Return');
  const movementId = await completeWizard(page);

  await expectSyncState(page, 'Queued');
  expect(await listAssignments(admin, counter.employee)).toHaveLength(1);

  await setControls(page, {isOnline: true});

  await expectSyncState(page, 'Sent', {timeout: 30_000});
  expect(await listAssignments(admin, counter.employee)).toEqual([]);
  expect(await getStockQty(admin, counter.stockRow)).toBe(4);
  await expectSignatureStored(admin, movementId);
});
