import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ListDetailScreen,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useMovements, useReviewCount} from '../../../queries/movements';
import {ExportButton} from '../exports/ExportButton';
import {AdminMovementRow} from './AdminMovementRow';
import {MovementDetail} from './MovementDetail';
import {MovementFilters} from './MovementFilters';

export function MovementsScreen({navigation, route}) {
  const {t} = useTranslation('adminMovements');
  const format = useFormat();
  const search = useSearch();
  const selection = useDetailSelection('AdminMovement', 'movementId');
  const [filters, setFilters] = useState(route.params?.filters ?? {});
  const updateFilters = changes => setFilters({...filters, ...changes});

  // The names only label the filter chips.
  const {pointName, employeeName, itemName, ...queryFilters} = {
    ...filters,
    q: search.term,
  };
  const query = useMovements(queryFilters);
  const reviewCount = useReviewCount().data;

  return (
    <ListDetailScreen
      title={t('list.title')}
      headerAction={<ExportButton kind="movements" filters={queryFilters} />}
      search={search}
      searchPlaceholder={t('list.search')}
      filters={<MovementFilters filters={filters} onChange={updateFilters} />}
      header={
        reviewCount > 0 &&
        query.items.length > 0 && (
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
      renderRow={(movement, rowProps) => (
        <AdminMovementRow movement={movement} {...rowProps} />
      )}
      selection={selection}
      renderDetail={id => <MovementDetail movementId={id} />}
      placeholder={{icon: 'swap-horizontal', title: t('list.choose')}}
    />
  );
}
