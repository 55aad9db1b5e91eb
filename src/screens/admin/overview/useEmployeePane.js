import {useTranslation} from 'react-i18next';
import {useDetailSelection} from '../../../components';
import {EmployeeDetail} from '../employees/EmployeeDetail';

/** `ListDetailScreen`'s detail props for a list whose rows open an employee. */
export function useEmployeePane() {
  const {t} = useTranslation('adminEmployees');
  return {
    selection: useDetailSelection('AdminEmployee', 'employeeId'),
    renderDetail: employeeId => <EmployeeDetail employeeId={employeeId} />,
    placeholder: {icon: 'account-hard-hat-outline', title: t('list.choose')},
  };
}
