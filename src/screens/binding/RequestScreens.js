import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {isConnectionError} from '../../api/ApiError';
import {Banner, Button, Card, DetailGrid, ErrorBanner} from '../../components';
import {formatDeviceCode, useFormat} from '../../formatting';
import {
  useApproveOwnDevice,
  useDeviceStatusPolling,
} from '../../queries/binding';
import {selectDevice} from '../../store/deviceSlice';
import {selectIsAdmin} from '../../store/sessionSlice';
import {selectIsOnline} from '../../store/syncSlice';
import {DeviceStatusLayout, PendingMovementsBanner} from './BindingParts';

function RequestCard() {
  const {t} = useTranslation('binding');
  const format = useFormat();
  const device = useSelector(selectDevice);
  return (
    <Card>
      <DetailGrid
        items={[
          device.rejectReason && {
            label: t('common:reason'),
            value: device.rejectReason,
            fullWidth: true,
          },
          {label: t('details.point'), value: device.pointName},
          {label: t('details.deviceCode'), value: formatDeviceCode(device.id)},
          {label: t('details.requestedBy'), value: device.requestedByName},
          {
            label: t('details.requestedAt'),
            value: format.formatDayTime(device.requestedAt),
          },
        ]}
      />
    </Card>
  );
}

export function WaitingScreen() {
  const {t} = useTranslation('binding');
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useSelector(selectIsOnline);
  const polling = useDeviceStatusPolling();
  const approveDevice = useApproveOwnDevice();
  return (
    <DeviceStatusLayout
      icon="timer-sand"
      tone="warning"
      title={t('waiting.title')}
      message={isAdmin ? t('waiting.adminMessage') : t('waiting.message')}
      actions={
        <>
          <ErrorBanner error={approveDevice.error} />
          {isAdmin && (
            <Button
              label={t('waiting.approve')}
              loading={approveDevice.isPending}
              onPress={() => approveDevice.mutate()}
            />
          )}
          <Button
            variant="secondary"
            label={t('chooseAnother')}
            onPress={() => navigation.navigate('ChangePoint')}
          />
        </>
      }>
      <RequestCard />
      {(!isOnline || isConnectionError(polling.error)) && (
        <Banner icon="wifi-off" message={t('waiting.offline')} />
      )}
      <PendingMovementsBanner />
    </DeviceStatusLayout>
  );
}

export function RejectedScreen() {
  const {t} = useTranslation('binding');
  const navigation = useNavigation();
  return (
    <DeviceStatusLayout
      icon="close-octagon-outline"
      tone="error"
      title={t('rejected.title')}
      message={t('rejected.message')}
      actions={
        <Button
          label={t('rejected.requestAgain')}
          onPress={() => navigation.navigate('ChangePoint')}
        />
      }>
      <RequestCard />
      <PendingMovementsBanner />
    </DeviceStatusLayout>
  );
}
