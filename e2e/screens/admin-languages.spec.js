import {readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/stack/createStack';
import {openBoundApp, openTab, pressButton} from '../support/app';
import {test} from '../support/fixtures';
import {captureState} from '../support/screenshots';

const NARROW_PHONE = {width: 360, height: 780};

function readTexts(language, namespace) {
  const filePath = path.join(
    ROOT_DIRECTORY,
    'src/translations',
    language,
    `${namespace}.json`,
  );
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

test.use({site: 'demo'});

for (const language of ['es', 'pt-BR']) {
  test(`administration in ${language}`, async ({page, admin}) => {
    const common = readTexts(language, 'common');
    const {titles, points} = readTexts(language, 'admin');
    const matchTitle = name => new RegExp(`^${titles[name]},`);
    // From the menu, each button opens the screen whose name it is paired with.
    const paths = [
      {overview: matchTitle('overview')},
      {employees: matchTitle('employees'), employee: /Marta Silva/},
      {catalog: matchTitle('catalog'), item: /Cut gloves/},
      {
        points: matchTitle('points'),
        point: /North Gate Store/,
        stock: new RegExp(`^${points.stock}`),
        'stock-level': /Cut gloves.*XL/,
      },
      {movements: matchTitle('movements')},
      {review: matchTitle('review'), movement: /Jon Okafor/},
      {devices: matchTitle('devices'), device: /Pixel 9/},
      {organisation: matchTitle('organisation')},
    ];

    await openBoundApp(page, admin);
    await page.addInitScript(
      tag => Object.defineProperty(navigator, 'languages', {value: [tag]}),
      language,
    );
    await page.setViewportSize(NARROW_PHONE);
    await page.reload();
    await openTab(page, common.tabs.Admin);
    await page.waitForLoadState('networkidle');
    await captureState(page, `admin-${language}/menu`);

    for (const buttonsByScreen of paths) {
      const steps = Object.entries(buttonsByScreen);
      for (const [name, buttonName] of steps) {
        await pressButton(page, buttonName);
        await captureState(page, `admin-${language}/${name}`);
      }
      for (let index = 0; index < steps.length; index++) {
        await pressButton(page, common.back);
      }
    }
    await captureState(page, `admin-${language}/menu-end`);
  });
}
