import './support/nativeModules';
import {settingsStorage} from '../../src/platform/settingsStorage';

test('a stored setting is read back', async () => {
  await settingsStorage.setItem('theme', 'dark');

  expect(await settingsStorage.getItem('theme')).toBe('dark');
});

test('a removed setting reads as null', async () => {
  await settingsStorage.setItem('language', 'es');

  await settingsStorage.removeItem('language');

  expect(await settingsStorage.getItem('language')).toBeNull();
});
