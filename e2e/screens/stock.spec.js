import {openBoundApp, openTab, setControls} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {createCounter} from '../support/handover';
import {captureScreen, captureState} from '../support/screenshots';
import {createPoint} from '../support/siteData';

test('the Stock tab with no catalog', async ({page, admin}) => {
  await createPoint(admin);
  await openBoundApp(page, admin);
  await openTab(page, 'Stock');
  await expect(page.getByText('No equipment yet')).toBeVisible();
  await captureState(page, 'stock/list-empty');
});

test('the Stock tab with nothing running low', async ({page, admin}) => {
  await createCounter(admin);
  await openBoundApp(page, admin);
  await openTab(page, 'Stock');
  await page.getByRole('radio', {name: /^Running low/}).click();
  await captureState(page, 'stock/list-none-low');
});

test.describe('the demo site', () => {
  test.use({site: 'demo'});

  test('the Stock tab', async ({page, admin}) => {
    await openBoundApp(page, admin, {email: logins.operator.email});
    await openTab(page, 'Stock');
    await expect(page.getByRole('group', {name: 'Cut gloves'})).toBeVisible();
    await captureScreen(page, 'stock/list', {hasForm: true});

    await setControls(page, {isOnline: false});
    await page.getByRole('radio', {name: /^Running low/}).click();
    await captureState(page, 'stock/list-low-offline');

    await page.getByRole('searchbox').fill('umbrella');
    await expect(page.getByText('Nothing found')).toBeVisible();
    await captureState(page, 'stock/list-no-results');
  });
});
