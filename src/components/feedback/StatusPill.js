import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {radius, spacing, useAppTheme, useIsLargeText} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Row} from '../layout/Flex';

const SYNC_STATE_PILLS = {
  queued: {icon: 'clock-outline', tone: 'warning'},
  sending: {icon: 'cloud-upload-outline', tone: 'primary'},
  sent: {icon: 'check', tone: 'success'},
  failed: {icon: 'alert-circle-outline', tone: 'error'},
};

export function StatusPill({label, tone = 'neutral', icon, style}) {
  const {tones} = useAppTheme();
  const iconSize = useIsLargeText() ? 22 : 14;
  // The outer row keeps the pill at its own width inside a column.
  return (
    <Row style={[styles.shrinkable, style]}>
      <Row
        gap="xs"
        style={[
          styles.pill,
          styles.shrinkable,
          {backgroundColor: tones[tone].background},
        ]}>
        {icon && <Icon name={icon} size={iconSize} color={tone} />}
        <Text variant="small" color={tone} style={styles.shrinkable}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function SyncBadge({state, style}) {
  const {t} = useTranslation();
  return (
    <StatusPill
      label={t(`syncStates.${state}`)}
      {...SYNC_STATE_PILLS[state]}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  shrinkable: {flexShrink: 1},
});
