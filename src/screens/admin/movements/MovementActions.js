import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  ReasonSheet,
  useToast,
} from '../../../components';
import {
  useApplyMovement,
  useDismissMovement,
  useReverseMovement,
} from '../../../queries/movements';

/** Apply and Dismiss for a rejected movement; Reverse for an applied one. */
export function MovementActions({movement}) {
  const {t} = useTranslation('adminMovements');
  const showToast = useToast();
  const [openAction, setOpenAction] = useState(null);
  const mutations = {
    apply: useApplyMovement(movement.id),
    dismiss: useDismissMovement(movement.id),
    reverse: useReverseMovement(movement.id),
  };

  const getSheetProps = action => ({
    visible: openAction === action,
    onClose: () => setOpenAction(null),
    title: t(`actions.${action}.title`),
    message: t(`actions.${action}.message`),
    confirmLabel: t(`actions.${action}.confirm`),
  });
  const getButtonProps = action => ({
    label: t(`actions.${action}.label`),
    onPress: () => setOpenAction(action),
  });
  const runAction = async (action, body) => {
    await mutations[action].mutateAsync(body);
    showToast(t(`actions.${action}.done`));
  };

  return (
    <>
      {movement.status === 'rejected' ? (
        <ButtonRow>
          <Button variant="secondary" {...getButtonProps('dismiss')} />
          <Button {...getButtonProps('apply')} />
        </ButtonRow>
      ) : (
        <Button
          variant="secondary"
          icon="undo"
          {...getButtonProps('reverse')}
        />
      )}
      <ConfirmSheet
        {...getSheetProps('apply')}
        icon="check"
        onConfirm={() => runAction('apply')}
      />
      {['dismiss', 'reverse'].map(action => (
        <ReasonSheet
          key={action}
          {...getSheetProps(action)}
          destructive
          onConfirm={reason => runAction(action, {reason})}
        />
      ))}
    </>
  );
}
