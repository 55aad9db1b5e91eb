import {camera} from './camera';
import {codeScanner} from './codeScanner';
import {config} from './config';
import {deviceInfo} from './deviceInfo';
import {filePicker} from './filePicker';
import {files} from './files';
import {haptics} from './haptics';
import {createLocation} from './location';
import {createNetwork} from './network';
import {passkeys} from './passkeys';
import {random} from './random';
import {createSecureStorage} from './secureStorage';
import {settingsStorage} from './settingsStorage';
import {createShare} from './share';
import {signaturePad} from './signaturePad';
import {sqlite} from './sqlite';

/** Builds the adapters that `<App>` uses on Android and iOS. */
export function createPlatform() {
  return {
    camera,
    codeScanner,
    config,
    deviceInfo,
    filePicker,
    files,
    haptics,
    location: createLocation(),
    network: createNetwork(),
    passkeys,
    random,
    secureStorage: createSecureStorage(),
    settingsStorage,
    share: createShare(),
    signaturePad,
    sqlite,
  };
}
