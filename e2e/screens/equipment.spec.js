import {issueAgedEquipment, openAgedEquipment} from '../support/agedEquipment';
import {pressButton, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {enterBadge, expectEquipmentScreen} from '../support/handover';
import {captureScreen, captureState} from '../support/screenshots';
import {createEmployee} from '../support/siteData';

const LONG_NAME =
  'Maria Aparecida dos Santos Albuquerque de Vasconcelos Júnior';

test('employee equipment', async ({page, admin}) => {
  const site = await openAgedEquipment(page, admin);
  await page.getByRole('checkbox', {name: /Cut gloves/}).click();
  await captureScreen(page, 'movement/equipment');
  await pressButton(page, 'Request data deletion');
  await captureState(page, 'movement/equipment-deletion-request');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  const visitor = await createEmployee(admin, {
    name: LONG_NAME,
    badgeNo: '00981',
    department: 'Visitors',
  });
  const leaver = await createEmployee(admin, {
    name: 'Omar Haddad',
    badgeNo: '00112',
  });
  await issueAgedEquipment(site, leaver);
  await admin.patch(`/employees/${leaver.id}`, {active: false});

  await pressButton(page, 'Identify employee');
  await pressButton(page, 'No face on file?');
  await pressButton(page, /Omar Haddad.*Inactive/);
  await expectEquipmentScreen(page);
  await captureState(page, 'movement/equipment-inactive');
  await admin.delete(`/employees/${leaver.id}`);
  await expect(page.getByText('Employee not found')).toBeVisible();
  await captureState(page, 'movement/equipment-deleted');
  await pressButton(page, 'Go back');

  await setControls(page, {isOnline: false});
  await enterBadge(page, visitor.badgeNo);
  await captureState(page, 'movement/equipment-empty-offline');
});
