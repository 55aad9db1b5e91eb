import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  DateRangeFilter,
  ListScreen,
  TwoPane,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {ExportSheet} from '../../../components/sheets/ExportSheet';
import {useFormat} from '../../../formatting';
import {useMovements, useReviewCount} from '../../../queries/movements';
import {AdminMovementRow} from './AdminMovementRow';
import {MovementDetail} from './MovementDetail';
import {MovementFilters} from './MovementFilters';

export function MovementsScreen({navigation, route}) {
  const {t} = useTranslation('adminMovements');
  const format = useFormat();
  const search = useSearch();
  const selection = useDetailSelection('AdminMovement', 'movementId');
  const [filters, setFilters] = useState(route.params?.filters ?? {});
  const [isExporting, setIsExporting] = useState(false);
  const updateFilters = changes => setFilters({...filters, ...changes});

  // The names only label the filter chips.
  const {pointName, employeeName, itemName, ...queryFilters} = {
    ...filters,
    q: search.term,
  };
  const query = useMovements(queryFilters);
  const reviewCount = useReviewCount().data;

  const list = (
    <ListScreen
      title={t('list.title')}
      headerAction={
        <DateRangeFilter
          value={{from: filters.from ?? null, to: filters.to ?? null}}
          onChange={updateFilters}
        />
      }
      search={search}
      searchPlaceholder={t('list.search')}
      filters={<MovementFilters filters={filters} onChange={updateFilters} />}
      header={
        reviewCount > 0 && (
          <Banner
            icon="alert-circle-outline"
            message={t('list.reviewCount', {count: reviewCount})}
            actionLabel={t('list.review')}
            onPress={() => navigation.navigate('AdminReview')}
          />
        )
      }
      query={query}
      isFiltered={Object.values(queryFilters).some(Boolean)}
      empty={{
        icon: 'swap-horizontal',
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
      }}
      getSectionTitle={movement => format.formatDay(movement.handedOverAt)}
      renderRow={movement => (
        <AdminMovementRow
          movement={movement}
          selected={movement.id === selection.selectedId}
          onPress={() => selection.openDetail(movement.id)}
        />
      )}
      footer={
        query.items.length > 0 && (
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label={t('list.export')}
            onPress={() => setIsExporting(true)}
          />
        )
      }
    />
  );

  return (
    <>
      <TwoPane
        selection={selection}
        list={list}
        renderDetail={id => <MovementDetail movementId={id} />}
        placeholder={{icon: 'swap-horizontal', title: t('list.choose')}}
      />
      <ExportSheet
        visible={isExporting}
        onClose={() => setIsExporting(false)}
        kind="movements"
        filters={queryFilters}
      />
    </>
  );
}
