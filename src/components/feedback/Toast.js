import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {contentWidths, createThemedStyles, radius, spacing} from '../../theme';
import {Text} from '../basics/Text';

const VISIBLE_MS = 3500;
// Clears the tab bar and a pinned action bar.
const BOTTOM_OFFSET = 92;

const ToastContext = createContext(null);

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback(message => setToast({message}), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
          <View role="status" style={styles.toast}>
            <Text variant="bodyStrong" color="inverseOnSurface">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext.Provider>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: contentWidths.narrow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
  },
}));
