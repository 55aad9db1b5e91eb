import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {isConnectionError} from '../../api/ApiError';
import {getErrorMessage} from '../../formatting';
import {contentWidths, spacing} from '../../theme';
import {IconBadge} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {Column} from '../layout/Flex';

/** An empty, denied or waiting state: what happened, and what to do next. */
export function StateView({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  large = false,
  children,
  style,
}) {
  return (
    <Column align="center" style={[styles.state, large && styles.large, style]}>
      <IconBadge icon={icon} tone={tone} size={96} />
      <Column gap={large ? 'sm' : 'xs'} style={styles.block}>
        <Text
          variant={large ? 'display' : 'heading'}
          role="heading"
          align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </Column>
  );
}

export function ErrorState({error, onRetry, style}) {
  const {t} = useTranslation();
  const appearance = isConnectionError(error)
    ? {
        icon: 'wifi-off',
        tone: 'warning',
        title: t('states.offlineTitle'),
        message: t('states.offlineMessage'),
      }
    : {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: t('states.errorTitle'),
        message: getErrorMessage(error, t),
      };
  const action = onRetry && {
    label: t('retry'),
    icon: 'refresh',
    variant: 'secondary',
    onPress: () => onRetry(),
  };
  return <StateView {...appearance} action={action} style={style} />;
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: contentWidths.narrow,
    alignSelf: 'center',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  large: {paddingVertical: spacing.sm, paddingHorizontal: 0},
  block: {alignSelf: 'stretch'},
  action: {minWidth: 220, maxWidth: '100%', marginTop: spacing.xs},
});
