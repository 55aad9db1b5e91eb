import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CONTROL_HEIGHT,
  createThemedStyles,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  useIsLargeText,
} from '../../theme';
import {Icon} from '../basics/Icon';
import {Spinner} from '../basics/Spinner';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Column, Row} from '../layout/Flex';

const VARIANTS = {
  primary: {container: 'filled', color: 'onFill'},
  secondary: {container: 'outlined', color: 'default'},
  danger: {container: 'danger', color: 'onFill'},
  inverse: {container: 'inverse', color: 'fill'},
  text: {container: 'bare', color: 'primary'},
  dangerText: {container: 'bare', color: 'error'},
  onCamera: {container: 'bare', color: 'onCamera'},
};

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  compact = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  // Large text needs the icon's width to stay on one line.
  const showsIcon = !useIsLargeText() && Boolean(icon) && !loading;
  const isDisabled = disabled || Boolean(disabledReason);
  const {container} = VARIANTS[variant];
  const color = isDisabled ? 'secondary' : VARIANTS[variant].color;
  return (
    <Column gap="sm" style={style}>
      {Boolean(disabledReason) && (
        <Text
          variant="caption"
          color="secondary"
          align="center"
          accessibilityLiveRegion="polite">
          {disabledReason}
        </Text>
      )}
      <Touchable
        aria-label={label}
        aria-busy={loading}
        disabled={isDisabled || loading}
        style={[
          styles.button,
          styles[container],
          compact && styles.compact,
          isDisabled && container !== 'bare' && styles.disabled,
        ]}
        {...touchableProps}>
        {loading && <Spinner color={color} aria-hidden />}
        {showsIcon && <Icon name={icon} size={22} color={color} />}
        <Text
          variant="button"
          color={color}
          align="center"
          style={[styles.label, compact && styles.compactLabel]}>
          {label}
        </Text>
      </Touchable>
    </Column>
  );
}

/** Puts buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({children, style}) {
  return (
    <Row gap="sm" align="flex-end" wrap style={style}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={rowStyles.cell}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const rowStyles = StyleSheet.create({
  cell: {flexGrow: 1, minWidth: 92, maxWidth: '100%'},
});

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  filled: {backgroundColor: colors.fill},
  danger: {backgroundColor: colors.dangerFill},
  inverse: {backgroundColor: colors.onFill},
  outlined: {backgroundColor: colors.surface, borderColor: colors.outline},
  bare: {minHeight: MIN_TARGET_SIZE},
  compact: {minHeight: MIN_TARGET_SIZE},
  disabled: {backgroundColor: colors.outline},
  label: {flexShrink: 1},
  compactLabel: {fontSize: 15},
}));
