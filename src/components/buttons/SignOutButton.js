import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useSignOut} from '../../queries/session';
import {selectSyncStatus} from '../../store/syncSlice';
import {ErrorBanner} from '../feedback/Banner';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {Button} from './Button';

/** Signs out at once, or after a warning while movements are queued. */
export function SignOutButton(buttonProps) {
  const {t} = useTranslation('auth');
  const {pendingCount} = useSelector(selectSyncStatus);
  const signOut = useSignOut();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <>
      {!isWarningOpen && <ErrorBanner error={signOut.error} />}
      <Button
        variant="text"
        label={t('signOut.action')}
        loading={signOut.isPending}
        onPress={() =>
          pendingCount > 0 ? setIsWarningOpen(true) : signOut.mutate()
        }
        {...buttonProps}
      />
      <ConfirmSheet
        visible={isWarningOpen}
        onClose={() => setIsWarningOpen(false)}
        destructive
        icon="cloud-alert-outline"
        title={t('signOut.warningTitle', {count: pendingCount})}
        message={t('signOut.warningMessage')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={() => signOut.mutateAsync()}
      />
    </>
  );
}
