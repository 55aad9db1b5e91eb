import {stack} from './stack';

export const ALIAS_URL = 'https://ppe.example.com';

/**
 * Answers requests for `ALIAS_URL` from the test server, so that a screenshot shows an address
 * like a customer's. The socket stays silent, so the app gets no live updates.
 */
export async function routeServerAlias(page) {
  await page.route(`${ALIAS_URL}/**`, async route => {
    const url = route.request().url().replace(ALIAS_URL, stack.urls.preview);
    await route.fulfill({response: await route.fetch({url})});
  });
  await page.routeWebSocket(/ppe\.example\.com/, () => {});
}
