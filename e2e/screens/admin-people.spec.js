import {
  drawSignature,
  openAdminMenu,
  openMenuEntry,
  pressButton,
  setControls,
  waitForText,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  chooseCsvFile,
  openEmployee,
  openImport,
  signFaceConsent,
  takeEnrolmentPhotos,
} from '../support/people';
import {holdRequests} from '../support/requests';
import {
  captureScreen,
  captureState,
  captureTwoPanes,
} from '../support/screenshots';
import {createEmployee} from '../support/siteData';

const LONG_NAME =
  'Maria Aparecida da Conceição Albuquerque de Vasconcelos Neto';

test.use({site: 'demo'});

test.beforeEach(async ({page, admin}) => {
  await openAdminMenu(page, admin);
});

test('employee list and form', async ({page, admin}) => {
  await createEmployee(admin, {
    name: `A${LONG_NAME.slice(2)}`,
    badgeNo: '90001',
  });
  await openMenuEntry(page, 'Employees');
  await waitForText(page, /Badge 90001/);
  await captureScreen(page, 'people/employees');

  await pressButton(page, 'Add employee');
  await page.getByLabel('Full name').fill('Ana Costa');
  await page.getByLabel('Badge number').fill('00417');
  await pressButton(page, 'Save');
  await waitForText(page, 'This is already in use');
  await captureScreen(page, 'people/employee-form', {hasForm: true});
  await page.getByLabel('Badge number').fill('90002');
  await pressButton(page, 'Save');
  await waitForText(page, 'No movements yet');
  await captureState(page, 'people/employee-new');

  await pressButton(page, 'Back');
  await captureTwoPanes(page, 'people/employees', /Marta Silva/);
});

test('employee', async ({page}) => {
  await openEmployee(page, 'Marta Silva');
  await waitForText(page, 'Close without return');
  await captureScreen(page, 'people/employee');

  await pressButton(page, /Face enrolled/);
  await waitForText(page, 'Recorded by');
  await captureState(page, 'people/employee-consent');
  await pressButton(page, 'Done');

  await pressButton(page, 'Erase face');
  await captureState(page, 'people/employee-withdraw');
  await pressButton(page, 'Cancel');

  await page.getByRole('button', {name: 'Delete personal data'}).hover();
  await captureState(page, 'people/employee-history');

  await pressButton(page, 'Deactivate employee');
  await captureState(page, 'people/employee-deactivate');
  await pressButton(page.getByRole('dialog'), 'Deactivate');
  await waitForText(page, /Will be erased on/);
  await page.getByText(/Will be erased on/).hover();
  await captureState(page, 'people/employee-inactive');

  await page
    .getByRole('button', {name: /^Close without return/})
    .first()
    .click();
  await captureState(page, 'people/employee-close-assignment');
  await page.getByLabel('Reason').fill('Left on a customer’s site');
  await pressButton(page.getByRole('dialog'), 'Close without return');

  await pressButton(page, 'Delete personal data');
  await pressButton(page, 'Delete permanently');
  await waitForText(page, /Data deleted on/);
  await captureState(page, 'people/employee-deleted');
});

test('face enrolment', async ({page, admin}) => {
  await createEmployee(admin, {name: LONG_NAME, badgeNo: '90001'});
  await openEmployee(page, LONG_NAME);
  await captureScreen(page, 'people/employee-long-name');
  await pressButton(page, 'Enrol face');
  await waitForText(page, 'Consent to face matching');
  await captureScreen(page, 'people/enrolment-consent');

  await pressButton(page, 'I agree');
  await captureScreen(page, 'people/enrolment-signature');
  await drawSignature(page);
  await setControls(page, {picture: 'faces/faceless.jpg'});
  await pressButton(page, 'Accept');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Photo 2 of 2');
  await setControls(page, {picture: 'faces/grace_hopper-enrolment.jpg'});
  await pressButton(page, 'Take photo');
  await waitForText(page, /showed no face/);
  await captureScreen(page, 'people/enrolment-unusable-photo');

  await setControls(page, {isOnline: false});
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Try again');
  await captureState(page, 'people/enrolment-offline');
  await setControls(page, {isOnline: true});
  await pressButton(page, 'Try again');
  await waitForText(page, /can now be recognised/);
  await captureScreen(page, 'people/enrolment-done');
});

