import {keepPreviousData} from '@tanstack/react-query';
import {MAX_PAGE_SIZE, usePagedList, useServerQuery} from './serverQueries';

export function useOverview({pointId = null} = {}) {
  return useServerQuery({
    queryKey: ['overview', 'figures', pointId],
    request: api => api.get('/overview', {params: {query: {pointId}}}),
    placeholderData: keepPreviousData,
  });
}

export function useUnequippedEmployees({department, employeeId, q}) {
  return usePagedList({
    queryKey: ['overview', 'unequippedEmployees'],
    path: '/overview/unequipped-employees',
    query: {department, employeeId, q},
  });
}

export function useOverviewAssignments({scope, pointId, q}) {
  return usePagedList({
    queryKey: ['overview', 'assignments'],
    path: '/overview/assignments',
    query: {scope, pointId, q},
  });
}

export function useInactiveEmployees({pointId, q}) {
  return usePagedList({
    queryKey: ['overview', 'inactiveEmployees'],
    path: '/overview/inactive-employees',
    query: {pointId, q},
  });
}

export function useLowStock({pointId, q}) {
  return usePagedList({
    queryKey: ['overview', 'lowStock'],
    path: '/stock',
    query: {pointId, q, onlyLow: true, limit: MAX_PAGE_SIZE},
  });
}
