import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, StatusPill} from '../../../components';
import {summarizeSyncStatus} from '../../../domain/syncState';
import {getErrorMessage} from '../../../formatting';
import {useSyncNow} from '../../../queries/sync';
import {selectSyncStatus} from '../../../store/syncSlice';

function getPillProps(status, t) {
  const {isOnline, pendingCount, failedCount} = status;
  const pills = {
    pending: {
      tone: 'warning',
      icon: isOnline ? 'cloud-upload-outline' : 'cloud-off-outline',
      label: t('sync.pending', {count: pendingCount}),
    },
    failed: {
      tone: 'error',
      icon: 'alert-circle-outline',
      label: t('sync.failed', {count: failedCount}),
    },
    offline: {
      tone: 'warning',
      icon: 'cloud-off-outline',
      label: t('sync.offline'),
    },
    delayed: {
      tone: 'warning',
      icon: 'cloud-off-outline',
      label: t('sync.delayed'),
    },
    synced: {
      tone: 'success',
      icon: 'cloud-check-outline',
      label: t('sync.synced'),
    },
  };
  return pills[summarizeSyncStatus(status)];
}

export function SyncPill({style}) {
  const {t} = useTranslation('home');
  return (
    <StatusPill
      {...getPillProps(useSelector(selectSyncStatus), t)}
      style={style}
    />
  );
}

export function SyncBanners() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {isOnline, failedCount, errorCode} = useSelector(selectSyncStatus);
  const syncNow = useSyncNow();
  const isStorageError = errorCode === 'storage_failed';
  return (
    <>
      {!isOnline && <Banner icon="wifi-off" message={t('banners.offline')} />}
      {isOnline && errorCode && (
        <Banner
          icon="cloud-alert-outline"
          message={
            isStorageError
              ? getErrorMessage({code: errorCode}, t)
              : t('banners.delayed')
          }
          actionLabel={t('common:retry')}
          onPress={() => syncNow.mutate()}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="error"
          message={t('banners.failed', {count: failedCount})}
          onPress={() => navigation.navigate('History')}
        />
      )}
    </>
  );
}
