import {openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  chooseOption,
  createCounter,
  expectSyncState,
  goToStep,
  HELMET,
  identifyByBadge,
  issueBeforehand,
  listAssignments,
  signAndConfirm,
  takePhoto,
} from '../support/handover';
import {getStockQty} from '../support/siteData';

test('7. Damaged return needs a photo', async ({page, admin}) => {
  const counter = await createCounter(admin, {itemFields: HELMET, stockQty: 4});
  await issueBeforehand(admin, counter);
  await openBoundApp(page, admin);
  await identifyByBadge(page, counter.employee.badgeNo);

  await pressButton(page, 'Return');
  await chooseOption(page, 'Damaged');
  await goToStep(page, 'Photos');

  await expect(
    page.getByText('Damaged equipment needs at least one photo'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Next'})).toBeDisabled();

  await takePhoto(page);
  await goToStep(page, 'Signature');
  const movementId = await signAndConfirm(page);
  await expectSyncState(page, 'Sent');

  expect(await admin.get(`/movements/${movementId}`)).toMatchObject({
    status: 'applied',
    photos: [{uploadedAt: expect.any(String)}],
  });
  expect(await listAssignments(admin, counter.employee)).toEqual([]);
  expect(await getStockQty(admin, counter.stockRow)).toBe(3);
});
