import {expect} from '@playwright/test';
import {pressButton} from './app';

/** Gives `page` a built-in authenticator that verifies the user without a prompt. */
export async function attachVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Starts from the Passkeys screen. */
export async function addPasskey(page) {
  await pressButton(page, 'Add a passkey');
  await expect(
    page.getByRole('button', {name: /^Remove passkey/}),
  ).toBeVisible();
}
