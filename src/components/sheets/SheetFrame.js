import {useEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  radius,
  spacing,
  useReducedMotion,
} from '../../theme';

const SLIDE_DISTANCE = 240;
const SLIDE_MS = 180;

// RBSheet can only animate to a fixed height, and these sheets are as high as their content.
function useSlideInMargin() {
  const isMotionReduced = useReducedMotion();
  const [margin] = useState(() => new Animated.Value(-SLIDE_DISTANCE));
  useEffect(() => {
    if (isMotionReduced === null) {
      return undefined;
    }
    const animation = Animated.timing(margin, {
      toValue: 0,
      duration: isMotionReduced ? 0 : SLIDE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, margin]);
  return margin;
}

/** A modal that rises from the bottom edge, and can be dragged away. */
export function SheetFrame({isTall, modalProps, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginBottom = useSlideInMargin();
  const sheetRef = useRef(null);
  // RBSheet's drag handler keeps the callbacks of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => sheetRef.current.open(), []);

  // RBSheet hides itself on a drag or a backdrop press, but only `visible` may close the sheet.
  function handleDismiss() {
    sheetRef.current?.open();
    onCloseRef.current();
  }

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={handleDismiss}
      customModalProps={modalProps}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: insets.top + spacing.lg}],
        container: [
          styles.sheet,
          isTall && styles.tall,
          {marginBottom, paddingBottom: Math.max(insets.bottom, spacing.lg)},
        ],
        draggableIcon: styles.handle,
      }}>
      {children}
    </RBSheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: {height: '88%'},
  handle: {width: 40, height: 4, backgroundColor: colors.track},
}));