test('face enrolment warnings', async ({page, admin}) => {
  await createEmployee(admin, {name: 'Marta R. Silva', badgeNo: '90001'});
  await openEmployee(page, 'Marta R. Silva');
  await signFaceConsent(page);
  await takeEnrolmentPhotos(page, 'astronaut');
  await waitForText(page, 'This face matches someone else');
  await captureScreen(page, 'people/enrolment-similar-face');

  await pressButton(page, 'Remove this face');
  await setControls(page, {cameraPermission: 'denied'});
  await signFaceConsent(page);
  await waitForText(page, /needs the camera/);
  await captureState(page, 'people/enrolment-denied');
});

test('data requests', async ({page, admin}) => {
  const employee = await createEmployee(admin, {
    name: LONG_NAME,
    badgeNo: '90001',
  });
  await openMenuEntry(page, 'Data requests');
  await waitForText(page, 'No open requests');

  await page.getByRole('button', {name: 'Record a request'}).last().click();
  await pressButton(page, /^Employee/);
  await page.getByRole('dialog').getByRole('searchbox').fill('Marta');
  await page.getByRole('radio', {name: /Marta Silva/}).click();
  await captureState(page, 'people/data-request-form');
  await pressButton(page, 'Record request');
  await waitForText(page, 'Fulfil');
  await admin.post('/deletion-requests', {employeeId: employee.id});
  await waitForText(page, LONG_NAME);
  await captureScreen(page, 'people/data-requests');

  await page.getByRole('button', {name: 'Fulfil'}).first().click();
  await captureScreen(page, 'people/data-request-erasure');
  await pressButton(page, 'Delete permanently');
  await page.getByRole('radio', {name: 'Done'}).click();
  await waitForText(page, 'Deleted employee');
  await captureState(page, 'people/data-requests-done');
});

test('employee import', async ({page}) => {
  await openImport(page, 'Employees');
  await captureScreen(page, 'people/import');

  await chooseCsvFile(page, 'staff-january.csv', [
    'Badge,Name,Department',
    '7,Ana Costa,Paint',
    '1.23E+11,Wei Chen,Paint',
    '7,Omar Haddad,Welding',
    '9,,Welding',
  ]);
  await waitForText(page, 'To fix');
  await captureScreen(page, 'people/import-problems');

  await chooseCsvFile(page, 'staff.xlsx', ['PK\x03\x04']);
  await waitForText(page, /can’t be read/);
  await captureState(page, 'people/import-unreadable');

  const releaseRequests = await holdRequests(page, '/imports/employees');
  await chooseCsvFile(page, 'staff-january.csv', ['Badge,Name']);
  await captureState(page, 'people/import-loading');
  await releaseRequests();

  await setControls(page, {isOnline: false});
  await chooseCsvFile(page, 'staff-january.csv', ['Badge,Name']);
  await waitForText(page, /No connection/);
  await captureState(page, 'people/import-offline');
  await setControls(page, {isOnline: true});

  await chooseCsvFile(page, 'staff-january.csv', [
    'Badge,Name,Department,Shift',
    '00417,Marta Silva,Maintenance,Early',
    `90001,${LONG_NAME},Paint,Late`,
    ...Array.from(
      {length: 1200},
      (_, index) => `T-${index},Agency worker ${index + 1},Logistics,Late`,
    ),
  ]);
  await waitForText(page, 'Preview');
  await captureScreen(page, 'people/import-preview');
  await pressButton(page, 'Import 1,202 rows');
  await waitForText(page, 'Import finished');
  await captureScreen(page, 'people/import-done');
});

test('catalog and stock import', async ({page}) => {
  await openImport(page, 'Catalog');
  await captureState(page, 'people/import-catalog');
  await chooseCsvFile(page, 'catalog.csv', [
    'SKU;Name;Sizes;Lifespan days;Requires return',
    'APR-01;Leather apron;M, L, XL;365;yes',
    'KNP-01;Knee pads;;180;no',
  ]);
  await waitForText(page, 'Preview');
  await captureState(page, 'people/import-catalog-preview');
  await pressButton(page, 'Import 2 rows');
  await pressButton(page, 'Done');

  await openImport(page, 'Stock');
  await chooseCsvFile(page, 'count.csv', [
    'Point,SKU,Size,Quantity',
    'NG-01,APR-01,M,12',
    'NG-01,KNP-01,,40',
  ]);
  await waitForText(page, 'Preview');
  await captureState(page, 'people/import-stock-preview');
});
