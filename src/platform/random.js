const KEY_BYTE_COUNT = 32;

export const random = {
  /** Returns 256 random bits as hex. index.js installs `crypto.getRandomValues`. */
  createKey() {
    const bytes = globalThis.crypto.getRandomValues(
      new Uint8Array(KEY_BYTE_COUNT),
    );
    return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};
