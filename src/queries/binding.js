import {useMutation, useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {usePagedList} from './serverQueries';

const DEVICE_POLL_INTERVAL_MS = 3_000;

export function useBindablePoints(searchText) {
  return usePagedList({
    queryKey: ['points', 'bindable'],
    path: '/points',
    query: {q: searchText, active: true},
  });
}

/** Takes {pointId} or {qrText}. */
export function useBindDevice() {
  return useMutation({mutationFn: useServices().binding.bindDevice});
}

/** Keeps the store's device current while an approval is awaited, also without the socket. */
export function useDeviceStatusPolling() {
  return useQuery({
    queryKey: ['deviceStatus'],
    queryFn: useServices().binding.refreshDevice,
    refetchInterval: DEVICE_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useApproveOwnDevice() {
  return useMutation({mutationFn: useServices().binding.approveDevice});
}

export function useRequestUnbind() {
  return useMutation({mutationFn: useServices().binding.requestUnbind});
}

export function useCancelUnbindRequest() {
  return useMutation({mutationFn: useServices().binding.cancelUnbindRequest});
}
