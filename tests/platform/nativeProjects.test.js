import fs from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';

const resolvePath = relativePath =>
  path.resolve(__dirname, '../..', relativePath);
const readFile = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');
const findAll = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const infoPlist = readFile('ios/Kitpoint/Info.plist');
const xcodeProject = readFile('ios/Kitpoint.xcodeproj/project.pbxproj');
const fontFiles = fs
  .readdirSync(resolvePath('src/assets/fonts'))
  .filter(file => file.endsWith('.ttf'));

const findPermissions = manifest =>
  findAll(manifest, /<uses-permission\s+android:name="([^"]+)"/g);
const findUsageKeys = text => findAll(text, /(NS\w+UsageDescription)/g).sort();

test('every permission that a library merges in is declared or removed by the app', () => {
  const libraryPermissions = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => fs.existsSync(resolvePath(manifestPath)))
    .flatMap(manifestPath => findPermissions(readFile(manifestPath)));

  expect(
    findPermissions(readFile('android/app/src/main/AndroidManifest.xml')),
  ).toEqual(expect.arrayContaining(libraryPermissions));
});

test.each(['en', 'es', 'pt-BR'])(
  'every iOS permission is explained in %s',
  language => {
    const strings = readFile(
      `ios/Kitpoint/${language}.lproj/InfoPlist.strings`,
    );

    expect(findUsageKeys(strings)).toEqual(findUsageKeys(infoPlist));
  },
);

test.each(fontFiles)('%s is bundled and registered on iOS', fontFile => {
  expect(xcodeProject).toContain(`${fontFile} in Resources`);
  expect(infoPlist).toContain(`<string>${fontFile}</string>`);
});

test('the scene delegate that Info.plist names is compiled', () => {
  const [className] = findAll(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);

  expect(xcodeProject).toContain(`${className}.swift in Sources`);
});

test('the iOS version is the version in package.json', () => {
  expect(new Set(findAll(xcodeProject, /MARKETING_VERSION = (.+);/g))).toEqual(
    new Set([packageJson.version]),
  );
});
