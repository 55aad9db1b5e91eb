import {useTranslation} from 'react-i18next';

import {IconBadge} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {Column} from '../layout/Flex';

export function ConfirmQuestion({title, message, icon, destructive}) {
  return (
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
  );
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  destructive,
  isConfirming,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  return (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={isConfirming}
        onPress={() => onConfirm()}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={() => onCancel()}
      />
    </>
  );
}
