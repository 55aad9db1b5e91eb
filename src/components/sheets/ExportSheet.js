import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShareExport} from '../../queries/exports';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {ErrorBanner} from '../feedback/Banner';
import {ExportFormatList} from '../inputs/ExportFormatList';
import {BottomSheet} from './BottomSheet';

/**
 * Asks for a file format and shares the export of a list.
 * @param {object} props
 * @param {'movements' | 'assignments' | 'stock' | 'employees'} props.kind
 * @param {object} props.filters the query parameters of the list
 */
export function ExportSheet({visible, onClose, kind, filters}) {
  const {t} = useTranslation('reports');
  const [format, setFormat] = useState('xlsx');
  const {shareExport, reset, isPending, error} = useShareExport();

  function close() {
    reset();
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={close}
      title={t(`exports.kinds.${kind}.action`)}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('exports.share')}
          loading={isPending}
          onPress={() =>
            shareExport({kind, format, filters}, {onSuccess: close})
          }
        />
      }>
      <Text color="secondary">{t('exports.usesFilters')}</Text>
      <ExportFormatList value={format} onChange={setFormat} />
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
