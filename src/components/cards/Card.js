import {createThemedStyles, radius, spacing} from '../../theme';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export const CARD_PADDING = 14;

export function Card({
  title,
  selected = false,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.card, selected && styles.selected, style]}
      {...touchableProps}>
      {Boolean(title) && (
        <Text variant="label" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: spacing.md,
    padding: CARD_PADDING,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // The padding gives up what the border gains, so the content does not move.
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    padding: CARD_PADDING - 1,
  },
}));
