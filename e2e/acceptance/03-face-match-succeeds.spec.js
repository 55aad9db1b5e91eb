import {openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  expectEquipmentScreen,
  expectSyncState,
  issueItem,
} from '../support/handover';
import {enrolFace} from '../support/siteData';

test('3. Face match succeeds', async ({page, admin}) => {
  const {employee} = await createCounter(admin);
  await enrolFace(admin, employee);
  await openBoundApp(page, admin);

  await pressButton(page, 'Identify employee');
  await pressButton(page, 'Take photo');

  await expect(page.getByRole('heading', {name: 'Marta Silva'})).toBeVisible();
  const scoreText = await page.getByText(/^Match \d/).textContent();
  const score = Number(scoreText.replace('Match ', ''));
  expect(score).toBeGreaterThanOrEqual(0.8);

  await pressButton(page, 'Yes, continue');
  await expectEquipmentScreen(page);
  await expect(page.getByText('Face confirmed')).toBeVisible();

  const movementId = await issueItem(page, {name: 'Cut gloves', size: 'M'});
  await expectSyncState(page, 'Sent');
  expect(await admin.get(`/movements/${movementId}`)).toMatchObject({
    employeeId: employee.id,
    identMethod: 'face',
    faceScore: expect.closeTo(score, 1),
  });
});
