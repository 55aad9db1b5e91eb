import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, ScrollView, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  radius,
  spacing,
  useReducedMotion,
} from '../../theme';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Flex';
import {MODAL_ORIENTATIONS} from '../layout/modalOrientations';
import {GroupedRowContext} from '../lists/ListRow';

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

function OpenSheet({
  onClose,
  title,
  label = title,
  footer,
  scroll = true,
  children,
}) {
  const {t} = useTranslation();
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
      customModalProps={{
        'aria-label': label,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: MODAL_ORIENTATIONS,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: insets.top + spacing.lg}],
        container: [
          styles.sheet,
          !scroll && styles.tall,
          {marginBottom, paddingBottom: Math.max(insets.bottom, spacing.lg)},
        ],
        draggableIcon: styles.handle,
      }}>
      <GroupedRowContext.Provider value={false}>
        {Boolean(title) && (
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('close')}
              onPress={() => onClose()}
            />
          </Row>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </GroupedRowContext.Provider>
    </RBSheet>
  );
}

/**
 * A modal sheet whose content is mounted only while `visible`. With `scroll={false}` it is tall
 * and holds a list. `label` names a sheet without a `title` for screen readers.
 */
export function BottomSheet({visible, ...sheetProps}) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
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
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs},
  fill: {flex: 1},
  scroller: {flexGrow: 0},
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));
