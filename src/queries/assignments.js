import {usePagedList, useServerMutation} from './serverQueries';

export function useEmployeeAssignments(employeeId) {
  return usePagedList({
    queryKey: ['assignments', 'byEmployee'],
    path: '/employees/{id}/assignments',
    pathParams: {id: employeeId},
  });
}

export function useCloseAssignment() {
  return useServerMutation({
    request: (api, {assignmentId, reason}) =>
      api.post('/assignments/{id}/close', {
        params: {path: {id: assignmentId}},
        body: {reason},
      }),
    invalidates: [['assignments'], ['employees'], ['overview']],
  });
}
