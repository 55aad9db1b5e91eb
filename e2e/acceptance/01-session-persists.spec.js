import {expectHome, openBoundApp, setControls} from '../support/app';
import {expect, test} from '../support/fixtures';
import {createPoint} from '../support/siteData';

test.beforeEach(async ({page, admin}) => {
  await createPoint(admin);
  await openBoundApp(page, admin);
});

test('1. Session persists', async ({page}) => {
  await page.reload();

  await expectHome(page);
  await expect(page.getByLabel('Work email')).toBeHidden();
});

test('1. Session persists, also without a network', async ({page}) => {
  await setControls(page, {isOnline: false});

  await page.reload();

  await expectHome(page);
  await expect(page.getByText('Offline: find by badge or name')).toBeVisible();
});
