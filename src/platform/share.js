import {CachesDirectoryPath, copyFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
  removeIfPresent,
  sanitizeFileName,
} from './fileSystem';

// On Android, react-native-share's FileProvider serves only the cache directory.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
// Saving an image needs a photo library permission, which the app does not declare.
const EXCLUDED_IOS_ACTIVITIES = ['com.apple.UIKit.activity.SaveToCameraRoll'];
const IOS_DISMISSAL_MS = 600;

/**
 * After a cancellation, react-native-share resolves while iOS is still dismissing the
 * share sheet. A Modal below it that closes meanwhile stays presented and blocks all touches.
 */
async function waitForDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
}

/**
 * Android resolves `Share.open` before the receiving app has read the file, so
 * the sheet gets a copy. Copies hold personal data and are removed on the next start.
 */
export function createShare() {
  const cleanupPromise = removeIfPresent(SHARED_DIRECTORY).catch(error =>
    console.warn(`Could not remove ${SHARED_DIRECTORY}.`, error),
  );

  return {
    async shareFile({uri, fileName, mimeType}) {
      await cleanupPromise;
      const copyPath = `${SHARED_DIRECTORY}/${sanitizeFileName(fileName)}`;
      await prepareDestination(copyPath);
      await copyFile(convertUriToPath(uri), copyPath);
      const {success} = await Share.open({
        url: convertPathToUri(copyPath),
        type: mimeType,
        failOnCancel: false,
        excludedActivityTypes: EXCLUDED_IOS_ACTIVITIES,
      });
      if (!success) {
        await waitForDismissal();
      }
    },
  };
}
