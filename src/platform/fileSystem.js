import {exists, mkdir, unlink} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath) {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs strips the scheme of a URI but does not decode it. */
export function convertUriToPath(uri) {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

/** Replaces path separators and reserved characters, since names can hold users' text. */
export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|]|^\./g, '_');
}

export async function removeIfPresent(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Creates the parent directories, and removes an existing file: iOS will not move or copy onto one. */
export async function prepareDestination(absolutePath) {
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await removeIfPresent(absolutePath);
}
