import {useTranslation} from 'react-i18next';
import {QueryList, Screen} from '../../../components';
import {useFormat} from '../../../formatting';
import {useStockEntries} from '../../../queries/stock';
import {StockEntryRow} from './StockEntryRow';

export function StockLedgerScreen({route}) {
  const {t} = useTranslation('adminStock');
  return (
    <Screen title={t('ledger.screenTitle')} scroll={false}>
      <StockLedger pointId={route.params.pointId} />
    </Screen>
  );
}

/** The ledger of a point, or of one item and size when both are given. */
export function StockLedger({pointId, itemId, size, header}) {
  const {t} = useTranslation('adminStock');
  const format = useFormat();
  const query = useStockEntries({pointId, itemId, size});
  return (
    <QueryList
      query={query}
      header={header}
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
