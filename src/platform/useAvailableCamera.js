import {useCameraDevices} from 'react-native-vision-camera';

/**
 * Returns a value for Camera's `device` prop. Some terminals have a single
 * camera, which then serves for both positions.
 * @param {'front'|'back'} position
 */
export function useAvailableCamera(position) {
  const devices = useCameraDevices();
  const hasPosition = devices.some(device => device.position === position);
  return hasPosition || devices.length === 0 ? position : devices[0];
}
