import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, ListDetailScreen, useSearch} from '../../../components';
import {NEW_RECORD_ID} from './RecordLoader';

const ACTIVE_BY_FILTER = {all: undefined, active: true, inactive: false};

/**
 * A searchable list of records that can be added and deactivated, beside the selected one on a tablet.
 * `kind` (catalog, points or operators) selects the texts; `useRecords({q, active})` is the paged query.
 * `header` is shown above the rows, and not above a loading, empty or error state.
 */
export function RecordListScreen({
  kind,
  icon,
  useRecords,
  selection,
  Row,
  renderDetail,
  headerAction,
  header,
  emptyAction,
}) {
  const {t} = useTranslation('admin');
  const search = useSearch();
  const [filter, setFilter] = useState('all');
  const records = useRecords({
    q: search.term,
    active: ACTIVE_BY_FILTER[filter],
  });
  const addAction = {
    label: t(`lists.${kind}.add`),
    icon: 'plus',
    onPress: () => selection.openDetail(NEW_RECORD_ID),
  };

  return (
    <ListDetailScreen
      title={t(`titles.${kind}`)}
      search={search}
      searchPlaceholder={t(`lists.${kind}.search`)}
      headerAction={headerAction}
      addAction={addAction}
      filters={
        <ChipGroup
          scroll
          label={t('filter')}
          options={Object.keys(ACTIVE_BY_FILTER).map(value => ({
            value,
            label: t(`lists.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      header={records.items.length > 0 && header}
      query={records}
      isFiltered={filter !== 'all'}
      empty={{
        icon,
        title: t(`lists.${kind}.emptyTitle`),
        message: t(`lists.${kind}.emptyMessage`),
        action: addAction,
        secondaryAction: emptyAction,
      }}
      renderRow={(record, rowProps) => <Row record={record} {...rowProps} />}
      selection={selection}
      renderDetail={renderDetail}
      placeholder={{icon, title: t(`lists.${kind}.choose`)}}
    />
  );
}
