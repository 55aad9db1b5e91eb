import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

export function DiscardSheet({visible, onClose, onDiscard}) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      visible={visible}
      destructive
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
