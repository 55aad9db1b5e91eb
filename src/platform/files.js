import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  moveFile,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
  removeIfPresent,
  sanitizeFileName,
} from './fileSystem';

const CONNECTION_TIMEOUT_MS = 15_000;
// The server can be silent for a while as it builds a large export.
const READ_TIMEOUT_MS = 120_000;

// Callers store relative paths, because iOS moves the app's container on an update.
const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

async function prepareTemporaryPath(fileName) {
  const absolutePath = `${CachesDirectoryPath}/temporary/${sanitizeFileName(fileName)}`;
  await prepareDestination(absolutePath);
  return absolutePath;
}

/** A `path` is relative to the documents directory; a `uri` names a temporary file. */
export const files = {
  async writeBase64(path, base64) {
    await prepareDestination(resolvePath(path));
    await writeFile(resolvePath(path), base64, 'base64');
  },

  async importFile(temporaryUri, path) {
    await prepareDestination(resolvePath(path));
    await moveFile(convertUriToPath(temporaryUri), resolvePath(path));
  },

  remove: path => removeIfPresent(resolvePath(path)),

  exists: path => exists(resolvePath(path)),

  async list(directory) {
    return (await exists(resolvePath(directory)))
      ? readdir(resolvePath(directory))
      : [];
  },

  getDisplayUri: async path => convertPathToUri(resolvePath(path)),

  /** React Native's FormData streams a `{uri, name, type}` part from disk. */
  async createUploadPart({path, uri, name, type}) {
    return {uri: uri ?? convertPathToUri(resolvePath(path)), name, type};
  },

  discardTemporary: uri => removeIfPresent(convertUriToPath(uri)),

  /** The file exists only when `status` is 2xx. */
  async download({url, headers, fileName}) {
    const toFile = await prepareTemporaryPath(fileName);
    try {
      const {statusCode} = await downloadFile({
        fromUrl: url,
        toFile,
        headers,
        cacheable: false,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        readTimeout: READ_TIMEOUT_MS,
      }).promise;
      return {status: statusCode, uri: convertPathToUri(toFile)};
    } catch (error) {
      await removeIfPresent(toFile);
      throw error;
    }
  },

  async writeTemporary(fileName, base64) {
    const absolutePath = await prepareTemporaryPath(fileName);
    await writeFile(absolutePath, base64, 'base64');
    return convertPathToUri(absolutePath);
  },
};
