import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  QueryView,
  Screen,
  StateView,
  useToast,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useEmployee, useUpdateEmployee} from '../../../queries/employees';
import {EmployeeActions} from './EmployeeActions';
import {EmployeeFormSheet} from './EmployeeFormSheet';
import {EmployeeHistory} from './EmployeeHistory';
import {EmployeeProfile} from './EmployeeProfile';
import {FaceSection} from './FaceSection';
import {HeldEquipment} from './HeldEquipment';

export function EmployeeScreen({route}) {
  return <EmployeeDetail employeeId={route.params.employeeId} />;
}

export function EmployeeDetail({employeeId}) {
  const {t} = useTranslation('adminEmployees');
  const query = useEmployee(employeeId);
  const isEditable = query.data?.deletedAt === null;

  return (
    <Screen
      title={t('detail.title')}
      headerAction={isEditable && <EditButton employee={query.data} />}
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {employee => (
          <>
            {employee.deletedAt ? (
              <ErasedNotice employee={employee} />
            ) : (
              <EmployeeSections employee={employee} />
            )}
            <EmployeeHistory employee={employee} />
            {isEditable && <EmployeeActions employee={employee} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EmployeeSections({employee}) {
  return (
    <>
      <EmployeeProfile employee={employee} />
      <FaceSection employee={employee} />
      <HeldEquipment employee={employee} />
    </>
  );
}

function ErasedNotice({employee}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  return (
    <StateView
      icon="account-off-outline"
      tone="neutral"
      title={t('common:deletedEmployee')}
      message={t('erasure.erasedOn', {
        date: format.formatDate(employee.deletedAt),
      })}
    />
  );
}

function EditButton({employee}) {
  const {t} = useTranslation('adminEmployees');
  const showToast = useToast();
  const updateEmployee = useUpdateEmployee(employee.id);
  const [isEditing, setIsEditing] = useState(false);

  async function saveEmployee(values) {
    await updateEmployee.mutateAsync(values);
    showToast(t('common:saved'));
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        variant="outlined"
        label={t('detail.edit')}
        onPress={() => setIsEditing(true)}
      />
      <EmployeeFormSheet
        visible={isEditing}
        title={t('detail.edit')}
        employee={employee}
        onSubmit={saveEmployee}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
