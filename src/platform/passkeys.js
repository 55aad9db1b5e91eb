import {Passkey} from 'react-native-passkey';

const ERROR_CODES = {
  NoCredentials: 'passkey_not_found',
  CredentialAlreadyExists: 'passkey_already_exists',
};

/** react-native-passkey rejects with a plain `{error, message}` object. */
function handleRejection({error: reason, message}) {
  if (reason === 'UserCancelled') {
    return null;
  }
  throw Object.assign(
    new Error(`Passkey request failed with ${reason}: ${message}`),
    {
      code: ERROR_CODES[reason] ?? 'passkey_failed',
    },
  );
}

/** Options and results are WebAuthn JSON. A cancelled request resolves to null. */
export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: options => Passkey.create(options).catch(handleRejection),
  get: options => Passkey.get(options).catch(handleRejection),
};
