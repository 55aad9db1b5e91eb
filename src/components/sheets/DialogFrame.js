import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, radius, spacing} from '../../theme';

/** A modal in the centre of the space that the keyboard leaves. */
export function DialogFrame({isTall, modalProps, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const verticalPadding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xl,
  };
  return (
    <Modal visible transparent onRequestClose={() => onClose()} {...modalProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.centre, verticalPadding]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.dialog, isTall && styles.tall]}>{children}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {
    flexShrink: 1,
    width: 520,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: {height: 680},
}));
