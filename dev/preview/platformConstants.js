import {Platform} from 'react-native';

// react-native-gifted-charts reads this on import; react-native-web omits it.
Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};
