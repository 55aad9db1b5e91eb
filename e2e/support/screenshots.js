import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {ROOT_DIRECTORY} from '../../dev/stack/createStack';
import {setFontScale} from './fontScale';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 360, height: 640};
export const TABLET = {width: 1180, height: 820};
// What an open keyboard leaves of the phone's screen.
const PHONE_ABOVE_KEYBOARD = {width: 390, height: 500};
const MIN_TARGET_SIZE = 48;
const LAYOUT_DELAY_MS = 400;

function waitForLayout(page) {
  return page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function waitUntilLoaded(page) {
  await waitForLayout(page);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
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

/** Saves `screenshots/<name>.png`, and checks the screen with axe and for small targets. */
async function saveScreenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`)});
  expect.soft(await findAxeViolations(page), `axe on ${name}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `targets on ${name}`).toEqual([]);
}

/** Captures the screen at its current size, once the toast of an earlier step has gone. */
export async function captureState(page, name) {
  await waitForLayout(page);
  await expect(page.locator('[role=status]')).toHaveCount(0);
  await saveScreenshot(page, name);
}

export async function captureToast(page, name) {
  await expect(page.getByRole('status')).toBeVisible();
  await waitForLayout(page);
  await saveScreenshot(page, name);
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
  await waitForLayout(page);

  await setFontScale(page, 2);
  await captureState(page, `${name}.large-text`);
  await setFontScale(page, 1);

  const viewports = {
    small: SMALL_PHONE,
    ...(hasForm && {keyboard: PHONE_ABOVE_KEYBOARD}),
    tablet: TABLET,
  };
  for (const [suffix, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await waitUntilLoaded(page);
    await saveScreenshot(page, `${name}.${suffix}`);
  }
  await page.setViewportSize(PHONE);
  await waitForLayout(page);
}

/** Captures the screen on a phone that is on its side. */
export async function captureLandscape(page, name) {
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: height, height: width});
  await captureState(page, `${name}.landscape`);
  await page.setViewportSize({width, height});
}

/** Captures a list beside the detail of its row `rowName`, which then stays open on the phone. */
export async function captureTwoPanes(page, name, rowName) {
  await page.setViewportSize(TABLET);
  await page.getByRole('button', {name: rowName}).first().click();
  await waitUntilLoaded(page);
  await captureState(page, `${name}-detail.tablet`);
  await page.setViewportSize(PHONE);
}
