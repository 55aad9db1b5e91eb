import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmSheet, ErrorBanner, useToast} from '../../../components';

/**
 * Deactivates `record` after a confirmation, or reactivates it at once.
 * `kind` (catalog, points or operators) selects the texts, and `save` is the record's mutation.
 */
export function ActivationButton({kind, record, save}) {
  const {t} = useTranslation('admin');
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deactivateRecord() {
    await save.mutateAsync({active: false});
    showToast(t('common:saved'));
  }

  function reactivateRecord() {
    save.mutate(
      {active: true},
      {onSuccess: () => showToast(t('common:saved'))},
    );
  }

  return (
    <>
      {record.active ? (
        <Button
          variant="secondary"
          icon="pause-circle-outline"
          label={t(`activation.${kind}.deactivate`)}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <>
          <ErrorBanner error={save.error} />
          <Button
            variant="secondary"
            icon="play-circle-outline"
            label={t(`activation.${kind}.reactivate`)}
            loading={save.isPending}
            onPress={reactivateRecord}
          />
        </>
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="pause-circle-outline"
        title={t(`activation.${kind}.question`, {name: record.name})}
        message={t(`activation.${kind}.effect`)}
        confirmLabel={t(`activation.${kind}.confirm`)}
        onConfirm={deactivateRecord}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
