import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Row} from '../layout/Flex';

const VISIBLE_MS = 3500;

const ShowToastContext = createContext(null);
const CurrentToastContext = createContext(null);

/** Returns `showToast(message, {icon})`. The default icon is a check mark. */
export function useToast() {
  return useContext(ShowToastContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (message, {icon = 'check-circle'} = {}) => setToast({message, icon}),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext.Provider value={showToast}>
      <CurrentToastContext.Provider value={toast}>
        {children}
      </CurrentToastContext.Provider>
    </ShowToastContext.Provider>
  );
}

/** Shows the current toast on the focused screen. It takes space in the layout, so it covers nothing. */
export function ToastOutlet({style}) {
  const toast = useContext(CurrentToastContext);
  // Start-up screens render outside a navigator, where useIsFocused throws.
  const isInNavigator = Boolean(useContext(NavigationContext));
  return toast && isInNavigator ? <Toast {...toast} style={style} /> : null;
}

function Toast({message, icon, style}) {
  const styles = useStyles();
  if (!useIsFocused()) {
    return null;
  }
  return (
    <View style={style}>
      <Row role="status" style={styles.toast}>
        <Icon name={icon} size={20} color="inverseOnSurface" />
        <Text
          variant="bodyStrong"
          color="inverseOnSurface"
          style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  toast: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
  },
  message: {flex: 1},
}));
