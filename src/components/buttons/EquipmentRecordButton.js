import {useTranslation} from 'react-i18next';
import {useShareEquipmentRecord} from '../../queries/exports';
import {ErrorBanner} from '../feedback/Banner';
import {Column} from '../layout/Flex';
import {Button} from './Button';

/** Shares the employee's signed equipment record as a PDF. */
export function EquipmentRecordButton({employee, style}) {
  const {t} = useTranslation('reports');
  const {shareRecord, isPending, error} = useShareEquipmentRecord();
  return (
    <Column gap="sm" style={style}>
      <Button
        variant="secondary"
        icon="file-document-outline"
        label={t('record.share')}
        loading={isPending}
        onPress={() => shareRecord(employee)}
      />
      <ErrorBanner error={error} />
    </Column>
  );
}
