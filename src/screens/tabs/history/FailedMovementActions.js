import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  ErrorBanner,
} from '../../../components';
import {useArchiveMovement, useRetryMovement} from '../../../queries/history';

export function FailedMovementActions({movement}) {
  const {t} = useTranslation('history');
  const retry = useRetryMovement();
  const archive = useArchiveMovement();
  const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);
  return (
    <>
      <ErrorBanner error={retry.error} />
      <ButtonRow>
        {movement.canArchive && (
          <Button
            variant="secondary"
            icon="archive-outline"
            label={t('archive.action')}
            onPress={() => setIsArchiveSheetOpen(true)}
          />
        )}
        <Button
          variant={movement.archival ? 'secondary' : 'primary'}
          icon="refresh"
          label={t('detail.retry')}
          loading={retry.isPending}
          onPress={() => retry.mutate(movement.id)}
        />
      </ButtonRow>
      <ConfirmSheet
        visible={isArchiveSheetOpen}
        icon="archive-outline"
        title={t('archive.title')}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        onConfirm={() => archive.mutateAsync(movement.id)}
        onClose={() => setIsArchiveSheetOpen(false)}
      />
    </>
  );
}
