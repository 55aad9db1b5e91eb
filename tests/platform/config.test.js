test('a release build allows no cleartext server address', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  const {config} = require('../../src/platform/config');

  expect(config.allowsCleartext).toBe(false);
});
