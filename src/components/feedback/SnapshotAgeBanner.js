import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useFormat} from '../../formatting';
import {selectSyncStatus} from '../../store/syncSlice';
import {Banner} from './Banner';

/** Says how old the local data is while the device is offline. */
export function SnapshotAgeBanner() {
  const {t} = useTranslation('identification');
  const format = useFormat();
  const {isOnline, snapshotAt} = useSelector(selectSyncStatus);

  if (isOnline || !snapshotAt) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={t('snapshotAge', {age: format.formatRelativeTime(snapshotAt)})}
    />
  );
}
