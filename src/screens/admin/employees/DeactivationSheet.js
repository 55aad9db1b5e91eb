import {useTranslation} from 'react-i18next';
import {
  Banner,
  CardList,
  CategoryIcon,
  ConfirmSheet,
  ListRow,
  useToast,
} from '../../../components';
import {selectOutstandingAssignments} from '../../../domain/outstandingAssignments';
import {joinParts, useFormat} from '../../../formatting';
import {useEmployeeAssignments} from '../../../queries/assignments';
import {useUpdateEmployee} from '../../../queries/employees';

export function DeactivationSheet({employee, visible, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  const showToast = useToast();
  const updateEmployee = useUpdateEmployee(employee.id);
  const outstanding = selectOutstandingAssignments(
    useEmployeeAssignments(employee.id).items,
  );

  async function deactivateEmployee() {
    await updateEmployee.mutateAsync({active: false});
    showToast(t('deactivation.deactivated'));
  }

  return (
    <ConfirmSheet
      visible={visible}
      destructive
      icon="pause-circle-outline"
      title={t('deactivation.title', {name: employee.name})}
      message={
        employee.hasFace
          ? t('deactivation.messageWithFace')
          : t('deactivation.message')
      }
      confirmLabel={t('deactivation.confirm')}
      onConfirm={deactivateEmployee}
      onClose={onClose}>
      {outstanding.length > 0 && (
        <>
          <Banner
            message={t('equipment.outstanding', {count: outstanding.length})}
          />
          <CardList>
            {outstanding.map(({id, category, itemName, size, qty}) => (
              <ListRow
                key={id}
                leading={<CategoryIcon category={category} />}
                title={itemName}
                subtitle={joinParts(
                  format.formatSize(size),
                  qty > 1 && `× ${qty}`,
                )}
              />
            ))}
          </CardList>
        </>
      )}
    </ConfirmSheet>
  );
}
