import {createStore, del, get, keys, set} from 'idb-keyval';
import {version} from '../../package.json';
import {camera, codeScanner} from './camera';
import {createPermissionMethods, getControls} from './controls';
import {createKey} from './createKey';
import {filePicker, share} from './fileDialogs';
import {createFiles} from './files';
import {network} from './network';
import {passkeys} from './passkeys';
import {signaturePad} from './signaturePad';
import {sqlite} from './sqlite';

const SITE_POSITION = {lat: 38.5244, lng: -8.8882, accuracyM: 12};

function createStorage(prefix) {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}

function createFileStore() {
  const store = createStore('files', 'files');
  return {
    get: path => get(path, store),
    set: (path, uri) => set(path, uri, store),
    delete: path => del(path, store),
    keys: () => keys(store),
  };
}

export function createPreviewPlatform() {
  localStorage['preview:installId'] ??= crypto.randomUUID();

  return {
    secureStorage: createStorage('secure'),
    settingsStorage: createStorage('settings'),
    random: {createKey},
    sqlite,
    files: createFiles(createFileStore()),
    camera,
    codeScanner,
    signaturePad,
    location: {
      ...createPermissionMethods('locationPermission'),
      getFix: async () =>
        getControls().locationPermission === 'granted'
          ? {...SITE_POSITION, timestamp: Date.now()}
          : null,
    },
    network,
    deviceInfo: {
      getInstallId: async () => localStorage['preview:installId'],
      getDeviceName: async () => 'Counter tablet',
      getAppVersion: () => version,
      getLanguageTags: () => [...navigator.languages],
    },
    passkeys,
    filePicker,
    share,
    haptics: {notifySuccess: () => navigator.vibrate?.(30)},
    config: {
      defaultServerUrl: getControls().defaultServerUrl,
      allowsCleartext: true,
    },
  };
}
