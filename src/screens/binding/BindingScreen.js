import {useSelector} from 'react-redux';
import {selectDeviceStatus, selectHasSnapshot} from '../../store/deviceSlice';
import {InactivePointScreen, PreparingScreen} from './ApprovedDeviceScreens';
import {PointBindingScreen} from './PointBindingScreen';
import {RejectedScreen, WaitingScreen} from './RequestScreens';

/** Shows what keeps this device from recording movements. */
export function BindingScreen() {
  const status = useSelector(selectDeviceStatus);
  const hasSnapshot = useSelector(selectHasSnapshot);
  switch (status) {
    case 'pending':
      return <WaitingScreen />;
    case 'rejected':
      return <RejectedScreen />;
    case 'approved':
      return hasSnapshot ? <InactivePointScreen /> : <PreparingScreen />;
    default:
      return <PointBindingScreen />;
  }
}
