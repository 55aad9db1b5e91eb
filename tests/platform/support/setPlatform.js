import {Platform} from 'react-native';

const DEFAULT_OS = Platform.OS;

/** Sets `Platform.OS` for the current test. */
export function setPlatform(os) {
  Platform.OS = os;
}

afterEach(() => setPlatform(DEFAULT_OS));
