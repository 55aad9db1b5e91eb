/**
 * Installs a fake for each library's native half, so that tests run the
 * library's real JavaScript. Import this before any adapter.
 */
import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';

import './nativeCamera';
import {createNativeFileSystem} from './nativeFileSystem';

const eventEmitterMethods = {addListener() {}, removeListeners() {}};

function createKeychain() {
  const items = new Map();
  return {
    items,
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        items.set(service, {username, password});
        return {service};
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({service}) => items.delete(service),
    getAllGenericPasswordServices: jest.fn(async () => [...items.keys()]),
  };
}

function createAsyncStorage() {
  const values = new Map();
  return {
    getValues: async (name, keys) =>
      keys.map(key => ({key, value: values.get(key) ?? null})),
    setValues: async (name, entries) =>
      entries.forEach(({key, value}) => values.set(key, value)),
    removeValues: async (name, keys) => keys.forEach(key => values.delete(key)),
  };
}

export const nativeModules = {
  OPSQLite: {},
  Passkey: {create: jest.fn(), get: jest.fn()},
  ReactNativeFs: createNativeFileSystem(),
  RNAsyncStorage: createAsyncStorage(),
  RNCGeolocation: {
    ...eventEmitterMethods,
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: jest.fn(async () => ({type: 'wifi', isConnected: true})),
  },
  RNCWebViewModule: {},
  RNDeviceInfo: {
    ...eventEmitterMethods,
    appVersion: '1.2.0',
    buildNumber: '34',
    model: 'SM-X300',
    getUniqueId: async () => 'install-id',
    getDeviceName: jest.fn(async () => 'Gate tablet'),
  },
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNKeychainManager: createKeychain(),
  RNLocalize: {getLocales: jest.fn(() => [{languageTag: 'en-GB'}])},
  RNPermissions: {check: jest.fn(async () => 'denied'), request: jest.fn()},
  RNShare: {
    getConstants: () => ({}),
    open: jest.fn(async () => ({success: true})),
  },
};

export const nativeSqlite = {isSQLCipher: jest.fn(() => true), open: jest.fn()};

Object.assign(NativeModules, nativeModules);
// op-sqlite installs its JSI functions under this global.
globalThis.__OPSQLiteProxy = nativeSqlite;

beforeEach(() => {
  jest.clearAllMocks();
  nativeModules.ReactNativeFs.clear();
  nativeModules.RNKeychainManager.items.clear();
});
