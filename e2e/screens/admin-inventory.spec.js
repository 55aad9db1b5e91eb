import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {runSql} from '../../dev/stack/commands';
import {openAdminMenu, openMenuEntry, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {chooseOption} from '../support/handover';
import {captureScreen, captureState} from '../support/screenshots';
import {
  createDeviceClient,
  createEmployee,
  recordMovement,
} from '../support/siteData';
import {stack} from '../support/stack';

const PHOTO_PATH = path.join(__dirname, 'cracked-helmet.jpg');
const LONG_NAME =
  'Maria Aparecida dos Santos Albuquerque de Vasconcelos Araújo';

test.use({site: 'demo'});

test.beforeEach(async ({page, admin}) => {
  test.slow();
  await openAdminMenu(page, admin);
});

/** Records an exchange for damage, with a photo, for an employee with a long name. */
async function recordDamagedExchange(admin) {
  const [point] = (await admin.get('/points?code=NG-01')).items;
  const [item] = (await admin.get('/catalog?q=helmet')).items;
  const {id: employeeId} = await createEmployee(admin, {
    badgeNo: '09001',
    name: LONG_NAME,
  });
  const device = await createDeviceClient(admin, point);
  const line = {itemId: item.id, size: 'M'};
  const issue = await recordMovement(device, {employeeId, lines: [line]});
  const photo = {id: randomUUID()};
  const exchange = await recordMovement(device, {
    type: 'exchange',
    employeeId,
    lat: 38.5244,
    lng: -8.8882,
    accuracyM: 12,
    photos: [photo],
    lines: [
      {
        ...line,
        direction: 'in',
        reason: 'damage',
        assignmentId: issue.lines[0].id,
      },
      line,
    ],
  });
  const form = new FormData();
  form.append('file', new File([readFileSync(PHOTO_PATH)], 'photo.jpg'));
  await device.put(`/movements/${exchange.id}/media/${photo.id}`, form);
}

test('the stock of a point', async ({page}) => {
  await openMenuEntry(page, 'Points');
  await pressButton(page, /North Gate Store/);
  await pressButton(page, /^Stock/);
  await expect(
    page.getByRole('button', {name: /Cut gloves/}).first(),
  ).toBeVisible();
  await captureScreen(page, 'admin-stock/levels');

  await pressButton(page, 'Ledger');
  await expect(page.getByText('Today', {exact: true}).last()).toBeVisible();
  await captureScreen(page, 'admin-stock/ledger');
  await pressButton(page, 'Back');

  await chooseOption(page, 'Running low');
  await captureState(page, 'admin-stock/levels-low');
  await pressButton(page, /Cut gloves/);
  await expect(page.getByRole('button', {name: 'Receive'})).toBeVisible();
  await captureScreen(page, 'admin-stock/level');

  await pressButton(page, 'Receive');
  await page.getByLabel('Quantity received').fill('30');
  await captureScreen(page, 'admin-stock/receive', {hasForm: true});
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  for (const [action, name] of [
    ['Count', 'count'],
    ['Write off', 'write-off'],
  ]) {
    await pressButton(page, action);
    await captureState(page, `admin-stock/${name}`);
    await pressButton(page.getByRole('dialog'), 'Close');
  }

  await pressButton(page, 'Transfer');
  await page.getByLabel('Quantity to transfer').fill('500');
  await pressButton(page, 'Save');
  await captureState(page, 'admin-stock/transfer-invalid');
  await pressButton(page, /^To point/);
  await captureState(page, 'admin-stock/transfer-destination');
  await chooseOption(page, 'Maintenance Workshop');
  await page.getByLabel('Quantity to transfer').fill('6');
  await pressButton(page, 'Save');
  await expect(page.getByText('Transfer to Maintenance')).toBeVisible();

  await pressButton(page, /^Minimum/);
  await captureState(page, 'admin-stock/minimum');
});

test('movements and their detail', async ({page, admin}) => {
  await recordDamagedExchange(admin);
  await openMenuEntry(page, 'Movements');
  const rows = page.getByRole('button', {name: /^Maria Aparecida/});
  await expect(rows).toHaveCount(2);
  await captureScreen(page, 'admin-movements/list');

  await rows.first().click();
  await expect(page.getByRole('button', {name: 'Photo 1'})).toBeVisible();
  await captureScreen(page, 'admin-movements/detail');
  await page.getByText('Movement ID').scrollIntoViewIfNeeded();
  await captureState(page, 'admin-movements/detail-record');
  await pressButton(page, 'Photo 1');
  await captureState(page, 'admin-movements/photo');
  await pressButton(page.getByRole('dialog'), 'Close');

  await pressButton(page, 'Reverse');
  await page.getByLabel('Reason').fill('Recorded for the wrong person');
  await captureScreen(page, 'admin-movements/reverse', {hasForm: true});
  await pressButton(page, 'Reverse movement');
  await expect(page.getByText('Reversed by')).toBeVisible();
  await page.getByText('Reversed by').scrollIntoViewIfNeeded();
  await captureState(page, 'admin-movements/detail-reversed');
  await pressButton(page, 'Back');

  await pressButton(page, /^Item/);
  await captureState(page, 'admin-movements/filter-item');
  await page.getByRole('radio', {name: /Safety helmet/}).click();
  await captureState(page, 'admin-movements/list-filtered');
});

test('needs review', async ({page}) => {
  await openMenuEntry(page, 'Needs review');
  await expect(page.getByText(/out of stock/).last()).toBeVisible();
  await captureScreen(page, 'admin-movements/review');

  await pressButton(page, /out of stock/);
  await expect(
    page.getByRole('img', {name: 'Signature'}).first(),
  ).toBeVisible();
  await captureScreen(page, 'admin-movements/detail-rejected');
  await pressButton(page, 'Dismiss');
  await captureState(page, 'admin-movements/dismiss');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Apply movement');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'admin-movements/apply-failed');
});

test('a movement whose signature never arrived', async ({page}) => {
  runSql(
    stack.databaseName,
    `UPDATE movement_media SET uploaded_at = NULL, sha256 = NULL WHERE movement_id =
       (SELECT id FROM movements ORDER BY handed_over_at LIMIT 1)`,
  );
  // The file stays on disk, so the server would still send it.
  await page.route('**/media/*', route =>
    route.fulfill({
      status: 404,
      json: {code: 'not_found', message: 'No media.', details: {}},
    }),
  );
  await openMenuEntry(page, 'Needs review');
  await pressButton(page, /never arrived/);
  await captureState(page, 'admin-movements/detail-media-missing');
  await pressButton(page, /Resolve/);
  await captureState(page, 'admin-movements/stop-waiting');
});
