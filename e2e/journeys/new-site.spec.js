import {readFileSync} from 'node:fs';
import {runFlask} from '../../dev/stack/commands';
import {signInThroughApi} from '../support/apiClient';
import {
  expectHome,
  openApp,
  pressButton,
  requestBinding,
  signIn,
} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  expectSignatureStored,
  expectSyncState,
  identifyByFace,
  issueItem,
} from '../support/handover';
import {
  chooseCsvFile,
  openEmployee,
  openImport,
  signFaceConsent,
  takeEnrolmentPhotos,
} from '../support/people';
import {stack} from '../support/stack';

const ADMIN_EMAIL = 'ada@example.com';
const OPERATOR_EMAIL = 'omar@example.com';
const POINT_NAME = 'North Gate Store';
const IMPORT_FILES = {
  Catalog: [
    'SKU;Name;Sizes;Lifespan days;Requires return',
    'GLV-C5;Cut gloves;S, M, L;30;no',
  ],
  Stock: ['Point,SKU,Size,Quantity', 'NG-01,GLV-C5,M,4'],
  Employees: ['Badge,Name,Department', '00417,Marta Silva,Welding'],
};

async function saveForm(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', {name, exact: true}).fill(value);
  }
  await pressButton(page, 'Save');
}

async function returnToMenu(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test.use({site: 'empty'});

test('an administrator takes an empty database to a first issue by face', async ({
  page,
  browser,
}) => {
  test.slow();
  const operatorPage = await browser.newPage();

  await test.step('create-admin and sign in', async () => {
    runFlask(stack, 'create-admin', ADMIN_EMAIL, 'Ada Admin');
    await openApp(page);
    await signIn(page, ADMIN_EMAIL);
    await pressButton(page, /^Admin/);
  });

  await test.step('create a point and share its QR code', async () => {
    await pressButton(page, /^Start here/);
    await page.getByRole('button', {name: 'Add point'}).first().click();
    await saveForm(page, {Name: POINT_NAME, Code: 'NG-01'});
    await pressButton(page, new RegExp(POINT_NAME));
    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, 'Share QR code');
    const image = readFileSync(await (await downloadPromise).path());
    expect(image.toString('ascii', 1, 4)).toBe('PNG');
    await returnToMenu(page);
  });

  await test.step('import the catalog, stock and employees', async () => {
    for (const [kindLabel, lines] of Object.entries(IMPORT_FILES)) {
      await openImport(page, kindLabel);
      await chooseCsvFile(page, `${kindLabel}.csv`, lines);
      await pressButton(page, 'Import 1 row');
      await pressButton(page, 'Done');
    }
  });

  await test.step('enrol a face', async () => {
    await openEmployee(page, 'Marta Silva');
    await signFaceConsent(page);
    await takeEnrolmentPhotos(page);
    await pressButton(page, 'Done');
    await returnToMenu(page);
  });

  await test.step('add an operator and approve their device', async () => {
    await pressButton(page, /^Operators,/);
    await pressButton(page, 'Add operator');
    await saveForm(page, {Name: 'Omar Haddad', Email: OPERATOR_EMAIL});
    await expect(page.getByRole('button', {name: /Omar Haddad/})).toBeVisible();
    await pressButton(page, 'Back');

    await openApp(operatorPage);
    await signIn(operatorPage, OPERATOR_EMAIL);
    await requestBinding(operatorPage, POINT_NAME);

    await pressButton(page, /^Devices,.*1 waiting/);
    await pressButton(page, new RegExp(POINT_NAME));
    await pressButton(page, 'Approve');
    await expectHome(operatorPage);
  });

  await test.step('the operator issues by face', async () => {
    await identifyByFace(operatorPage);
    const movementId = await issueItem(operatorPage, {
      name: 'Cut gloves',
      size: 'M',
    });
    await expectSyncState(operatorPage, 'Sent');

    const admin = await signInThroughApi(ADMIN_EMAIL);
    expect(await admin.get(`/movements/${movementId}`)).toMatchObject({
      status: 'applied',
      identMethod: 'face',
      employeeName: 'Marta Silva',
      operatorName: 'Omar Haddad',
    });
    await expectSignatureStored(admin, movementId);
  });

  await operatorPage.close();
});
