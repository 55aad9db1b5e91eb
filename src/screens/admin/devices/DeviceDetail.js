import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  Column,
  DetailGrid,
  IconBadge,
  Screen,
  Text,
} from '../../../components';
import {getDeviceState} from '../../../domain/deviceState';
import {formatDeviceCode, useFormat} from '../../../formatting';
import {useDevice} from '../../../queries/devices';
import {RecordLoader} from '../records/RecordLoader';
import {DeviceActions} from './DeviceActions';
import {DeviceStatePill} from './DeviceStatePill';
import {DEVICE_STATES} from './deviceStates';

export function DeviceScreen({route}) {
  return <DeviceDetail deviceId={route.params.deviceId} />;
}

export function DeviceDetail({deviceId}) {
  const {t} = useTranslation('admin');
  const query = useDevice(deviceId);
  const title = t('devices.detailTitle');
  return (
    <RecordLoader title={title} query={query}>
      {device => (
        <Screen
          title={title}
          footer={<DeviceActions device={device} />}
          onRefresh={query.refetch}>
          <DeviceHeading device={device} />
          <DeviceNotices device={device} />
          <DeviceFacts device={device} />
        </Screen>
      )}
    </RecordLoader>
  );
}

function DeviceHeading({device}) {
  return (
    <Card>
      <Column gap="sm" align="center">
        <IconBadge
          icon="tablet-cellphone"
          tone={DEVICE_STATES[getDeviceState(device)].tone}
          size={64}
        />
        <Text role="heading" variant="heading" align="center">
          {device.name}
        </Text>
        <DeviceStatePill device={device} />
      </Column>
    </Card>
  );
}

function DeviceNotices({device}) {
  const {t} = useTranslation('admin');
  const state = getDeviceState(device);
  return (
    <>
      {state === 'pending' && (
        <Banner
          tone="primary"
          message={t('devices.checkCode', {code: formatDeviceCode(device.id)})}
        />
      )}
      {state === 'unbindRequested' && (
        <Banner
          tone="primary"
          message={t('devices.unbindNotice', {pointName: device.pointName})}
        />
      )}
      {device.pendingCount > 0 && (
        <Banner
          icon="cloud-off-outline"
          message={t('devices.queuedNotice', {count: device.pendingCount})}
        />
      )}
    </>
  );
}

function DeviceFacts({device}) {
  const {t} = useTranslation('admin');
  const format = useFormat();
  return (
    <Card>
      <DetailGrid
        items={[
          {label: t('devices.point'), value: device.pointName},
          {label: t('devices.code'), value: formatDeviceCode(device.id)},
          {label: t('devices.requestedBy'), value: device.requestedByName},
          {
            label: t('devices.requestedAt'),
            value: format.formatDayTime(device.requestedAt),
          },
          device.lastSeenAt && {
            label: t('devices.lastSeen'),
            value: format.formatDayTime(device.lastSeenAt),
          },
          {
            label: t('devices.queued'),
            value: format.formatNumber(device.pendingCount),
          },
          device.rejectReason && {
            label: t('common:reason'),
            value: device.rejectReason,
            fullWidth: true,
          },
        ]}
      />
    </Card>
  );
}
