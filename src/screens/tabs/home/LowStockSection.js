import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  CategoryIcon,
  ListRow,
  SectionHeader,
  StatusPill,
} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';

const MAX_ROW_COUNT = 5;

export function LowStockSection({rows}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('lowStock.title')}
        action={{
          label: t('lowStock.openStock'),
          onPress: () => navigation.navigate('Stock'),
        }}
      />
      <CardList>
        {rows.slice(0, MAX_ROW_COUNT).map(({item, size, qty, minimumQty}) => (
          <ListRow
            key={`${item.id}/${size}`}
            leading={<CategoryIcon category={item.category} />}
            title={item.name}
            subtitle={joinParts(
              format.formatSize(size),
              t('lowStock.minimum', {minimum: minimumQty}),
            )}
            trailing={
              qty > 0 ? (
                <StatusPill
                  tone="warning"
                  label={t('lowStock.left', {count: qty})}
                />
              ) : (
                <StatusPill tone="error" label={t('lowStock.outOfStock')} />
              )
            }
          />
        ))}
      </CardList>
    </>
  );
}
