import {expect} from '@playwright/test';
import {drawSignature, pressButton, setControls} from './app';

/** From the Admin menu to an employee's page. */
export async function openEmployee(page, name) {
  await pressButton(page, /^Employees,/);
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(name));
  await expect(
    page.getByRole('heading', {name: 'Equipment held'}),
  ).toBeVisible();
}

/** From an employee's page to the enrolment camera. */
export async function signFaceConsent(page) {
  await pressButton(page, 'Enrol face');
  await pressButton(page, 'I agree');
  await drawSignature(page);
  await pressButton(page, 'Accept');
}

/** `person` is 'astronaut' or 'grace_hopper'. The camera shows their probe photo afterwards. */
export async function takeEnrolmentPhotos(page, person = 'astronaut') {
  await setControls(page, {picture: `faces/${person}-enrolment.jpg`});
  await pressButton(page, 'Take photo');
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await setControls(page, {picture: `faces/${person}-second_enrolment.jpg`});
  const responsePromise = page.waitForResponse('**/face');
  await pressButton(page, 'Take photo');
  await responsePromise;
  await setControls(page, {picture: `faces/${person}-probe.jpg`});
}

/** From the Admin menu to the Import screen of `kindLabel`. */
export async function openImport(page, kindLabel) {
  await pressButton(page, /^Import,/);
  await page.getByRole('dialog').getByText(kindLabel, {exact: true}).click();
}

export async function chooseCsvFile(page, name, lines) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
