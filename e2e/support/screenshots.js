import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {ROOT_DIRECTORY} from '../../dev/stack/createStack';
import {setFontScale} from './fontScale';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 360, height: 640};
const TABLET = {width: 1180, height: 820};
// What an open keyboard leaves of the phone's screen.
const PHONE_ABOVE_KEYBOARD = {width: 390, height: 500};
const MIN_TARGET_SIZE = 48;
const LAYOUT_DELAY_MS = 400;

async function saveScreenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`)});
}

async function findAxeViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(
        node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
}

function findSmallTargets(page) {
  const selector = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
    .map(role => `[role=${role}]`)
    .concat('button', 'input:not([type=checkbox])', 'textarea')
    .join();
  return page.$$eval(
    selector,
    (elements, minSize) =>
      elements
        .filter(element => !element.closest('[aria-hidden=true]'))
        .map(element => ({
          label: element.ariaLabel ?? element.textContent,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        }))
        .filter(({size}) => size > 0 && size < minSize),
    MIN_TARGET_SIZE,
  );
}

/** Saves `screenshots/<name>.png` at phone size and checks accessibility. */
export async function captureState(page, name) {
  await saveScreenshot(page, name);
  expect.soft(await findAxeViolations(page), `axe on ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `targets on ${name}`).toEqual([]);
}

/**
 * Captures a filled screen as `captureState` does, and also in dark, with 200%
 * text, on a small phone and on a tablet. `hasForm` adds an open keyboard.
 */
export async function captureScreen(page, name, {hasForm = false} = {}) {
  await captureState(page, name);

  await page.emulateMedia({colorScheme: 'dark'});
  await captureState(page, `${name}.dark`);
  await page.emulateMedia({colorScheme: 'light'});
  await page.waitForTimeout(LAYOUT_DELAY_MS);

  await setFontScale(page, 2);
  await saveScreenshot(page, `${name}.large-text`);
  await setFontScale(page, 1);

  const viewports = {
    small: SMALL_PHONE,
    ...(hasForm && {keyboard: PHONE_ABOVE_KEYBOARD}),
    tablet: TABLET,
  };
  for (const [suffix, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${suffix}`);
  }
  await page.setViewportSize(PHONE);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Leaves requests to `pathname` unanswered. Returns the function that undoes it. */
export function holdRequests(page, pathname) {
  return interceptRequests(page, pathname, () => {});
}

/** Answers requests to `pathname` with `json`. Returns the function that undoes it. */
export function answerRequests(page, pathname, json, status = 200) {
  return interceptRequests(page, pathname, route =>
    route.fulfill({status, json}),
  );
}

export function failRequests(page, pathname) {
  const error = {code: 'internal_error', message: 'Test failure.', details: {}};
  return answerRequests(page, pathname, error, 500);
}

async function interceptRequests(page, pathname, handler) {
  const matchUrl = url => url.pathname === pathname;
  await page.route(matchUrl, handler);
  return () => page.unroute(matchUrl, handler);
}
