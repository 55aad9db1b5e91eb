import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorBanner,
  SectionHeader,
  useToast,
} from '../../../components';
import {useUpdateEmployee} from '../../../queries/employees';
import {ErasureSheet} from '../dataRequests/ErasureSheet';
import {DeactivationSheet} from './DeactivationSheet';

export function EmployeeActions({employee}) {
  const {t} = useTranslation('adminEmployees');
  const showToast = useToast();
  const updateEmployee = useUpdateEmployee(employee.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function reactivateEmployee() {
    updateEmployee.mutate(
      {active: true},
      {onSuccess: () => showToast(t('deactivation.reactivated'))},
    );
  }

  const activationAction = employee.active
    ? {
        icon: 'pause-circle-outline',
        label: t('deactivation.deactivate'),
        onPress: () => setOpenSheet('deactivate'),
      }
    : {
        icon: 'play-circle-outline',
        label: t('deactivation.reactivate'),
        onPress: reactivateEmployee,
      };

  return (
    <>
      <SectionHeader title={t('detail.manage')} />
      <Button
        variant="secondary"
        loading={updateEmployee.isPending}
        {...activationAction}
      />
      <ErrorBanner error={updateEmployee.error} />
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={t('erasure.open')}
        onPress={() => setOpenSheet('erase')}
      />
      <DeactivationSheet
        employee={employee}
        visible={openSheet === 'deactivate'}
        onClose={closeSheet}
      />
      <ErasureSheet
        employee={employee}
        visible={openSheet === 'erase'}
        onClose={closeSheet}
      />
    </>
  );
}
