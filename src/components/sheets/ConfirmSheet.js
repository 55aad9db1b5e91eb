import {useState} from 'react';

import {ErrorBanner} from '../feedback/Banner';
import {BottomSheet} from './BottomSheet';
import {ConfirmButtons, ConfirmQuestion} from './ConfirmContent';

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
          <ConfirmButtons
            confirmLabel={confirmLabel}
            cancelLabel={cancelLabel}
            destructive={destructive}
            isConfirming={isConfirming}
            onConfirm={handleConfirm}
            onCancel={onClose}
          />
        </>
      }>
      <ConfirmQuestion
        title={title}
        message={message}
        icon={icon}
        destructive={destructive}
      />
      {children}
    </BottomSheet>
  );
}

/** Asks before an action. It closes when `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmSheet({visible, ...sheetProps}) {
  return visible ? <OpenConfirmSheet {...sheetProps} /> : null;
}
