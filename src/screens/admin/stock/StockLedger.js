import {useTranslation} from 'react-i18next';
import {QueryList, Screen, SearchField, useSearch} from '../../../components';
import {useFormat} from '../../../formatting';
import {useStockEntries} from '../../../queries/stock';
import {StockEntryRow} from './StockEntryRow';

export function StockLedgerScreen({route}) {
  const {t} = useTranslation('adminStock');
  const search = useSearch();
  return (
    <Screen
      title={t('ledger.screenTitle')}
      scroll={false}
      header={
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('levels.search')}
        />
      }>
      <StockLedger pointId={route.params.pointId} searchTerm={search.term} />
    </Screen>
  );
}

/** The ledger of a point, or of one item and size when both are given. */
export function StockLedger({pointId, itemId, size, searchTerm, header}) {
  const {t} = useTranslation('adminStock');
  const format = useFormat();
  const query = useStockEntries({pointId, itemId, size, q: searchTerm});
  return (
    <QueryList
      query={query}
      header={header}
      isFiltered={Boolean(searchTerm)}
      empty={{
        icon: 'history',
        title: t('ledger.emptyTitle'),
        message: t('ledger.emptyMessage'),
      }}
      getSectionTitle={entry => format.formatDay(entry.createdAt)}
      renderRow={entry => <StockEntryRow entry={entry} showsItem={!itemId} />}
    />
  );
}
