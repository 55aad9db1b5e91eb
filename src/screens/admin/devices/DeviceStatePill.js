import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../components';
import {getDeviceState} from '../../../domain/deviceState';
import {DEVICE_STATES} from './deviceStates';

export function DeviceStatePill({device}) {
  const {t} = useTranslation('admin');
  const state = getDeviceState(device);
  const {tone, icon} = DEVICE_STATES[state];
  return (
    <StatusPill tone={tone} icon={icon} label={t(`devices.states.${state}`)} />
  );
}
