import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  IconBadge,
  ListDetailScreen,
  ListRow,
  StatusPill,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {getDeviceState} from '../../../domain/deviceState';
import {formatDeviceCode, joinParts, useFormat} from '../../../formatting';
import {useDevices} from '../../../queries/devices';
import {selectDevice} from '../../../store/deviceSlice';
import {DeviceDetail} from './DeviceDetail';
import {DeviceStatePill} from './DeviceStatePill';
import {DEVICE_STATES} from './deviceStates';

export function DevicesScreen() {
  const {t} = useTranslation('admin');
  const search = useSearch();
  const selection = useDetailSelection('AdminDevice', 'deviceId');
  const devices = useDevices({q: search.term});

  return (
    <ListDetailScreen
      title={t('titles.devices')}
      search={search}
      searchPlaceholder={t('devices.search')}
      query={devices}
      getSectionTitle={device =>
        t(`devices.sections.${DEVICE_STATES[getDeviceState(device)].section}`)
      }
      empty={{
        icon: 'tablet-cellphone',
        title: t('devices.emptyTitle'),
        message: t('devices.emptyMessage'),
      }}
      renderRow={(device, rowProps) => (
        <DeviceRow device={device} {...rowProps} />
      )}
      selection={selection}
      renderDetail={deviceId => <DeviceDetail deviceId={deviceId} />}
      placeholder={{icon: 'tablet-cellphone', title: t('devices.choose')}}
    />
  );
}

function DeviceRow({device, ...rowProps}) {
  const {t} = useTranslation('admin');
  const format = useFormat();
  const isThisDevice = useSelector(selectDevice)?.id === device.id;
  const state = getDeviceState(device);
  const lastSeen =
    device.lastSeenAt && format.formatRelativeTime(device.lastSeenAt);
  const queuedPill = device.pendingCount > 0 && (
    <StatusPill
      tone="warning"
      icon="cloud-off-outline"
      label={t('devices.queuedCount', {count: device.pendingCount})}
    />
  );
  // The section title already names the pending and approved states.
  const pill = ['pending', 'approved'].includes(state) ? (
    queuedPill
  ) : (
    <DeviceStatePill device={device} />
  );
  return (
    <ListRow
      chevron={!pill}
      leading={
        <IconBadge icon="tablet-cellphone" tone={DEVICE_STATES[state].tone} />
      }
      title={
        isThisDevice
          ? t('devices.thisDevice', {name: device.name})
          : device.name
      }
      subtitle={joinParts(
        device.pointName,
        state === 'pending' ? formatDeviceCode(device.id) : lastSeen,
      )}
      trailing={pill}
      {...rowProps}
    />
  );
}
