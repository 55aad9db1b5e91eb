import {mkdirSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {SCREENSHOT_DIRECTORY} from '../support/screenshots';

const OUTPUT_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'contact-sheets');
const ROW_COUNT = 2;
// A sheet holds one variant. The first suffix that a file name has selects it.
const VARIANTS = [
  {name: 'tablet', suffix: '.tablet.png', columnCount: 3},
  {name: 'dark', suffix: '.dark.png', columnCount: 7},
  {name: 'large-text', suffix: '.large-text.png', columnCount: 7},
  {name: 'small', suffix: '.small.png', columnCount: 7},
  {name: 'keyboard', suffix: '.keyboard.png', columnCount: 7},
  {name: 'phone', suffix: '.png', columnCount: 7},
];

function buildSheetHtml(fileNames, columnCount) {
  const figures = fileNames.map(fileName => {
    const image = readFileSync(path.join(SCREENSHOT_DIRECTORY, fileName));
    return `<div>${fileName}<img width="100%" src="data:image/png;base64,${image.toString('base64')}"></div>`;
  });
  return `<body style="display: grid; grid-template-columns: repeat(${columnCount}, minmax(0, 1fr)); gap: 10px; margin: 0; padding: 10px; background: #aab; font: 11px sans-serif">${figures.join('')}</body>`;
}

test('the screenshots are combined into contact sheets', async ({page}) => {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  const fileNames = readdirSync(SCREENSHOT_DIRECTORY, {recursive: true}).sort();
  mkdirSync(OUTPUT_DIRECTORY);
  await page.setViewportSize({width: 2100, height: 100});

  for (const variant of VARIANTS) {
    const variantFileNames = fileNames.filter(
      fileName =>
        VARIANTS.find(({suffix}) => fileName.endsWith(suffix)) === variant,
    );
    const sheetSize = variant.columnCount * ROW_COUNT;
    for (let number = 1; variantFileNames.length > 0; number++) {
      await page.setContent(
        buildSheetHtml(
          variantFileNames.splice(0, sheetSize),
          variant.columnCount,
        ),
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${variant.name}-${number}.png`),
        fullPage: true,
      });
    }
  }

  expect(readdirSync(OUTPUT_DIRECTORY)).toContain('phone-1.png');
});
