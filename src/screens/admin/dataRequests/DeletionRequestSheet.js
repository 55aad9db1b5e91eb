import {useTranslation} from 'react-i18next';
import {ConfirmSheet, useToast} from '../../../components';
import {useRecordDeletionRequest} from '../../../queries/deletionRequests';

/** Records that `employee` asked for erasure. An administrator fulfils the request later. */
export function DeletionRequestSheet({employee, visible, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const showToast = useToast();
  const recordRequest = useRecordDeletionRequest();

  async function handleConfirm() {
    await recordRequest.mutateAsync(employee.id);
    showToast(t('requests.recorded'));
  }

  return (
    <ConfirmSheet
      visible={visible}
      icon="shield-account-outline"
      title={t('requests.recordTitle')}
      message={t('requests.recordMessage', {name: employee.name})}
      confirmLabel={t('requests.record')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
