import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {files} from './files';

// The keychain also holds the install id, under a service without this prefix.
const SERVICE_PREFIX = 'com.kitpoint.terminal.secret.';
const INSTALLATION_MARKER_PATH = 'installed';

const WRITE_OPTIONS = {
  // iOS: never restored to another device, and readable while the screen is locked.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  // Android: a Keystore key that needs no biometric prompt on a shared terminal.
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/**
 * iOS keeps keychain items when the app is uninstalled, so a reinstall would
 * inherit a session and a device token without the server address they belong to.
 */
async function removeSecretsOfPreviousInstallation() {
  if (Platform.OS !== 'ios' || (await files.exists(INSTALLATION_MARKER_PATH))) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  for (const service of services.filter(name =>
    name.startsWith(SERVICE_PREFIX),
  )) {
    await resetGenericPassword({service});
  }
  await files.writeBase64(INSTALLATION_MARKER_PATH, '');
}

export function createSecureStorage() {
  let cleanupPromise = null;

  // No secret is written before the marker, so the cleanup cannot remove a current one.
  async function resolveService(key) {
    cleanupPromise ??= removeSecretsOfPreviousInstallation().catch(error => {
      cleanupPromise = null;
      throw error;
    });
    await cleanupPromise;
    return SERVICE_PREFIX + key;
  }

  return {
    async getItem(key) {
      const credentials = await getGenericPassword({
        service: await resolveService(key),
      });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const service = await resolveService(key);
      const result = await setGenericPassword(key, value, {
        ...WRITE_OPTIONS,
        service,
      });
      if (!result) {
        throw new Error(`The keychain did not store key "${key}".`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({service: await resolveService(key)});
    },
  };
}
