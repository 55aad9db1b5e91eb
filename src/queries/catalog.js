import {useRecord, useSaveRecord} from './records';
import {usePagedList} from './serverQueries';

export function useCatalog({q, active} = {}) {
  return usePagedList({
    queryKey: ['catalog', 'list'],
    path: '/catalog',
    query: {q, active},
  });
}

export function useItem(id) {
  return useRecord('catalog', id);
}

export function useSaveItem(id) {
  return useSaveRecord('catalog', id);
}
