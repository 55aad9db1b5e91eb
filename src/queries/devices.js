import {useRecord} from './records';
import {usePagedList, useServerMutation} from './serverQueries';

const INVALIDATED_KEYS = [['devices'], ['overview']];

export function useDevices({q}) {
  return usePagedList({
    queryKey: ['devices', 'list'],
    path: '/devices',
    query: {q},
  });
}

export function useDevice(id) {
  return useRecord('devices', id);
}

/** `mutate({decision, reason})`. `decision` is approve, revoke, or reject with its `reason`. */
export function useDecideDevice(id) {
  return useServerMutation({
    request: (api, {decision, reason}) =>
      api.post(`/devices/{id}/${decision}`, {
        params: {path: {id}},
        body: reason && {reason},
      }),
    invalidates: INVALIDATED_KEYS,
  });
}

export function useDeclineUnbindRequest(id) {
  return useServerMutation({
    request: api =>
      api.delete('/devices/{id}/unbind-request', {params: {path: {id}}}),
    invalidates: INVALIDATED_KEYS,
  });
}
