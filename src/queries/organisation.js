import {useServerMutation, useServerQuery} from './serverQueries';

export function useOrganisation() {
  return useServerQuery({
    queryKey: ['organisation'],
    request: api => api.get('/organisation'),
    // A form and a consent must never start from an outdated text.
    gcTime: 0,
  });
}

export function useUpdateOrganisation() {
  return useServerMutation({
    request: (api, body) => api.patch('/organisation', {body}),
    invalidates: [['organisation'], ['overview']],
  });
}

export function useTimeZones() {
  return useServerQuery({
    queryKey: ['timeZones'],
    request: async api => (await api.get('/organisation/time-zones')).names,
    staleTime: Infinity,
  });
}

export function useSiteCounts() {
  return useServerQuery({
    // Every live update invalidates the keys that start with 'overview'.
    queryKey: ['overview', 'siteCounts'],
    request: api => api.get('/organisation/counts'),
  });
}
