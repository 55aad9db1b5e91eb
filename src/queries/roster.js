import {keepPreviousData} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {useLocalQuery} from './localQueries';

export function useRosterSearch(searchText, {onlyWithoutFace = false} = {}) {
  const {roster} = useServices();
  return useLocalQuery(
    ['roster', searchText, onlyWithoutFace],
    () => roster.searchEmployees(searchText, {onlyWithoutFace}),
    {placeholderData: keepPreviousData},
  );
}

/** The data is {employee, assignments, requirements, items, stock}, or null for an unknown employee. */
export function useEmployeeEquipment(employeeId) {
  const {roster} = useServices();
  return useLocalQuery(['equipment', employeeId], () =>
    roster.getEmployeeEquipment(employeeId),
  );
}

/** The data is {items, stock}. */
export function usePointStock() {
  return useLocalQuery(['stock'], useServices().roster.getPointStock);
}
