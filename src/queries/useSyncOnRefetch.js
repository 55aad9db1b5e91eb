import {useSyncNow} from './sync';

/** Wraps a query of the local database so that pull-to-refresh syncs with the server first. */
export function useSyncOnRefetch(query) {
  const syncNow = useSyncNow();
  return {
    ...query,
    async refetch() {
      await syncNow.mutateAsync();
      return query.refetch();
    },
  };
}
