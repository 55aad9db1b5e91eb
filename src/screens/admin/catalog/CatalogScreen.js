import {useTranslation} from 'react-i18next';
import {
  CategoryIcon,
  IconButton,
  useDetailSelection,
} from '../../../components';
import {listNamedSizes} from '../../../domain/adminForms';
import {isCertificateExpired} from '../../../domain/kit';
import {joinParts, useToday} from '../../../formatting';
import {useCatalog} from '../../../queries/catalog';
import {RecordListScreen} from '../records/RecordListScreen';
import {RecordRow} from '../records/RecordRow';
import {ItemDetail} from './ItemDetail';

export function CatalogScreen({navigation}) {
  const {t} = useTranslation('admin');
  const selection = useDetailSelection('AdminItem', 'itemId');
  const importAction = {
    label: t('catalog.import'),
    icon: 'file-upload-outline',
    onPress: () => navigation.navigate('AdminImport', {kind: 'catalog'}),
  };
  return (
    <RecordListScreen
      kind="catalog"
      icon="hard-hat"
      useRecords={useCatalog}
      selection={selection}
      Row={ItemRow}
      renderDetail={itemId => <ItemDetail itemId={itemId} />}
      headerAction={<IconButton variant="outlined" {...importAction} />}
      emptyAction={importAction}
    />
  );
}

function ItemRow({record: item, ...rowProps}) {
  const {t} = useTranslation('admin');
  const today = useToday();
  const sizeCount = listNamedSizes(item).length;
  const isExpired = isCertificateExpired(item, {today});
  const details = isExpired
    ? [t('catalog.expired')]
    : [
        sizeCount > 0 && t('catalog.sizeCount', {count: sizeCount}),
        t('catalog.dayCount', {count: item.lifespanDays}),
      ];
  return (
    <RecordRow
      record={item}
      leading={<CategoryIcon category={item.category} size={44} />}
      subtitle={joinParts(item.sku, ...details)}
      subtitleColor={isExpired ? 'warning' : 'secondary'}
      {...rowProps}
    />
  );
}
