import {
  openAppWithServer,
  openBoundApp,
  openTab,
  pressButton,
  setControls,
} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  chooseOption,
  createCounter,
  identifyByBadge,
  issueItem,
} from '../support/handover';
import {addPasskey, attachVirtualAuthenticator} from '../support/passkeys';
import {captureRequestStates} from '../support/requestStates';
import {captureScreen, captureState} from '../support/screenshots';
import {ALIAS_URL, routeServerAlias} from '../support/serverAlias';

test.beforeEach(async ({admin}) => {
  await createCounter(admin);
});

async function openBoundAppAtAlias(page, admin) {
  await routeServerAlias(page);
  await openAppWithServer(page, ALIAS_URL);
  await openBoundApp(page, admin);
}

test('Settings', async ({page, admin}) => {
  await openBoundAppAtAlias(page, admin);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/settings');

  await pressButton(page, /^Unbind this device/);
  await captureState(page, 'settings/unbind');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Unbinding requested')).toBeVisible();
  await page.getByText(/^Kitpoint /).scrollIntoViewIfNeeded();
  await captureState(page, 'settings/unbind-requested');

  await pressButton(page, /^Language/);
  await captureState(page, 'settings/language');
  await chooseOption(page, 'Español');
  await captureState(page, 'settings/spanish');
});

test('Settings with a queued movement', async ({page, admin}) => {
  await openBoundAppAtAlias(page, admin);
  await setControls(page, {isOnline: false});
  await identifyByBadge(page, '00417', {isOffline: true});
  await issueItem(page, {name: 'Cut gloves', size: 'M'});
  await pressButton(page, 'Next');
  await openTab(page, 'Settings');
  await page.getByText(/^Kitpoint /).scrollIntoViewIfNeeded();
  await captureState(page, 'settings/offline');

  await pressButton(page, 'Sign out');
  await captureState(page, 'settings/sign-out-warning');
});

test('Passkeys', async ({page, admin}) => {
  await openBoundApp(page, admin);
  await attachVirtualAuthenticator(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Passkeys/);
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await captureState(page, 'settings/passkeys-empty');

  await addPasskey(page);
  await captureScreen(page, 'settings/passkeys');
  await pressButton(page, /^Remove passkey/);
  await captureState(page, 'settings/passkeys-remove');
});

test('Passkeys that do not load', async ({page, admin}) => {
  await openBoundApp(page, admin);
  await captureRequestStates(page, 'settings/passkeys', {
    pathnamePattern: /^\/passkeys$/,
    async openScreen() {
      await openTab(page, 'Settings');
      await pressButton(page, /^Passkeys/);
    },
  });
});
