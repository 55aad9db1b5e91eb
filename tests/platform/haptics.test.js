import {Vibration} from 'react-native';
import {haptics} from '../../src/platform/haptics';

test('a success vibrates once', () => {
  haptics.notifySuccess();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
