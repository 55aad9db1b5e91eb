import {QueryClient} from '@tanstack/react-query';

/**
 * Local queries must run offline, and server queries must fail at once instead of pausing,
 * so both use networkMode 'always'. Screens offer Retry rather than retrying behind a skeleton.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, refetchOnReconnect: true},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
