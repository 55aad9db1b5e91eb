import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconBadge, IconButton, InlineError, ListRow} from '../../../components';
import {summarizeSyncStatus} from '../../../domain/syncState';
import {getErrorMessage, useFormat} from '../../../formatting';
import {useSyncNow} from '../../../queries/sync';
import {selectSyncStatus} from '../../../store/syncSlice';

function describeSyncStatus(status, t) {
  const disconnected = {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: t('sync.disconnected'),
  };
  const descriptions = {
    pending: {
      icon: 'cloud-clock-outline',
      tone: 'warning',
      title: t('sync.pending', {count: status.pendingCount}),
    },
    failed: {
      icon: 'cloud-alert-outline',
      tone: 'error',
      title: t('history:failedCount', {count: status.failedCount}),
    },
    offline: disconnected,
    delayed: disconnected,
    synced: {
      icon: 'cloud-check-outline',
      tone: 'success',
      title: t('sync.synced'),
    },
  };
  return descriptions[summarizeSyncStatus(status)];
}

export function SyncRow() {
  const {t} = useTranslation('settings');
  const format = useFormat();
  const status = useSelector(selectSyncStatus);
  const syncNow = useSyncNow();
  const {icon, tone, title} = describeSyncStatus(status, t);
  const {isOnline, snapshotAt, errorCode} = status;

  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={title}
      subtitle={
        snapshotAt
          ? t('sync.lastSync', {time: format.formatDayTime(snapshotAt)})
          : t('sync.never')
      }
      action={
        isOnline && (
          <IconButton
            icon="sync"
            variant="outlined"
            label={t('sync.syncNow')}
            disabled={syncNow.isPending}
            onPress={() => syncNow.mutate()}
          />
        )
      }>
      {isOnline && errorCode && (
        <InlineError message={getErrorMessage({code: errorCode}, t)} />
      )}
    </ListRow>
  );
}
