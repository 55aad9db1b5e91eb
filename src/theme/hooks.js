import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';

import {
  LARGE_TEXT_MIN_SCALE,
  TABLET_MIN_SIDE,
  WIDE_LAYOUT_MIN_WIDTH,
} from './metrics';

/** @returns {typeof import('./themes').lightTheme} */
export function useAppTheme() {
  return useTheme();
}

/** Returns a hook that gives the style sheet of `buildStyles(theme)` for the current theme. */
export function createThemedStyles(buildStyles) {
  return function useStyles() {
    const theme = useAppTheme();
    return useMemo(() => StyleSheet.create(buildStyles(theme)), [theme]);
  };
}

export function useIsWide() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Unlike `useIsWide`, this does not change when the device is rotated. */
export function useIsTablet() {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}

/** Returns the system's reduce-motion setting, or null until it has been read. */
export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(null);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
