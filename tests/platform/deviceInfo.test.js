import {nativeModules} from './support/nativeModules';
import {deviceInfo} from '../../src/platform/deviceInfo';

test('the install id is the unique id of the device', async () => {
  expect(await deviceInfo.getInstallId()).toBe('install-id');
});

test('the device name is the one that its owner set', async () => {
  expect(await deviceInfo.getDeviceName()).toBe('Gate tablet');
});

test('a device with no name is named after its model', async () => {
  nativeModules.RNDeviceInfo.getDeviceName.mockResolvedValueOnce('unknown');

  expect(await deviceInfo.getDeviceName()).toBe('SM-X300');
});

test('the app version includes the build number', () => {
  expect(deviceInfo.getAppVersion()).toBe('1.2.0 (34)');
});

test('language tags keep the order of preference', () => {
  nativeModules.RNLocalize.getLocales.mockReturnValueOnce([
    {languageTag: 'pt-BR'},
    {languageTag: 'en-US'},
  ]);

  expect(deviceInfo.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});
