import {useTranslation} from 'react-i18next';
import {FormSheet, NumberField, useToast} from '../../../components';
import {minimumQtySchema} from '../../../domain/stockEntries';
import {useSetMinimumQty} from '../../../queries/stock';

export function MinimumQtySheet({level, visible, onClose}) {
  const {t} = useTranslation('adminStock');
  const showToast = useToast();
  const setMinimumQty = useSetMinimumQty();
  const {pointId, itemId, size} = level;

  const saveMinimum = async ({minimumQty}) => {
    await setMinimumQty.mutateAsync({pointId, itemId, size, minimumQty});
    showToast(t('common:saved'));
  };

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      title={t('minimum.title')}
      message={t('minimum.message')}
      initialValues={{minimumQty: level.minimumQty}}
      validationSchema={minimumQtySchema}
      onSubmit={saveMinimum}>
      <NumberField
        name="minimumQty"
        label={t('minimum.label')}
        hint={t('minimum.hint')}
      />
    </FormSheet>
  );
}
