import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, ListScreen, useSearch} from '../../../components';
import {useFormat} from '../../../formatting';
import {useAuditEntries} from '../../../queries/auditLog';
import {AuditEntryRow} from './AuditEntryRow';

const SUBJECT_TYPES_BY_FILTER = {
  all: undefined,
  employees: ['employee'],
  stock: ['stock'],
  movements: ['movement', 'assignment'],
  access: ['operator', 'device', 'export'],
  setup: ['item', 'point', 'requirements', 'organisation'],
};

export function AuditLogScreen() {
  const {t} = useTranslation('admin');
  const format = useFormat();
  const search = useSearch();
  const [filter, setFilter] = useState('all');
  const entries = useAuditEntries({
    q: search.term,
    subjectTypes: SUBJECT_TYPES_BY_FILTER[filter],
  });

  return (
    <ListScreen
      title={t('titles.auditLog')}
      search={search}
      searchPlaceholder={t('audit.search')}
      filters={
        <ChipGroup
          scroll
          label={t('filter')}
          options={Object.keys(SUBJECT_TYPES_BY_FILTER).map(value => ({
            value,
            label: t(`audit.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={entries}
      isFiltered={filter !== 'all'}
      getSectionTitle={entry => format.formatDay(entry.createdAt)}
      empty={{
        icon: 'clipboard-text-clock-outline',
        title: t('audit.emptyTitle'),
        message: t('audit.emptyMessage'),
      }}
      renderRow={entry => <AuditEntryRow entry={entry} />}
    />
  );
}
