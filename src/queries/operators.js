import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectOperator} from '../store/sessionSlice';
import {useRecord, useSaveRecord} from './records';
import {usePagedList} from './serverQueries';

export function useOperators({q, active} = {}) {
  return usePagedList({
    queryKey: ['operators', 'list'],
    path: '/operators',
    query: {q, active},
  });
}

export function useOperator(id) {
  return useRecord('operators', id);
}

export function useSaveOperator(id) {
  const {session} = useServices();
  const isSignedInOperator = useSelector(selectOperator)?.id === id;
  return useSaveRecord('operators', id, {
    onSuccess: isSignedInOperator ? session.updateOperator : undefined,
  });
}
