import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {openBoundApp, openTab, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  createCounter,
  expectSyncState,
  HELMET,
  identifyByFace,
  issueItem,
} from '../support/handover';
import {
  createDeviceClient,
  enrolFace,
  getStockQty,
  readSampleFace,
} from '../support/siteData';
import {stack} from '../support/stack';

// Enough concurrent requests to reach every gunicorn worker.
const MATCH_COUNT = 12;

function dumpDatabase() {
  return execFileSync('pg_dump', [stack.databaseName], {encoding: 'utf8'});
}

function listEmployeeFiles(employee) {
  return readdirSync(stack.env.MEDIA_DIRECTORY, {recursive: true}).filter(
    path => path.includes(employee.id),
  );
}

/** The bytes of the device's SQLite file as text, free pages included. */
function readDeviceDatabase(page) {
  return page.evaluate(async () => {
    const waitForResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await waitForResult(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval').objectStore('keyval');
    const [bytes] = await waitForResult(
      store.getAll(IDBKeyRange.bound('sqlite:', 'sqlite;')),
    );
    return new TextDecoder().decode(bytes);
  });
}

async function countSuccessfulMatches(deviceClient) {
  const results = await Promise.all(
    Array.from({length: MATCH_COUNT}, () => {
      const form = new FormData();
      form.append('image', readSampleFace('astronaut-probe'));
      return deviceClient.post('/faces/match', form);
    }),
  );
  return results.filter(({candidates}) => candidates.length > 0).length;
}

test('12. Deletion request', async ({page, admin}) => {
  const {point, employee, item, stockRow} = await createCounter(admin, {
    itemFields: HELMET,
    stockQty: 4,
  });
  // Digits alone could occur by chance in an id or a timestamp.
  const badgeNo = 'QX-4417';
  await admin.patch(`/employees/${employee.id}`, {badgeNo});
  const personalText = new RegExp(`Marta|Silva|${badgeNo}`, 'i');
  await enrolFace(admin, employee);
  const otherDevice = await createDeviceClient(admin, point);
  await openBoundApp(page, admin);
  await identifyByFace(page);
  await pressButton(page, /delet/i);
  await pressButton(page, 'Record request');
  await issueItem(page, {name: item.name, size: 'M'});
  await expectSyncState(page, 'Sent');
  await pressButton(page, 'Next');
  expect(dumpDatabase()).toMatch(personalText);
  expect(listEmployeeFiles(employee)).not.toEqual([]);
  expect(await countSuccessfulMatches(otherDevice)).toBe(MATCH_COUNT);
  expect(await readDeviceDatabase(page)).toMatch(personalText);

  await openTab(page, 'Admin');
  await pressButton(page, /^Data requests,/);
  await pressButton(page, 'Fulfil');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /PDF/);
  expect((await downloadPromise).suggestedFilename()).toMatch(/\.pdf$/);
  await pressButton(page, 'Delete permanently');
  await expect(page.getByText('No open requests')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'History');

  await expect(
    page.getByRole('button', {name: /Deleted employee/}),
  ).toBeVisible();
  expect(await admin.get(`/employees/${employee.id}`)).toMatchObject({
    name: null,
    badgeNo: null,
    hasFace: false,
  });
  expect(await getStockQty(admin, stockRow)).toBe(3);
  expect(dumpDatabase()).not.toMatch(personalText);
  expect(listEmployeeFiles(employee)).toEqual([]);
  expect(await countSuccessfulMatches(otherDevice)).toBe(0);
  await expect
    .poll(async () => personalText.test(await readDeviceDatabase(page)))
    .toBe(false);
});
