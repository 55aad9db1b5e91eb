import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

/** Returns the texts and appearance of the question that precedes discarding changes. */
export function useDiscardPrompt() {
  const {t} = useTranslation();
  return {
    destructive: true,
    icon: 'pencil-off-outline',
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
  };
}

export function DiscardSheet({visible, onClose, onDiscard}) {
  const prompt = useDiscardPrompt();
  return (
    <ConfirmSheet
      {...prompt}
      visible={visible}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
