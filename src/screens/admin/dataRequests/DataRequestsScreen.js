import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, ListScreen, useSearch} from '../../../components';
import {useDeletionRequests} from '../../../queries/deletionRequests';
import {DeletionRequestCard} from './DeletionRequestCard';
import {NewRequestSheet} from './NewRequestSheet';

const STATUSES = ['open', 'done'];

export function DataRequestsScreen() {
  const {t} = useTranslation('adminEmployees');
  const search = useSearch();
  const [status, setStatus] = useState('open');
  const [isAdding, setIsAdding] = useState(false);
  // A fulfilled request has no name left to search for.
  const isSearchable = status === 'open';
  const requests = useDeletionRequests({
    q: isSearchable ? search.term : '',
    status,
  });
  const addAction = {
    label: t('requests.add'),
    icon: 'plus',
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      <ListScreen
        title={t('requests.title')}
        search={isSearchable ? search : undefined}
        searchPlaceholder={t('list.search')}
        addAction={addAction}
        filters={
          <ChipGroup
            label={t('list.filter')}
            options={STATUSES.map(value => ({
              value,
              label: t(`requests.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        query={requests}
        grouped={false}
        renderRow={request => <DeletionRequestCard request={request} />}
        empty={{
          icon: 'shield-check-outline',
          title: t(`requests.emptyTitles.${status}`),
          message: t('requests.emptyMessage'),
          action: addAction,
        }}
      />
      <NewRequestSheet visible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
