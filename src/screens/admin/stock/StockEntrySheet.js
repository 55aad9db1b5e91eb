import {useTranslation} from 'react-i18next';
import {
  FormSheet,
  NumberField,
  SelectField,
  TextField,
  useToast,
} from '../../../components';
import {
  buildStockEntrySchema,
  getQtyAfterEntry,
} from '../../../domain/stockEntries';
import {usePoints} from '../../../queries/points';
import {useRecordStockEntry} from '../../../queries/stock';

const INITIAL_VALUES = {qty: null, destinationPointId: null, note: ''};

/** The form of a goods receipt, count, transfer or write-off. */
export function StockEntrySheet({entry, level, visible, onClose}) {
  const {t} = useTranslation('adminStock');
  const showToast = useToast();
  const recordStockEntry = useRecordStockEntry();
  const {entryType} = entry;
  const {pointId, itemId, size} = level;

  const saveEntry = async values => {
    const body = {...entry, ...values, pointId, itemId, size};
    await recordStockEntry.mutateAsync(body);
    showToast(t(`entry.types.${entryType}.done`));
  };

  const getQtyHint = qty => {
    const qtyAfter = getQtyAfterEntry(entryType, level.qty, qty);
    return Number.isInteger(qty) && qtyAfter >= 0
      ? t('entry.qtyPreview', {before: level.qty, after: qtyAfter})
      : t('level.inStock', {qty: level.qty});
  };

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      title={t(`entry.types.${entryType}.title`)}
      message={t(`entry.types.${entryType}.message`)}
      initialValues={INITIAL_VALUES}
      validationSchema={buildStockEntrySchema(entryType, level.qty)}
      onSubmit={saveEntry}>
      {({values}) => (
        <>
          {entryType === 'transfer' && <DestinationField sourceId={pointId} />}
          <NumberField
            name="qty"
            label={t(`entry.types.${entryType}.qty`)}
            hint={getQtyHint(values.qty)}
          />
          <TextField name="note" label={t('entry.note')} />
        </>
      )}
    </FormSheet>
  );
}

function DestinationField({sourceId}) {
  const {t} = useTranslation('adminStock');
  const points = usePoints({active: true});
  const otherPoints = points.items.filter(point => point.id !== sourceId);
  return (
    <SelectField
      name="destinationPointId"
      label={t('entry.destination')}
      placeholder={t('entry.chooseDestination')}
      query={{...points, items: otherPoints}}
      toOption={point => ({value: point.id, label: point.name})}
      empty={{icon: 'warehouse', title: t('entry.noDestination')}}
    />
  );
}
