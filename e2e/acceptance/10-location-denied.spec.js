import {openBoundApp, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  expectSyncState,
  identifyByBadge,
  issueItem,
} from '../support/handover';

async function issueWithPermission({page, admin}, locationPermission) {
  const {employee} = await createCounter(admin);
  await openBoundApp(page, admin);
  await setControls(page, {locationPermission});
  await identifyByBadge(page, employee.badgeNo);
  const movementId = await issueItem(page, {name: 'Cut gloves', size: 'M'});
  await expectSyncState(page, 'Sent');
  return admin.get(`/movements/${movementId}`);
}

test('10. Location denied', async ({page, admin}) => {
  const movement = await issueWithPermission({page, admin}, 'denied');

  expect(movement).toMatchObject({
    status: 'applied',
    lat: null,
    lng: null,
    accuracyM: null,
  });
});

test('a granted location is stored with the movement', async ({
  page,
  admin,
}) => {
  const movement = await issueWithPermission({page, admin}, 'prompt');

  expect(movement).toMatchObject({
    lat: expect.any(Number),
    lng: expect.any(Number),
    accuracyM: expect.any(Number),
  });
});
