import {openBoundApp} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  expectSignatureStored,
  expectSyncState,
  identifyByBadge,
  issueItem,
  listLedgerEntries,
  listMovements,
} from '../support/handover';
import {failRequests} from '../support/requests';
import {getStockQty} from '../support/siteData';

/** Lets the first POST /movements commit and then drops its reply. Returns the statuses. */
async function dropFirstReply(page) {
  const statuses = [];
  await page.route(
    url => url.pathname === '/movements',
    async route => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      const response = await route.fetch();
      statuses.push(response.status());
      return statuses.length === 1 ? route.abort() : route.fulfill({response});
    },
  );
  return statuses;
}

test('11. Idempotent resend', async ({page, admin}) => {
  const {point, employee, stockRow} = await createCounter(admin, {stockQty: 4});
  await openBoundApp(page, admin);
  const statuses = await dropFirstReply(page);
  // A snapshot would report the movement as applied, and make the resend unnecessary.
  await failRequests(page, '/snapshot');

  await identifyByBadge(page, employee.badgeNo);
  const movementId = await issueItem(page, {name: 'Cut gloves', size: 'M'});
  await expectSyncState(page, 'Sent');

  expect(statuses).toEqual([201, 200]);
  expect(await listMovements(admin)).toMatchObject([{id: movementId}]);
  expect(await listLedgerEntries(admin, {point, movementId})).toHaveLength(1);
  expect(await getStockQty(admin, stockRow)).toBe(3);
});

test('a movement whose reply was lost still uploads its signature', async ({
  page,
  admin,
}) => {
  const {employee} = await createCounter(admin);
  await openBoundApp(page, admin);
  await dropFirstReply(page);

  await identifyByBadge(page, employee.badgeNo);
  const movementId = await issueItem(page, {name: 'Cut gloves', size: 'M'});

  await expectSyncState(page, 'Sent');
  await expectSignatureStored(admin, movementId);
});
