import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Chip,
  ChipGroup,
  ListScreen,
  TwoPane,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {ExportSheet} from '../../../components/sheets/ExportSheet';
import {encodeStockKey} from '../../../domain/stockEntries';
import {usePoint} from '../../../queries/points';
import {useStockLevels} from '../../../queries/stock';
import {StockLevelDetail} from './StockLevelDetail';
import {StockLevelRow} from './StockLevelRow';

export function PointStockScreen({navigation, route}) {
  const {pointId} = route.params;
  const {t} = useTranslation('adminStock');
  const search = useSearch();
  const selection = useDetailSelection('AdminStockLevel', 'stockKey');
  const [scope, setScope] = useState('all');
  const [isExporting, setIsExporting] = useState(false);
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

  const list = (
    <ListScreen
      title={point?.name ?? t('levels.title')}
      headerAction={
        <Chip
          icon="history"
          label={t('ledger.title')}
          onPress={() => navigation.navigate('AdminStockLedger', {pointId})}
        />
      }
      search={search}
      searchPlaceholder={t('levels.search')}
      filters={
        <ChipGroup
          label={t('levels.title')}
          options={[
            {value: 'all', label: t('levels.all')},
            {value: 'low', label: t('levels.low')},
          ]}
          value={scope}
          onChange={setScope}
        />
      }
      query={query}
      getKey={encodeStockKey}
      empty={emptyStates[scope]}
      renderRow={level => (
        <StockLevelRow
          level={level}
          selected={encodeStockKey(level) === selection.selectedId}
          onPress={() => selection.openDetail(encodeStockKey(level))}
        />
      )}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="file-upload-outline"
            label={t('levels.import')}
            onPress={() => navigation.navigate('AdminImport', {kind: 'stock'})}
          />
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label={t('levels.export')}
            onPress={() => setIsExporting(true)}
          />
        </ButtonRow>
      }
    />
  );

  return (
    <>
      <TwoPane
        selection={selection}
        list={list}
        renderDetail={stockKey => <StockLevelDetail stockKey={stockKey} />}
        placeholder={{
          icon: 'package-variant-closed',
          title: t('levels.choose'),
        }}
      />
      <ExportSheet
        visible={isExporting}
        onClose={() => setIsExporting(false)}
        kind="stock"
        filters={filters}
      />
    </>
  );
}
