import {openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {addItem, createCounter, identifyByBadge} from '../support/handover';

test('6. Stock limit', async ({page, admin}) => {
  const {employee} = await createCounter(admin, {stockQty: 1});
  await openBoundApp(page, admin);
  await identifyByBadge(page, employee.badgeNo);

  await pressButton(page, 'Issue');
  await addItem(page, {name: 'Cut gloves', size: 'M', qty: 2});

  await expect(page.getByText('Only 1 in stock', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Next'})).toBeDisabled();
});
