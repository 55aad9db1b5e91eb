import {Vibration} from 'react-native';

// Android only: iOS vibrates for a fixed duration.
const SUCCESS_DURATION_MS = 40;

export const haptics = {
  notifySuccess() {
    Vibration.vibrate(SUCCESS_DURATION_MS);
  },
};
