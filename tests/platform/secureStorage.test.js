import {nativeModules} from './support/nativeModules';
import {setPlatform} from './support/setPlatform';
import {createSecureStorage} from '../../src/platform/secureStorage';

const {ReactNativeFs: fileSystem, RNKeychainManager: keychain} = nativeModules;

// iOS deletes an app's files and keeps its keychain items.
const uninstallApp = () => fileSystem.clear();

test('a missing key reads as null', async () => {
  expect(await createSecureStorage().getItem('refreshToken')).toBeNull();
});

test('a secret survives a restart', async () => {
  await createSecureStorage().setItem('refreshToken', 'token');

  expect(await createSecureStorage().getItem('refreshToken')).toBe('token');
});

test('removing one secret keeps the others', async () => {
  const storage = createSecureStorage();
  await storage.setItem('refreshToken', 'token');
  await storage.setItem('databaseKey', 'key');

  await storage.removeItem('refreshToken');

  expect([
    await storage.getItem('refreshToken'),
    await storage.getItem('databaseKey'),
  ]).toEqual([null, 'key']);
});

test('a secret is tied to this device and needs no biometric prompt', async () => {
  await createSecureStorage().setItem('refreshToken', 'token');

  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a secret does not survive a reinstall on iOS', async () => {
  await createSecureStorage().setItem('refreshToken', 'token');

  uninstallApp();

  expect(await createSecureStorage().getItem('refreshToken')).toBeNull();
});

test('the install id survives a reinstall on iOS', async () => {
  keychain.items.set('deviceUID', {password: 'install-id'});

  await createSecureStorage().getItem('refreshToken');

  expect(keychain.items.has('deviceUID')).toBe(true);
});

test('secrets on Android do not depend on a marker file', async () => {
  setPlatform('android');
  await createSecureStorage().setItem('databaseKey', 'key');

  fileSystem.clear();

  expect(await createSecureStorage().getItem('databaseKey')).toBe('key');
});

test('a keychain failure is not reported as a missing key', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Keychain locked'),
  );

  await expect(createSecureStorage().getItem('databaseKey')).rejects.toThrow(
    'Keychain locked',
  );
});

test('a failed first access can be retried', async () => {
  const storage = createSecureStorage();
  keychain.getAllGenericPasswordServices.mockRejectedValueOnce(
    new Error('Keychain locked'),
  );
  await expect(storage.getItem('databaseKey')).rejects.toThrow(
    'Keychain locked',
  );

  expect(await storage.getItem('databaseKey')).toBeNull();
});

test('a write that the keychain refuses throws', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(
    createSecureStorage().setItem('databaseKey', 'key'),
  ).rejects.toThrow('databaseKey');
});
