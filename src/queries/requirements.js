import {usePagedList, useServerMutation, useServerQuery} from './serverQueries';

export function useDepartments({q}) {
  return usePagedList({
    queryKey: ['requirements', 'departments'],
    path: '/departments',
    query: {q},
  });
}

export function useRequirements(department) {
  return useServerQuery({
    queryKey: ['requirements', 'department', department],
    request: api => api.get('/requirements', {params: {query: {department}}}),
    // The form reads the list once and saves all of it, so it must not start from a cached one.
    gcTime: 0,
  });
}

export function useSaveRequirements() {
  return useServerMutation({
    request: (api, {department, items, isNew}) => {
      const body = {
        department,
        items: items.map(({itemId, qty}) => ({itemId, qty})),
      };
      return isNew
        ? api.post('/requirements', {body})
        : api.put('/requirements', {body});
    },
    invalidates: [['requirements'], ['overview']],
  });
}
