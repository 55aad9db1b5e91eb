import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {Text} from '../../components';
import {CODE_LENGTH, extractCode} from '../../domain/signIn';
import {createThemedStyles, radius, spacing} from '../../theme';

// Leaves room for a pasted code that has spaces in or around it.
const MAX_TEXT_LENGTH = 32;

/** Boxed cells for the code. While `code` is empty they show `rejectedCode` as an error. */
export function CodeInput({code, rejectedCode, onChange}) {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const isRejected = Boolean(rejectedCode) && code === '';
  return (
    <CodeField
      aria-label={t('code.label')}
      autoFocus
      value={code}
      onChangeText={text => onChange(extractCode(text))}
      cellCount={CODE_LENGTH}
      maxLength={MAX_TEXT_LENGTH}
      inputMode="numeric"
      rootStyle={styles.cells}
      textInputStyle={styles.input}
      renderCell={({index, symbol, isFocused}) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            isFocused && styles.focused,
            isRejected && styles.rejected,
          ]}>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {isRejected ? rejectedCode[index] : symbol}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  cells: {gap: spacing.sm},
  // The input lies over the cells, which draw its text.
  input: {color: 'transparent'},
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  focused: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  rejected: {
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: tones.error.background,
  },
}));
