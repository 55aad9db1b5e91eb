import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useServices} from '../context/ServicesContext';

const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

/** `useQuery` for the API: `request(api)` returns the data. */
export function useServerQuery({request, ...options}) {
  const {api} = useServices();
  return useQuery({...options, queryFn: () => request(api)});
}

/** Flattens the pages that `fetchPage(cursor)` returns as {items, nextCursor} into one list. */
export function usePages({fetchPage, ...options}) {
  const query = useInfiniteQuery({
    placeholderData: keepPreviousData,
    ...options,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isPlaceholderData) {
      query.fetchNextPage({cancelRefetch: false});
    }
  }

  return {
    items,
    isPending: query.isPending,
    error: query.error,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    loadMore,
  };
}

/** Reads one of the API's lists page by page. `pathParams` and `query` become part of the key. */
export function usePagedList({queryKey, path, pathParams, query, ...options}) {
  const {api} = useServices();
  return usePages({
    ...options,
    queryKey: [...queryKey, {pathParams, query}],
    fetchPage: cursor =>
      api.get(path, {
        params: {path: pathParams, query: {limit: PAGE_SIZE, ...query, cursor}},
      }),
  });
}

/** `useMutation` for the API. On success it invalidates the `invalidates` keys and updates the snapshot. */
export function useServerMutation({
  request,
  invalidates = [],
  onSuccess,
  ...options
}) {
  const {api, queryClient, sync} = useServices();
  return useMutation({
    ...options,
    mutationFn: variables => request(api, variables),
    onSuccess: (...result) => {
      for (const queryKey of invalidates) {
        queryClient.invalidateQueries({queryKey});
      }
      sync.pullChanges();
      return onSuccess?.(...result);
    },
  });
}

/**
 * Loads an image that needs authentication as a data URI, which keeps it out of the image disk cache.
 * The key starts with the path's resource, so invalidating that resource reloads the image.
 */
export function useServerImage(path) {
  return useServerQuery({
    queryKey: [path?.split('/')[1], 'image', path],
    request: api => api.getDataUri(path),
    enabled: Boolean(path),
    staleTime: Infinity,
    gcTime: 0,
  });
}
