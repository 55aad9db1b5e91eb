import {openBoundApp, pressButton, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  enterBadge,
  expectSyncState,
  issueItem,
} from '../support/handover';
import {enrolFace} from '../support/siteData';

test('4. Face match fails', async ({page, admin}) => {
  const {employee} = await createCounter(admin);
  await enrolFace(admin, employee, 'astronaut');
  await openBoundApp(page, admin);
  await setControls(page, {picture: 'faces/grace_hopper-probe.jpg'});
  const manualSearch = page.getByRole('button', {
    name: 'Search by badge or name',
  });

  await pressButton(page, 'Identify employee');
  for (const attemptNumber of [1, 2, 3]) {
    await expect(page.getByText(`Attempt ${attemptNumber} of 3`)).toBeVisible();
    await expect(manualSearch).toBeHidden();
    await pressButton(page, 'Take photo');
    await expect(page.getByText('Not recognised')).toBeVisible();
  }

  await manualSearch.click();
  await enterBadge(page, employee.badgeNo);
  const movementId = await issueItem(page, {name: 'Cut gloves', size: 'M'});
  await expectSyncState(page, 'Sent');
  expect(await admin.get(`/movements/${movementId}`)).toMatchObject({
    identMethod: 'manual',
    faceScore: null,
  });
});
