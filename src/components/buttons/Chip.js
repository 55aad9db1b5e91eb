import {ScrollView} from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Row} from '../layout/Flex';

export function Chip({
  label,
  icon,
  trailingIcon,
  selected = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'default';
  return (
    <Touchable
      disabled={disabled}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        style={[styles.label, disabled && styles.disabledLabel]}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

/** A single choice among `options`. With `scroll`, the chips stay on one line. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  scroll = false,
  style,
}) {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="sm"
      wrap={!scroll}
      style={style}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return scroll ? <ChipScroller>{chips}</ChipScroller> : chips;
}

/** One line of chips that scrolls sideways. */
export function ChipScroller({children}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.fill, borderColor: colors.fill},
  disabled: {opacity: 0.45},
  label: {fontSize: 14, flexShrink: 1},
  disabledLabel: {textDecorationLine: 'line-through'},
  // The negative margin lets the chips scroll through the screen's gutter.
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  scrollerContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
