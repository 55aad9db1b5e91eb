import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  spacing,
  useIsLargeText,
} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {CARD_PADDING} from '../cards/Card';
import {Row} from '../layout/Flex';

/** True inside a GroupedRow, where the row brings its own padding; a Card already has some. */
export const GroupedRowContext = createContext(false);

const SELECTION_ICONS = {
  radio: {checked: 'check-circle', unchecked: 'circle-outline'},
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
};

export function SelectionMark({checked, role = 'radio'}) {
  const icons = SELECTION_ICONS[role];
  return (
    <Icon
      name={checked ? icons.checked : icons.unchecked}
      color={checked ? 'primary' : 'secondary'}
    />
  );
}

/** Large text moves `trailing` below the title; `mark`, an icon, stays at the row's end. */
export function ListRow({
  title,
  subtitle,
  subtitleColor = 'secondary',
  leading,
  trailing,
  mark,
  action,
  chevron = false,
  selected = false,
  checked,
  role = checked === undefined ? undefined : 'radio',
  muted = false,
  disabled = false,
  children,
  style,
  ...touchableProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isGrouped = useContext(GroupedRowContext);
  const isLargeText = useIsLargeText();
  return (
    <View style={[selected && styles.selected, style]}>
      <View style={styles.line}>
        <Touchable
          role={role}
          aria-checked={checked}
          accessibilityHint={selected ? t('selected') : undefined}
          disabled={disabled}
          style={[
            styles.main,
            isGrouped && styles.padded,
            disabled && styles.disabled,
          ]}
          {...touchableProps}>
          {leading}
          <View style={styles.texts}>
            <Text
              variant="label"
              color={muted ? 'secondary' : 'default'}
              style={muted && styles.muted}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color={subtitleColor}>
                {subtitle}
              </Text>
            )}
            {isLargeText && trailing}
          </View>
          {!isLargeText && trailing ? (
            <Row gap="sm" style={styles.trailing}>
              {trailing}
            </Row>
          ) : null}
          {mark}
          {checked !== undefined && (
            <SelectionMark checked={checked} role={role} />
          )}
          {chevron && (
            <Icon
              name="chevron-right"
              size={20}
              color="secondary"
              style={styles.chevron}
            />
          )}
        </Touchable>
        {action ? (
          <View style={isGrouped ? styles.groupedAction : styles.action}>
            {action}
          </View>
        ) : null}
      </View>
      {children ? (
        <View style={[styles.details, isGrouped && styles.groupedDetails]}>
          {children}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  line: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  padded: {minHeight: 56, paddingHorizontal: CARD_PADDING, paddingVertical: 11},
  selected: {backgroundColor: tones.primary.background},
  muted: {fontStyle: 'italic'},
  disabled: {opacity: 0.5},
  texts: {flex: 1},
  trailing: {maxWidth: '42%'},
  chevron: {marginHorizontal: -spacing.xs},
  action: {paddingLeft: spacing.md},
  groupedAction: {paddingRight: CARD_PADDING},
  details: {gap: spacing.sm, paddingTop: spacing.md},
  groupedDetails: {
    paddingTop: 0,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: spacing.md,
  },
}));
