import path from 'node:path';

export const DOCUMENTS_PATH = '/app data/Documents';
export const CACHES_PATH = '/app data/Caches';

/** react-native-fs's native module in memory, as strict as its iOS implementation. */
export function createNativeFileSystem() {
  const contents = new Map();
  const directories = new Set();
  const listPaths = () => [...contents.keys(), ...directories];
  const exists = filePath => listPaths().includes(filePath);

  function requirePath(filePath) {
    if (!exists(filePath)) {
      throw new Error(`ENOENT: ${filePath}`);
    }
  }

  function write(filePath, base64) {
    requirePath(path.dirname(filePath));
    contents.set(filePath, base64);
  }

  function copy(source, destination) {
    requirePath(source);
    if (exists(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    write(destination, contents.get(source));
  }

  function remove(filePath) {
    for (const entry of listPaths()) {
      if (`${entry}/`.startsWith(`${filePath}/`)) {
        contents.delete(entry);
        directories.delete(entry);
      }
    }
  }

  return {
    contents,
    clear: () => remove(''),
    getConstants: () => ({
      DocumentDirectoryPath: DOCUMENTS_PATH,
      CachesDirectoryPath: CACHES_PATH,
    }),
    exists: async filePath => exists(filePath),
    writeFile: async (filePath, base64) => write(filePath, base64),
    copyFile: async (source, destination) => copy(source, destination),
    async moveFile(source, destination) {
      copy(source, destination);
      remove(source);
    },
    async mkdir(directory) {
      for (
        let current = directory;
        current !== '/';
        current = path.dirname(current)
      ) {
        directories.add(current);
      }
    },
    async unlink(filePath) {
      requirePath(filePath);
      remove(filePath);
    },
    async readDir(directory) {
      requirePath(directory);
      return listPaths()
        .filter(entry => path.dirname(entry) === directory)
        .map(entry => ({name: path.basename(entry)}));
    },
    downloadFile: jest.fn(),
  };
}
