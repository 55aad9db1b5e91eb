import path from 'node:path';

import {findDevelopmentSources} from '../../scripts/bundle';

test('a source under dev/ is development code', () => {
  const sources = [
    path.resolve('dev/standIns/camera.js'),
    path.resolve('src/App.js'),
  ];

  expect(findDevelopmentSources(sources)).toEqual([
    path.normalize('dev/standIns/camera.js'),
  ]);
});

test("a library's own dev directory is not development code", () => {
  expect(
    findDevelopmentSources([path.resolve('node_modules/library/dev/index.js')]),
  ).toEqual([]);
});
