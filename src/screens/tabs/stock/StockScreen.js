import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  ListScreen,
  SnapshotAgeBanner,
  useSearch,
} from '../../../components';
import {
  filterStockSummaries,
  summarizeStock,
} from '../../../domain/stockSummary';
import {usePointStock} from '../../../queries/roster';
import {useSyncOnRefetch} from '../../../queries/useSyncOnRefetch';
import {useIsWide} from '../../../theme';
import {StockItemCard} from './StockItemCard';

export function StockScreen() {
  const {t} = useTranslation('stock');
  const isWide = useIsWide();
  const search = useSearch();
  const [onlyLow, setOnlyLow] = useState(false);
  const query = useSyncOnRefetch(usePointStock());
  const {data} = query;
  const summaries = useMemo(() => (data ? summarizeStock(data) : []), [data]);
  const lowCount = summaries.filter(summary => summary.isLow).length;

  const empty = onlyLow
    ? {
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('noneLow.title'),
        message: t('noneLow.message'),
      }
    : {
        icon: 'package-variant',
        title: t('empty.title'),
        message: t('empty.message'),
      };

  return (
    <ListScreen
      title={t('title')}
      width={isWide ? 'wide' : 'column'}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <>
          <ChipGroup
            scroll
            label={t('filter')}
            value={onlyLow}
            onChange={setOnlyLow}
            options={[
              {value: false, label: t('common:all')},
              {value: true, label: t('runningLow', {itemCount: lowCount})},
            ]}
          />
          <SnapshotAgeBanner />
        </>
      }
      query={query}
      items={filterStockSummaries(summaries, {
        searchText: search.term,
        onlyLow,
      })}
      empty={empty}
      grouped={false}
      renderRow={summary => <StockItemCard summary={summary} />}
    />
  );
}
