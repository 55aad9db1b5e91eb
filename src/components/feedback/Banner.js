import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getErrorMessage} from '../../formatting';
import {MIN_TARGET_SIZE, radius, spacing, useAppTheme} from '../../theme';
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
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {Boolean(actionLabel) && (
        <Text variant="button" color={tone} align="right" style={styles.action}>
          {actionLabel}
        </Text>
      )}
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
  message: {flex: 1},
  action: {fontSize: 14, maxWidth: '40%'},
  inlineMessage: {flexShrink: 1},
});
