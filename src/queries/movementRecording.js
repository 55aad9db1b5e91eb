import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

export function useConfirmMovement() {
  return useMutation({mutationFn: useServices().movements.confirm, gcTime: 0});
}
