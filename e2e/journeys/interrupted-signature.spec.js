import {drawSignature, openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  addItem,
  createCounter,
  expectSyncState,
  goToStep,
  identifyByBadge,
  listAssignments,
} from '../support/handover';

async function signForGloves(page, admin) {
  const {employee} = await createCounter(admin);
  await openBoundApp(page, admin);
  await identifyByBadge(page, employee.badgeNo);
  await pressButton(page, 'Issue');
  await addItem(page, {name: 'Cut gloves', size: 'M', qty: 2});
  await goToStep(page, 'Photos');
  await goToStep(page, 'Signature');
  await drawSignature(page);
  return employee;
}

test('a pad that a rotation has cleared is not accepted', async ({
  page,
  admin,
}) => {
  await signForGloves(page, admin);

  await page.setViewportSize({width: 844, height: 390});
  await expect(page.getByText('Sign with your finger')).toBeVisible();
  await pressButton(page, 'Accept');

  await expect(page.getByRole('alert')).toContainText(
    'A signature is required',
  );
});

test('a signed draft is confirmed after the app was killed', async ({
  page,
  admin,
}) => {
  const employee = await signForGloves(page, admin);
  await pressButton(page, 'Accept');
  // The trial waits for the Review step to settle, by when the draft is stored.
  await page.getByRole('button', {name: 'Confirm'}).click({trial: true});

  await page.reload();
  await pressButton(page, 'Confirm');

  await expectSyncState(page, 'Sent');
  expect(await listAssignments(admin, employee)).toMatchObject([
    {size: 'M', qty: 2},
  ]);
});
