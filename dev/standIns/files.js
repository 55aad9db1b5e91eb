const MIME_TYPES = {png: 'image/png', jpg: 'image/jpeg', jpeg: 'image/jpeg'};

function buildDataUri(path, base64) {
  const mimeType = MIME_TYPES[path.split('.').pop()];
  return `data:${mimeType ?? 'application/octet-stream'};base64,${base64}`;
}

function decodeDataUri(uri) {
  const binary = atob(uri.slice(uri.indexOf(',') + 1));
  return Uint8Array.from(binary, character => character.charCodeAt(0));
}

export async function encodeBlob(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const binary = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:${blob.type};base64,${btoa(binary)}`;
}

/**
 * The file adapter on a key-value store with the methods of a Map, which may
 * be asynchronous. Each file, stored or temporary, is a data URI.
 */
export function createFiles(store) {
  async function findPaths(prefix) {
    const paths = [...(await store.keys())];
    return paths.filter(path => `${path}/`.startsWith(`${prefix}/`));
  }

  async function readFile(path) {
    const uri = await store.get(path);
    if (!uri) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return uri;
  }

  return {
    async writeBase64(path, base64) {
      await store.set(path, buildDataUri(path, base64));
    },
    async importFile(temporaryUri, path) {
      await store.set(path, temporaryUri);
    },
    async remove(path) {
      const paths = await findPaths(path);
      await Promise.all(paths.map(filePath => store.delete(filePath)));
    },
    exists: async path => (await findPaths(path)).length > 0,
    async list(directory) {
      const paths = await findPaths(directory);
      const names = paths.map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    getDisplayUri: async path => (await store.get(path)) ?? '',
    async createUploadPart({path, uri, name, type}) {
      const bytes = decodeDataUri(uri ?? (await readFile(path)));
      return new File([bytes], name, {type});
    },
    // A data URI occupies no storage, so there is nothing to delete.
    async discardTemporary() {},
    async download({url, headers}) {
      const response = await fetch(url, {headers});
      const uri = await encodeBlob(await response.blob());
      return {status: response.status, uri};
    },
    writeTemporary: async (fileName, base64) => buildDataUri(fileName, base64),
  };
}
