import {CONTROL_HEIGHT, createThemedStyles, radius, spacing} from '../../theme';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {InlineError} from '../feedback/Banner';
import {Column} from '../layout/Flex';

/** A label above a control, and its error or hint below. */
export function Field({label, hint, error, children, style}) {
  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      <InlineError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The outlined box of a text input or a picker. */
export function FieldBox({
  isFocused = false,
  hasError = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
