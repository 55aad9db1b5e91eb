import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  CategoryIcon,
  ListRow,
  SectionHeader,
  StatusPill,
} from '../../../components';
import {isLowStock} from '../../../domain/stock';
import {joinParts, useFormat} from '../../../formatting';
import {usePointStock} from '../../../queries/roster';

const MAX_ROW_COUNT = 5;

/** Returns the low stock rows of active items, each with its `item`, lowest quantity first. */
export function useLowStockRows() {
  const {items = [], stock = []} = usePointStock().data ?? {};
  return stock
    .filter(isLowStock)
    .map(row => ({...row, item: items.find(item => item.id === row.itemId)}))
    .filter(row => row.item?.active)
    .sort((first, second) => first.qty - second.qty);
}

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
