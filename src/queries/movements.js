import {
  usePagedList,
  useServerImage,
  useServerMutation,
  useServerQuery,
} from './serverQueries';

export function useMovements(filters) {
  return usePagedList({
    queryKey: ['movements', 'list'],
    path: '/movements',
    query: filters,
  });
}

export function useMovement(id) {
  return useServerQuery({
    queryKey: ['movements', 'detail', id],
    request: api => api.get('/movements/{id}', {params: {path: {id}}}),
  });
}

export function useServerMediaUri(movementId, mediaId) {
  return useServerImage(`/movements/${movementId}/media/${mediaId}`);
}

export function useReviewMovements({q}) {
  return usePagedList({
    queryKey: ['movements', 'review'],
    path: '/movements/review',
    query: {q},
  });
}

export function useReviewCount() {
  return useServerQuery({
    queryKey: ['movements', 'reviewCount'],
    request: async api => (await api.get('/movements/review/count')).count,
  });
}

function useMovementAction(path, id) {
  return useServerMutation({
    request: (api, body) => api.post(path, {params: {path: {id}}, body}),
    invalidates: [['movements'], ['stock'], ['assignments'], ['overview']],
  });
}

export function useApplyMovement(id) {
  return useMovementAction('/movements/{id}/apply', id);
}

/** `mutate({reason})` */
export function useDismissMovement(id) {
  return useMovementAction('/movements/{id}/dismiss', id);
}

/** `mutate({reason})` */
export function useReverseMovement(id) {
  return useMovementAction('/movements/{id}/reverse', id);
}

export function useWaiveMissingMedia(id) {
  return useMovementAction('/movements/{id}/waive-media', id);
}
