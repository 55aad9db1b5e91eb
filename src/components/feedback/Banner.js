import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../formatting';
import {
  MIN_TARGET_SIZE,
  radius,
  spacing,
  useAppTheme,
  useIsLargeText,
} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Row} from '../layout/Flex';

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted notice. With `onPress` the whole banner is the button. */
export function Banner({
  tone = 'warning',
  icon,
  message,
  actionLabel,
  onPress,
  style,
  ...touchableProps
}) {
  const {tones} = useAppTheme();
  const isLargeText = useIsLargeText();
  const action = Boolean(actionLabel) && (
    <Text
      variant="button"
      color={tone}
      style={[styles.action, !isLargeText && styles.inlineAction]}>
      {actionLabel}
    </Text>
  );
  return (
    <Touchable
      accessible
      onPress={onPress}
      style={[styles.banner, {backgroundColor: tones[tone].background}, style]}
      {...touchableProps}>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
        size={20}
        color={tone}
      />
      <View style={styles.message}>
        <Text variant="captionStrong" color={tone}>
          {message}
        </Text>
        {isLargeText && action}
      </View>
      {!isLargeText && action}
      {onPress && !actionLabel && (
        <Icon name="chevron-right" size={20} color={tone} />
      )}
    </Touchable>
  );
}

export function ErrorBanner({error, style}) {
  const {t} = useTranslation();
  return error ? (
    <Banner
      role="alert"
      aria-live="assertive"
      tone="error"
      message={getErrorMessage(error, t)}
      style={style}
    />
  ) : null;
}

export function InlineError({message, style}) {
  if (!message) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="assertive" gap="xs" style={style}>
      <Icon name="alert-circle-outline" size={16} color="error" />
      <Text variant="captionStrong" color="error" style={styles.inlineMessage}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  message: {flex: 1, gap: spacing.xs},
  action: {fontSize: 14},
  inlineAction: {maxWidth: '40%', textAlign: 'right'},
  inlineMessage: {flexShrink: 1},
});
