import {useQuery} from '@tanstack/react-query';

/**
 * Returns the options of a query that reads SQLite. Every database write invalidates the 'local' key.
 * Nothing stays cached, so a screen never opens on a stock level from before the last movement.
 */
export function getLocalQueryOptions(key) {
  return {queryKey: ['local', ...key], staleTime: Infinity, gcTime: 0};
}

export function useLocalQuery(key, queryFn, options) {
  return useQuery({...getLocalQueryOptions(key), queryFn, ...options});
}
