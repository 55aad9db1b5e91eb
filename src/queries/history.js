import {useMutation, useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {useToday} from '../formatting';
import {getLocalQueryOptions, useLocalQuery} from './localQueries';
import {usePages} from './serverQueries';

/** Lists this device's movements, newest first. Days are 'YYYY-MM-DD' and every filter is optional. */
export function useHistory({fromDay, toDay, type, onlyFailed} = {}) {
  const {history} = useServices();
  const filters = {fromDay, toDay, type, onlyFailed};
  return usePages({
    ...getLocalQueryOptions(['history', filters]),
    fetchPage: cursor => history.listMovements(filters, cursor),
  });
}

/** The data is {issue, return, exchange, total}. */
export function useTodayCounts() {
  const {history} = useServices();
  const today = useToday();
  return useLocalQuery(['counts', today], () => history.countMovements(today));
}

export function useLocalMovement(movementId) {
  const {history} = useServices();
  return useLocalQuery(['movement', movementId], () =>
    history.getMovement(movementId),
  );
}

export function useRetryMovement() {
  return useMutation({mutationFn: useServices().movements.retry});
}

export function useArchiveMovement() {
  return useMutation({mutationFn: useServices().movements.archive});
}

export function useMovementMediaUri(movementId, mediaId) {
  const {history} = useServices();
  const syncState = useLocalMovement(movementId).data?.syncState;
  return useQuery({
    // The local file is deleted once the movement is sent, so its URI is valid for one state only.
    queryKey: ['movementMedia', movementId, mediaId, syncState],
    queryFn: () => history.getMediaUri(movementId, mediaId),
    enabled: Boolean(mediaId && syncState),
    staleTime: Infinity,
    gcTime: 0,
  });
}
