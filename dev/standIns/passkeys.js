async function resolveCredential(credentialPromise) {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

export const passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  create: options =>
    resolveCredential(
      navigator.credentials.create({
        publicKey:
          window.PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  get: options =>
    resolveCredential(
      navigator.credentials.get({
        publicKey:
          window.PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
