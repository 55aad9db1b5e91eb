import {nativeModules} from './support/nativeModules';
import {Platform} from 'react-native';
import {passkeys} from '../../src/platform/passkeys';

const {Passkey: nativePasskey} = nativeModules;
const OPTIONS = {challenge: 'Y2hhbGxlbmdl', rpId: 'ppe.test'};

beforeEach(() =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0'),
);

test.each(['create', 'get'])(
  '%s returns the credential as WebAuthn JSON',
  async method => {
    nativePasskey[method].mockResolvedValue(
      '{"id": "credential", "type": "public-key"}',
    );

    expect(await passkeys[method](OPTIONS)).toEqual({
      id: 'credential',
      type: 'public-key',
    });
  },
);

test.each(['create', 'get'])(
  '%s resolves to null when the user cancels',
  async method => {
    nativePasskey[method].mockRejectedValue({code: 'UserCancelled'});

    expect(await passkeys[method](OPTIONS)).toBeNull();
  },
);

test.each([
  ['NoCredentials', 'passkey_not_found'],
  ['CredentialAlreadyExists', 'passkey_already_exists'],
  ['BadConfiguration', 'passkey_failed'],
])('the native error %s has the code %s', async (nativeCode, code) => {
  nativePasskey.get.mockRejectedValue({code: nativeCode});

  await expect(passkeys.get(OPTIONS)).rejects.toMatchObject({code});
});
