import {createThemedStyles, MIN_TARGET_SIZE, radius} from '../../theme';
import {Icon} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';

const ICON_COLORS = {
  plain: 'default',
  outlined: 'default',
  filled: 'onFill',
  onCamera: 'onCamera',
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  iconSize = 24,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      <Icon name={icon} size={iconSize} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  filled: {backgroundColor: colors.fill},
  disabled: {opacity: 0.4},
}));
