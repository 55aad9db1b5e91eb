import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {getErrorMessage, useFormat} from '../../../formatting';

const EXPLAINED_SERVER_STATUSES = ['rejected', 'dismissed', 'reversed'];

export function StatusBanners({movement}) {
  const {t} = useTranslation('history');
  const format = useFormat();
  const {syncState, serverStatus, serverError, archival} = movement;
  return (
    <>
      {syncState === 'failed' && (
        <Banner tone="error" message={getErrorMessage(serverError, t)} />
      )}
      {movement.isStalled && <Banner message={t('detail.stalled')} />}
      {syncState === 'queued' && !movement.isStalled && (
        <Banner icon="clock-outline" message={t('detail.queued')} />
      )}
      {movement.canArchive && (
        <Banner tone="primary" message={t('detail.unstored')} />
      )}
      {archival && (
        <Banner
          tone="primary"
          icon="archive-outline"
          message={t('detail.archived', {
            name: archival.operatorName,
            date: format.formatDateTime(archival.archivedAt),
          })}
        />
      )}
      {EXPLAINED_SERVER_STATUSES.includes(serverStatus) && (
        <Banner
          tone="primary"
          message={t(`detail.serverStatuses.${serverStatus}`)}
        />
      )}
    </>
  );
}
