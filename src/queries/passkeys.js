import {usePlatform} from '../context/ServicesContext';
import {usePagedList, useServerMutation} from './serverQueries';

const PASSKEYS_KEY = ['passkeys'];

export function usePasskeys() {
  return usePagedList({queryKey: PASSKEYS_KEY, path: '/passkeys'});
}

/** Names the passkey after this device. Resolves to null if the user cancels the system's prompt. */
export function useAddPasskey() {
  const {passkeys, deviceInfo} = usePlatform();
  return useServerMutation({
    request: async api => {
      const {publicKey} = await api.post('/passkeys/options');
      const credential = await passkeys.create(publicKey);
      if (!credential) {
        return null;
      }
      const name = await deviceInfo.getDeviceName();
      return api.post('/passkeys', {body: {name, credential}});
    },
    invalidates: [PASSKEYS_KEY],
  });
}

export function useRemovePasskey() {
  return useServerMutation({
    request: (api, passkeyId) =>
      api.delete('/passkeys/{passkeyId}', {params: {path: {passkeyId}}}),
    invalidates: [PASSKEYS_KEY],
  });
}
