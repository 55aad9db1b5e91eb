import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  ErrorBanner,
  ReasonSheet,
  useToast,
} from '../../../components';
import {getDeviceState} from '../../../domain/deviceState';
import {
  useDecideDevice,
  useDeclineUnbindRequest,
} from '../../../queries/devices';

const ACTIONS_BY_STATE = {
  pending: ['reject', 'approve'],
  unbindRequested: ['keep', 'unbind'],
  approved: ['revoke'],
  rejected: ['approve'],
  revoked: ['approve'],
};

/** The decisions that the device's state allows, with their confirmation sheets. */
export function DeviceActions({device}) {
  const {t} = useTranslation('admin');
  const showToast = useToast();
  const approval = useDecideDevice(device.id);
  const confirmedDecision = useDecideDevice(device.id);
  const unbindRefusal = useDeclineUnbindRequest(device.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const buttons = {
    approve: {
      loading: approval.isPending,
      onPress: () =>
        approval.mutate(
          {decision: 'approve'},
          {onSuccess: () => showToast(t('devices.approvedToast'))},
        ),
    },
    keep: {
      variant: 'secondary',
      loading: unbindRefusal.isPending,
      onPress: () => unbindRefusal.mutate(),
    },
    reject: {variant: 'secondary', onPress: () => setOpenSheet('reject')},
    unbind: {onPress: () => setOpenSheet('revoke')},
    revoke: {
      variant: 'dangerText',
      icon: 'cancel',
      onPress: () => setOpenSheet('revoke'),
    },
  };
  const state = getDeviceState(device);
  const removal = state === 'unbindRequested' ? 'unbind' : 'revoke';

  return (
    <>
      <ErrorBanner error={approval.error ?? unbindRefusal.error} />
      <ButtonRow>
        {ACTIONS_BY_STATE[state].map(action => (
          <Button
            key={action}
            label={t(`devices.actions.${action}`)}
            {...buttons[action]}
          />
        ))}
      </ButtonRow>
      <ReasonSheet
        destructive
        visible={openSheet === 'reject'}
        title={t('devices.rejectTitle')}
        message={t('devices.rejectMessage')}
        confirmLabel={t('devices.rejectConfirm')}
        onConfirm={reason =>
          confirmedDecision.mutateAsync({decision: 'reject', reason})
        }
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'revoke'}
        icon="link-variant-off"
        title={t('devices.revokeTitle', {
          name: device.name,
          pointName: device.pointName,
        })}
        message={t('devices.revokeMessage')}
        confirmLabel={t(`devices.confirmations.${removal}`)}
        onConfirm={() => confirmedDecision.mutateAsync({decision: 'revoke'})}
        onClose={closeSheet}
      />
    </>
  );
}
