import {useTranslation} from 'react-i18next';
import {Card, Column, ConfirmSheet, Text, useToast} from '../../../components';
import {EquipmentRecordButton} from '../../../components/buttons/EquipmentRecordButton';
import {useEraseEmployee} from '../../../queries/employees';

/** Offers the employee's record, then erases their personal data. */
export function ErasureSheet({employee, visible, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const showToast = useToast();
  const eraseEmployee = useEraseEmployee(employee.id);

  async function handleConfirm() {
    await eraseEmployee.mutateAsync();
    showToast(t('erasure.done'));
  }

  return (
    <ConfirmSheet
      visible={visible}
      destructive
      icon="delete-forever-outline"
      title={t('erasure.title', {name: employee.name})}
      message={t('erasure.message')}
      confirmLabel={t('erasure.confirm')}
      onConfirm={handleConfirm}
      onClose={onClose}>
      <Card>
        <Column gap="sm">
          <Text variant="label">{t('erasure.recordTitle')}</Text>
          <Text variant="caption" color="secondary">
            {t('erasure.recordMessage')}
          </Text>
          <EquipmentRecordButton employee={employee} />
        </Column>
      </Card>
    </ConfirmSheet>
  );
}
