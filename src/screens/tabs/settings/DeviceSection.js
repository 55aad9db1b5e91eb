import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CardList, IconBadge, ListRow, SectionHeader} from '../../../components';
import {formatDeviceCode, joinParts} from '../../../formatting';
import {selectDevice} from '../../../store/deviceSlice';
import {selectServerUrl} from '../../../store/sessionSlice';
import {SyncRow} from './SyncRow';
import {UnbindRow} from './UnbindRow';

export function DeviceSection() {
  const {t} = useTranslation('settings');
  const device = useSelector(selectDevice);
  const serverUrl = useSelector(selectServerUrl);
  const isApproved = device?.status === 'approved';

  return (
    <>
      <SectionHeader variant="label" title={t('device.title')} />
      <CardList>
        {isApproved && (
          <ListRow
            leading={<IconBadge icon="warehouse" />}
            title={device.pointName}
            subtitle={joinParts(device.name, formatDeviceCode(device.id))}
          />
        )}
        <ListRow
          leading={<IconBadge icon="server-outline" />}
          title={t('device.server')}
          subtitle={serverUrl}
        />
        {isApproved && <SyncRow />}
        {isApproved && <UnbindRow device={device} />}
      </CardList>
    </>
  );
}
