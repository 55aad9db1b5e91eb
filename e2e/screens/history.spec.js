import {openBoundApp, openTab, pressButton, setControls} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {chooseOption, issueOffline} from '../support/handover';
import {captureScreen, captureState} from '../support/screenshots';

test.use({site: 'demo'});

async function writeOffAllStock(admin, pointId, itemName, size) {
  const {items} = await admin.get(`/stock?pointId=${pointId}&limit=100`);
  const {itemId, qty} = items.find(
    row => row.itemName === itemName && row.size === size,
  );
  await admin.post('/stock/entries', {
    id: crypto.randomUUID(),
    entryType: 'write_off',
    pointId,
    itemId,
    size,
    qty,
  });
}

test('History and the detail of a movement', async ({page, admin}) => {
  test.slow();
  const device = await openBoundApp(page, admin, {
    email: logins.operator.email,
  });
  const {items: employees} = await admin.get('/employees?active=true');
  await admin.patch(`/employees/${employees[3].id}`, {
    name: 'Maria Aparecida dos Santos Albuquerque de Vasconcelos Araújo',
  });
  await openTab(page, 'History');
  await expect(page.getByText('No movements here')).toBeVisible();
  await captureState(page, 'history/list-empty');
  await openTab(page, 'Home');

  await setControls(page, {isOnline: false});
  await issueOffline(page, employees[0].badgeNo, {
    name: 'Hi-vis vest',
    size: 'L',
  });
  await issueOffline(page, employees[3].badgeNo, {name: 'Ear defenders'});
  await issueOffline(page, employees[1].badgeNo, {
    name: 'Safety helmet',
    size: 'M',
  });
  await issueOffline(page, employees[2].badgeNo, {
    name: 'Safety boots',
    size: '42',
  });
  await writeOffAllStock(admin, device.pointId, 'Safety boots', '42');
  await setControls(page, {isOnline: true});
  await openTab(page, 'History');
  await expect(page.getByRole('button', {name: /Sent$/})).toHaveCount(3);
  await admin.delete(`/employees/${employees[0].id}`);
  await expect(
    page.getByRole('button', {name: /^Deleted employee/}),
  ).toBeVisible();

  await pressButton(page, /Failed$/);
  await expect(page.getByRole('img', {name: 'Signature'})).toBeVisible();
  await captureScreen(page, 'history/detail-failed');
  await pressButton(page, 'Back');
  await pressButton(page, /^Deleted employee/);
  await captureState(page, 'history/detail-deleted');
  await pressButton(page, 'Back');

  await setControls(page, {isOnline: false});
  await openTab(page, 'Home');
  await issueOffline(page, employees[4].badgeNo, {
    name: 'FFP2 respirator',
    qty: 2,
  });
  await openTab(page, 'History');
  await captureScreen(page, 'history/list');
  await openTab(page, 'Home');
  await captureState(page, 'home/movement-failed');
  await openTab(page, 'History');

  await pressButton(page, /^Maria Aparecida/);
  await captureState(page, 'history/detail-offline');
  await pressButton(page, 'Back');
  await pressButton(page, /^Period/);
  await captureState(page, 'history/period');
  await chooseOption(page, 'Last 7 days');
  await pressButton(page, /1 movement failed/);
  await captureState(page, 'history/list-failed');
  await pressButton(page, /Show all/);

  await pressButton(page, /Queued$/);
  await captureState(page, 'history/detail-queued');
});
