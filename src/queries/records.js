import {useServerMutation, useServerQuery} from './serverQueries';

/**
 * Reads `/<resource>/<id>`. It is not cached after its screen closes, because a form takes its
 * initial values from the first data that it gets.
 */
export function useRecord(resource, id) {
  return useServerQuery({
    queryKey: [resource, 'detail', id],
    request: api => api.get(`/${resource}/{id}`, {params: {path: {id}}}),
    gcTime: 0,
  });
}

/** `mutate(fields)` updates the record with `id`, or creates one when `id` is undefined. */
export function useSaveRecord(resource, id, options) {
  return useServerMutation({
    request: (api, body) =>
      id === undefined
        ? api.post(`/${resource}`, {body})
        : api.patch(`/${resource}/{id}`, {params: {path: {id}}, body}),
    invalidates: [[resource], ['overview']],
    ...options,
  });
}
