import DeviceInfo from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

// Android reports "unknown" for a device that has no name.
const MISSING_DEVICE_NAME = 'unknown';

export const deviceInfo = {
  /** ANDROID_ID, or a keychain-backed id on iOS. Both survive a reinstall. */
  getInstallId: () => DeviceInfo.getUniqueId(),

  async getDeviceName() {
    const name = await DeviceInfo.getDeviceName();
    return name && name !== MISSING_DEVICE_NAME ? name : DeviceInfo.getModel();
  },

  getAppVersion: () =>
    `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,

  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
