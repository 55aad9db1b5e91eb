import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {findItem} from '../../../domain/kit';

/** Stands for a line whose assignment another device closed during the wizard. */
export function ClosedLineBanner({equipment, line, onRemove}) {
  const {t} = useTranslation('movement');
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t('items.closedElsewhere', {
        name: findItem(equipment, line.itemId).name,
      })}
      actionLabel={t('items.removeLine')}
      onPress={onRemove}
    />
  );
}
