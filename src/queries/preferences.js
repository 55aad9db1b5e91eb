import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

export function useSetTheme() {
  return useMutation({mutationFn: useServices().preferences.setTheme});
}

export function useSetLanguage() {
  return useMutation({mutationFn: useServices().preferences.setLanguage});
}
