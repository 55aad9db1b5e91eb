/** Supplies what a phone reports and react-native-web does not. */
import {Dimensions, Platform} from 'react-native';

// react-native-gifted-charts reads this on import.
Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};

// The screenshots set `previewFontScale`, which takes effect at the next resize.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = window.previewFontScale ?? 1;
});
