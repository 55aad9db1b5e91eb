import {usePagedList} from './serverQueries';

export function useAuditEntries({q, subjectTypes}) {
  return usePagedList({
    queryKey: ['auditLog'],
    path: '/audit-entries',
    query: {q, subjectType: subjectTypes},
    gcTime: 0,
  });
}
