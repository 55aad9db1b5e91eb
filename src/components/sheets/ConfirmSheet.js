import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconBadge} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {ErrorBanner} from '../feedback/Banner';
import {Column} from '../layout/Flex';
import {BottomSheet} from './BottomSheet';

function OpenConfirmSheet({
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon,
  children,
}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState(null);

  async function handleConfirm() {
    setIsConfirming(true);
    setError(null);
    try {
      await onConfirm();
      onClose();
    } catch (confirmError) {
      setError(confirmError);
    } finally {
      setIsConfirming(false);
    }
  }

  return (
    <BottomSheet
      visible
      label={title}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={isConfirming}
            onPress={handleConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={() => onClose()}
          />
        </>
      }>
      <Column gap="sm" align="center">
        <IconBadge
          icon={icon ?? (destructive ? 'alert-outline' : 'help')}
          tone={destructive ? 'error' : 'primary'}
          size={64}
        />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </BottomSheet>
  );
}

/** Asks before an action. It closes when `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmSheet({visible, ...sheetProps}) {
  return visible ? <OpenConfirmSheet {...sheetProps} /> : null;
}
