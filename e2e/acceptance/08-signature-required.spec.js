import {openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  addItem,
  createCounter,
  goToStep,
  identifyByBadge,
} from '../support/handover';

test('8. Signature required', async ({page, admin}) => {
  const {employee} = await createCounter(admin);
  await openBoundApp(page, admin);
  await identifyByBadge(page, employee.badgeNo);
  await pressButton(page, 'Issue');
  await addItem(page, {name: 'Cut gloves', size: 'M'});
  await goToStep(page, 'Photos');
  await goToStep(page, 'Signature');

  await pressButton(page, 'Accept');

  await expect(page.getByRole('alert')).toContainText(
    'A signature is required',
  );
  await expect(
    page.getByRole('tab', {name: 'Signature', selected: true}),
  ).toBeVisible();
});
