import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

export function useSetServerUrl() {
  return useMutation({mutationFn: useServices().session.setServerUrl});
}

export function useRequestCode() {
  return useMutation({mutationFn: useServices().session.requestCode});
}

export function useVerifyCode() {
  return useMutation({mutationFn: useServices().session.verifyCode});
}

export function usePasskeySignIn() {
  return useMutation({mutationFn: useServices().session.signInWithPasskey});
}

export function useSignOut() {
  return useMutation({mutationFn: useServices().session.signOut});
}
