import {createKey} from '../standIns/createKey';
import {createFiles} from '../standIns/files';
import {createMemorySqlite} from './createMemorySqlite';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** `permission` is the current state, and `answer` is what a request sets. */
export function createPermissionState(permission) {
  const state = {
    permission,
    answer: 'granted',
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.permission = state.answer;
      }
      return state.permission;
    },
  };
  return state;
}

/** The adapters that need no renderer, in memory. It runs in plain Node. */
export function createHeadlessPlatform({serverUrl = 'https://ppe.test'} = {}) {
  const installId = crypto.randomUUID();
  return {
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    random: {createKey},
    sqlite: createMemorySqlite(),
    files: createFiles(new Map()),
    location: Object.assign(createPermissionState('denied'), {
      getFix: async () => null,
    }),
    network: createNetwork(),
    deviceInfo: {
      getInstallId: async () => installId,
      getDeviceName: async () => 'Test tablet',
      getAppVersion: () => '1.0.0',
      getLanguageTags: () => ['en-GB'],
    },
    config: {
      defaultServerUrl: serverUrl,
      allowsCleartext: serverUrl?.startsWith('http:') ?? false,
    },
  };
}
