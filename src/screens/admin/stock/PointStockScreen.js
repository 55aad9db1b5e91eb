import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipGroup,
  IconButton,
  ListDetailScreen,
  Row,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {encodeStockKey} from '../../../domain/stock';
import {usePoint} from '../../../queries/points';
import {useStockLevels} from '../../../queries/stock';
import {ExportButton} from '../exports/ExportButton';
import {StockLevelDetail} from './StockLevelDetail';
import {StockLevelRow} from './StockLevelRow';

export function PointStockScreen({navigation, route}) {
  const {pointId} = route.params;
  const {t} = useTranslation('adminStock');
  const search = useSearch();
  const selection = useDetailSelection('AdminStockLevel', 'stockKey');
  const [scope, setScope] = useState('all');
  const point = usePoint(pointId).data;
  const filters = {pointId, q: search.term, onlyLow: scope === 'low'};
  const query = useStockLevels(filters);

  const emptyStates = {
    all: {
      icon: 'package-variant-closed',
      title: t('levels.emptyTitle'),
      message: t('levels.emptyMessage'),
      action: {
        label: t('levels.openCatalog'),
        onPress: () => navigation.navigate('AdminCatalog'),
      },
    },
    low: {
      icon: 'check-all',
      tone: 'success',
      title: t('levels.noneLowTitle'),
      message: t('levels.noneLowMessage'),
    },
  };

  return (
    <ListDetailScreen
      title={point?.name ?? t('levels.title')}
      headerAction={
        <>
          <IconButton
            variant="outlined"
            icon="file-upload-outline"
            label={t('adminImports:titles.stock')}
            onPress={() => navigation.navigate('AdminImport', {kind: 'stock'})}
          />
          <ExportButton kind="stock" filters={filters} />
        </>
      }
      search={search}
      searchPlaceholder={t('levels.search')}
      filters={
        <Row gap="sm" wrap justify="space-between">
          <ChipGroup
            label={t('levels.title')}
            options={[
              {value: 'all', label: t('common:all')},
              {value: 'low', label: t('levels.low')},
            ]}
            value={scope}
            onChange={setScope}
          />
          <Chip
            icon="history"
            label={t('ledger.title')}
            onPress={() => navigation.navigate('AdminStockLedger', {pointId})}
          />
        </Row>
      }
      query={query}
      getKey={encodeStockKey}
      empty={emptyStates[scope]}
      renderRow={(level, rowProps) => (
        <StockLevelRow level={level} {...rowProps} />
      )}
      selection={selection}
      renderDetail={stockKey => <StockLevelDetail stockKey={stockKey} />}
      placeholder={{
        icon: 'package-variant-closed',
        title: t('levels.choose'),
      }}
    />
  );
}
