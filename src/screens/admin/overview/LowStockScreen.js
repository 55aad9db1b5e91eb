import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDetailSelection, useSearch} from '../../../components';
import {useLowStock} from '../../../queries/overview';
import {encodeStockKey} from '../../../domain/stock';
import {StockLevelDetail} from '../stock/StockLevelDetail';
import {StockLevelRow} from '../stock/StockLevelRow';
import {FigureListScreen} from './FigureListScreen';
import {PointFilter} from './PointFilter';

export function LowStockScreen({route}) {
  const {t} = useTranslation('reports');
  const search = useSearch();
  const selection = useDetailSelection('AdminStockLevel', 'stockKey');
  const [pointId, setPointId] = useState(route.params.pointId);
  const filters = {pointId, q: search.term};
  const query = useLowStock(filters);

  return (
    <FigureListScreen
      title={t('lowStock.title')}
      selection={selection}
      renderDetail={stockKey => <StockLevelDetail stockKey={stockKey} />}
      placeholder={{
        icon: 'package-variant-closed',
        title: t('adminStock:levels.choose'),
      }}
      search={search}
      searchPlaceholder={t('lowStock.search')}
      filters={<PointFilter value={pointId} onChange={setPointId} />}
      exported={{kind: 'stock', filters: {...filters, onlyLow: true}}}
      query={query}
      items={[...query.items].sort(comparePointNames)}
      getKey={encodeStockKey}
      getSectionTitle={level => level.pointName}
      empty={{
        icon: 'package-variant-closed-check',
        tone: 'success',
        title: t('lowStock.emptyTitle'),
        message: t('lowStock.emptyMessage'),
      }}
      renderRow={(level, rowProps) => (
        <StockLevelRow level={level} {...rowProps} />
      )}
    />
  );
}

function comparePointNames(first, second) {
  return first.pointName.localeCompare(second.pointName);
}
