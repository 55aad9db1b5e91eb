import {runStorageOperation} from '../domain/AppError';

const STORAGE_KEYS = {session: 'session', deviceToken: 'deviceToken'};

/**
 * Keeps the session ({accessToken, refreshToken, operator}) and the device token in the keychain.
 * Each is stored with its server's URL and is loaded only for that URL, because the iOS
 * keychain outlives a reinstall and the server setting does not.
 */
export function createCredentials({secureStorage, getServerUrl}) {
  const values = {session: null, deviceToken: null};

  async function load() {
    for (const [name, key] of Object.entries(STORAGE_KEYS)) {
      const entry = await runStorageOperation(async () =>
        JSON.parse(await secureStorage.getItem(key)),
      );
      values[name] = entry?.serverUrl === getServerUrl() ? entry.value : null;
    }
  }

  function saveValue(name, value) {
    values[name] = value;
    return runStorageOperation(() =>
      value === null
        ? secureStorage.removeItem(STORAGE_KEYS[name])
        : secureStorage.setItem(
            STORAGE_KEYS[name],
            JSON.stringify({serverUrl: getServerUrl(), value}),
          ),
    );
  }

  return {
    load,
    getSession: () => values.session,
    getDeviceToken: () => values.deviceToken,
    saveSession: session => saveValue('session', session),
    saveDeviceToken: deviceToken => saveValue('deviceToken', deviceToken),
  };
}
