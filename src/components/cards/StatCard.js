import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';
import {IconBadge} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {Row} from '../layout/Flex';
import {Card} from './Card';

export function StatCard({value, label, icon, tone, onPress, style}) {
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, style]}>
      <Row gap="xs" justify="space-between">
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </Text>
        <IconBadge icon={icon} tone={tone} size={32} />
      </Row>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, padding: spacing.md},
  value: {flexShrink: 1, fontSize: 24},
});
