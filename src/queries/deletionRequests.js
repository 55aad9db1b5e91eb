import {usePagedList, useServerMutation} from './serverQueries';

// The server announces a change of a request as a change of 'employees'.
const LIST_KEY = ['employees', 'deletionRequests'];
const CHANGED_KEYS = [['employees'], ['overview']];

/** `filters` are {q, status}. */
export function useDeletionRequests(filters) {
  return usePagedList({
    queryKey: LIST_KEY,
    path: '/deletion-requests',
    query: filters,
  });
}

export function useRecordDeletionRequest() {
  return useServerMutation({
    request: (api, employeeId) =>
      api.post('/deletion-requests', {body: {employeeId}}),
    invalidates: CHANGED_KEYS,
  });
}

export function useCancelDeletionRequest() {
  return useServerMutation({
    request: (api, id) =>
      api.delete('/deletion-requests/{id}', {params: {path: {id}}}),
    invalidates: CHANGED_KEYS,
  });
}
