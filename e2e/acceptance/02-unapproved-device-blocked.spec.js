import {openApp, requestBinding, signIn} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {createPoint} from '../support/siteData';

test('2. Unapproved device blocked', async ({page, admin}) => {
  const point = await createPoint(admin);
  await admin.post('/operators', {...logins.operator, role: 'operator'});
  await openApp(page);
  await signIn(page, logins.operator.email);
  await requestBinding(page, point.name);
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Identify employee'}),
  ).toHaveCount(0);
  await expect(
    page.getByRole('button', {name: 'Approve this device'}),
  ).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
});
