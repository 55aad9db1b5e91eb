import {expectHome, openBoundApp, openTab, pressButton} from '../support/app';
import {createApiClient} from '../support/apiClient';
import {expect, test} from '../support/fixtures';
import {addPasskey, attachVirtualAuthenticator} from '../support/passkeys';
import {createPoint} from '../support/siteData';
import {stack} from '../support/stack';

const anonymousClient = createApiClient();

async function signOut(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
}

/** Signs a new challenge with the passkey, from the origin that `page` is on. */
async function createAssertion(page) {
  const {publicKey} = await anonymousClient.post('/auth/passkey/options');
  return page.evaluate(async options => {
    const credential = await navigator.credentials.get({
      publicKey:
        window.PublicKeyCredential.parseRequestOptionsFromJSON(options),
    });
    return credential.toJSON();
  }, publicKey);
}

async function verifyAssertion(credential) {
  const response = await anonymousClient.send('POST', '/auth/passkey/verify', {
    credential,
  });
  return {status: response.status, code: (await response.json()).code};
}

test.beforeEach(async ({page, admin}) => {
  await createPoint(admin);
  await attachVirtualAuthenticator(page);
  await openBoundApp(page, admin);
  await openTab(page, 'Settings');
  await pressButton(page, /^Passkeys/);
  await addPasskey(page);
});

test('a passkey added in Settings signs the operator in', async ({page}) => {
  await signOut(page);

  await pressButton(page, 'Use a passkey');

  await expectHome(page);
});

test('a removed passkey no longer signs in', async ({page}) => {
  await pressButton(page, /^Remove passkey/);
  await pressButton(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  expect(await verifyAssertion(await createAssertion(page))).toEqual({
    status: 401,
    code: 'passkey_rejected',
  });
});

test('a replayed challenge is rejected', async ({page}) => {
  const credential = await createAssertion(page);
  expect(await verifyAssertion(credential)).toMatchObject({status: 200});

  expect(await verifyAssertion(credential)).toEqual({
    status: 401,
    code: 'passkey_rejected',
  });
});

test('an assertion from a foreign origin is rejected', async ({page}) => {
  // Another port of localhost has the same relying party id, so the browser signs for it.
  await page.goto(`http://localhost:${stack.ports.api}/health`);

  expect(await verifyAssertion(await createAssertion(page))).toEqual({
    status: 401,
    code: 'passkey_rejected',
  });
});
