import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CategoryIcon,
  ListRow,
  StatusPill,
  useSearch,
} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {useLowStock} from '../../../queries/overview';
import {PointFilter} from './PointFilter';
import {FigureListScreen} from './FigureListScreen';

export function LowStockScreen({route, navigation}) {
  const {t} = useTranslation('reports');
  const format = useFormat();
  const search = useSearch();
  const [pointId, setPointId] = useState(route.params.pointId);
  const filters = {pointId, q: search.term};
  const query = useLowStock(filters);

  const renderRow = stock => (
    <ListRow
      leading={<CategoryIcon category={stock.category} />}
      title={stock.itemName}
      subtitle={joinParts(
        stock.pointName,
        format.formatSize(stock.size),
        t('lowStock.minimum', {qty: stock.minimumQty}),
      )}
      trailing={
        stock.qty === 0 ? (
          <StatusPill tone="error" label={t('lowStock.outOfStock')} />
        ) : (
          <StatusPill
            tone="warning"
            label={t('lowStock.left', {count: stock.qty})}
          />
        )
      }
      onPress={() =>
        navigation.navigate('AdminPointStock', {pointId: stock.pointId})
      }
    />
  );

  return (
    <FigureListScreen
      title={t('lowStock.title')}
      search={search}
      searchPlaceholder={t('lowStock.search')}
      filters={<PointFilter value={pointId} onChange={setPointId} />}
      exported={{kind: 'stock', filters: {...filters, onlyLow: true}}}
      query={query}
      getKey={stock => `${stock.pointId}/${stock.itemId}/${stock.size}`}
      empty={{
        icon: 'package-variant-closed-check',
        title: t('lowStock.emptyTitle'),
        message: t('lowStock.emptyMessage'),
      }}
      renderRow={renderRow}
    />
  );
}
