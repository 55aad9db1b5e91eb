import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

/** Never rejects: a failure is reported in the store's sync status. */
export function useSyncNow() {
  return useMutation({mutationFn: useServices().sync.syncNow});
}
