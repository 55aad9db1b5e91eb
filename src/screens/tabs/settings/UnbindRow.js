import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ConfirmSheet, IconBadge, ListRow} from '../../../components';
import {
  useCancelUnbindRequest,
  useRequestUnbind,
} from '../../../queries/binding';
import {selectSyncStatus} from '../../../store/syncSlice';

export function UnbindRow({device}) {
  const {t} = useTranslation('settings');
  const {pendingCount} = useSelector(selectSyncStatus);
  const requestUnbind = useRequestUnbind();
  const cancelRequest = useCancelUnbindRequest();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isRequested = Boolean(device.unbindRequestedAt);
  const isBlocked = pendingCount > 0;

  return (
    <>
      {isRequested ? (
        <ListRow
          leading={<IconBadge icon="timer-sand" tone="warning" />}
          title={t('unbind.requested')}
          subtitle={t('unbind.requestedHint')}
          chevron
          onPress={() => setOpenSheet('withdraw')}
        />
      ) : (
        <ListRow
          leading={
            <IconBadge
              icon="link-variant-off"
              tone={isBlocked ? 'neutral' : 'primary'}
            />
          }
          title={t('unbind.title')}
          subtitle={isBlocked ? t('unbind.blocked') : t('unbind.hint')}
          chevron={!isBlocked}
          onPress={isBlocked ? undefined : () => setOpenSheet('request')}
        />
      )}
      <ConfirmSheet
        visible={openSheet === 'request'}
        onClose={closeSheet}
        icon="link-variant-off"
        title={t('unbind.confirmTitle')}
        message={t('unbind.confirmMessage', {pointName: device.pointName})}
        confirmLabel={t('unbind.confirm')}
        onConfirm={() => requestUnbind.mutateAsync()}
      />
      <ConfirmSheet
        visible={openSheet === 'withdraw'}
        onClose={closeSheet}
        icon="link-variant"
        title={t('unbind.withdrawTitle')}
        message={t('unbind.withdrawMessage', {pointName: device.pointName})}
        confirmLabel={t('unbind.withdraw')}
        cancelLabel={t('unbind.keepWaiting')}
        onConfirm={() => cancelRequest.mutateAsync()}
      />
    </>
  );
}
