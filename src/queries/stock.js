import {usePagedList, useServerMutation, useServerQuery} from './serverQueries';

const STOCK_QUERY_KEYS = [['stock'], ['overview'], ['points']];

/** Lists every size of the catalog, including those that the point never stocked. */
export function useStockLevels({pointId, q, onlyLow}) {
  return usePagedList({
    queryKey: ['stock', 'levels'],
    path: '/stock',
    query: {pointId, q, onlyLow, includeUnstocked: true},
  });
}

export function useStockLevel({pointId, itemId, size}) {
  return useServerQuery({
    queryKey: ['stock', 'level', pointId, itemId, size],
    request: api =>
      api.get('/stock/level', {params: {query: {pointId, itemId, size}}}),
  });
}

export function useStockEntries({pointId, itemId, size, q}) {
  return usePagedList({
    queryKey: ['stock', 'entries'],
    path: '/stock/entries',
    query: {pointId, itemId, size, q},
  });
}

export function useRecordStockEntry() {
  return useServerMutation({
    request: (api, body) => api.post('/stock/entries', {body}),
    invalidates: STOCK_QUERY_KEYS,
  });
}

export function useSetMinimumQty() {
  return useServerMutation({
    request: (api, body) => api.put('/stock/minimum', {body}),
    invalidates: STOCK_QUERY_KEYS,
  });
}
