import {expect} from '@playwright/test';
import {pressButton, waitForText} from './app';
import {SERVER_ERROR} from './requests';
import {captureState} from './screenshots';

const EMPTY_PAGE = {items: [], nextCursor: null};

/** Holds the matching requests. Returns the function that sets how they, and later ones, are answered. */
async function deferRequests(page, pathnamePattern) {
  const heldRoutes = [];
  let handleRoute = route => heldRoutes.push(route);
  await page.route(
    url => pathnamePattern.test(url.pathname),
    route => handleRoute(route),
  );
  return handler => {
    handleRoute = handler;
    return Promise.all(heldRoutes.splice(0).map(handler));
  };
}

/**
 * Captures the loading, error and offline states of the screen that `openScreen` leads to, and
 * with `hasEmptyState` its empty state. The request at `pathnamePattern` must not be cached yet.
 * It ends by reloading the app.
 */
export async function captureRequestStates(
  page,
  name,
  {pathnamePattern, openScreen, hasEmptyState = false},
) {
  const setHandler = await deferRequests(page, pathnamePattern);
  await openScreen();
  await captureState(page, `${name}-loading`);

  await setHandler(route => route.fulfill({status: 500, json: SERVER_ERROR}));
  await waitForText(page, 'That didn’t load');
  await captureState(page, `${name}-error`);

  await setHandler(route => route.abort());
  await pressButton(page, 'Try again');
  await waitForText(page, 'This needs the server');
  await captureState(page, `${name}-offline`);

  if (hasEmptyState) {
    await setHandler(route => route.fulfill({json: EMPTY_PAGE}));
    await pressButton(page, 'Try again');
    await expect(page.getByText('This needs the server')).toBeHidden();
    await captureState(page, `${name}-empty`);
  }

  await page.unrouteAll();
  await page.reload();
}
