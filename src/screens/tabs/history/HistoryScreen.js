import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Banner,
  ChipGroup,
  DateRangeFilter,
  ListDetailScreen,
  MovementRow,
  useDetailSelection,
} from '../../../components';
import {
  createDefaultPeriod,
  resolvePeriod,
} from '../../../domain/historyPeriod';
import {MOVEMENT_TYPES} from '../../../domain/movementDraft';
import {useFormat, useToday} from '../../../formatting';
import {useHistory} from '../../../queries/history';
import {useSyncOnRefetch} from '../../../queries/useSyncOnRefetch';
import {selectSyncStatus} from '../../../store/syncSlice';
import {MovementDetail} from './MovementDetail';

function useDayRange() {
  const today = useToday();
  const [period, setPeriod] = useState(null);
  return [
    resolvePeriod(period ?? createDefaultPeriod(today), today),
    range => setPeriod({...range, selectedOn: today}),
  ];
}

function TypeFilter({type, onChange}) {
  const {t} = useTranslation('history');
  const options = MOVEMENT_TYPES.map(value => ({
    value,
    label: t(`common:movementTypes.${value}`),
  }));
  return (
    <ChipGroup
      scroll
      label={t('typeFilter')}
      options={[{value: null, label: t('common:all')}, ...options]}
      value={type}
      onChange={onChange}
    />
  );
}

export function HistoryScreen() {
  const {t} = useTranslation('history');
  const format = useFormat();
  const selection = useDetailSelection('MovementDetail', 'movementId');
  const [range, setRange] = useDayRange();
  const [type, setType] = useState(null);
  const [onlyFailed, setOnlyFailed] = useState(false);
  const {failedCount} = useSelector(selectSyncStatus);
  // A failed movement needs attention whatever its date or type.
  const query = useHistory(
    onlyFailed ? {onlyFailed} : {fromDay: range.from, toDay: range.to, type},
  );
  const syncingQuery = useSyncOnRefetch(query);

  const empty = onlyFailed
    ? {
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('noneFailed.title'),
        message: t('noneFailed.message'),
      }
    : {
        icon: 'clipboard-text-clock-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      };

  return (
    <ListDetailScreen
      title={t('title')}
      headerAction={
        !onlyFailed && <DateRangeFilter value={range} onChange={setRange} />
      }
      filters={
        <>
          {!onlyFailed && <TypeFilter type={type} onChange={setType} />}
          {(failedCount > 0 || onlyFailed) && (
            <Banner
              tone={onlyFailed ? 'primary' : 'error'}
              icon={onlyFailed ? 'filter-variant' : undefined}
              message={
                onlyFailed
                  ? t('showingFailed')
                  : t('failedCount', {count: failedCount})
              }
              actionLabel={onlyFailed ? t('showAll') : t('showFailed')}
              onPress={() => setOnlyFailed(!onlyFailed)}
            />
          )}
        </>
      }
      query={syncingQuery}
      empty={empty}
      getSectionTitle={movement => format.formatDay(movement.handedOverAt)}
      renderRow={(movement, rowProps) => (
        <MovementRow movement={movement} {...rowProps} />
      )}
      selection={selection}
      renderDetail={movementId => <MovementDetail movementId={movementId} />}
      placeholder={{
        icon: 'clipboard-text-outline',
        title: t('choose.title'),
        message: t('choose.message'),
      }}
    />
  );
}
