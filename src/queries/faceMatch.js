import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

/** Takes the {uri} of a temporary photo and resolves to the candidates. */
export function useMatchFace() {
  return useMutation({mutationFn: useServices().roster.matchFace, gcTime: 0});
}
