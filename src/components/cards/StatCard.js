import {StyleSheet, useWindowDimensions} from 'react-native';

import {getMaxFontScale, spacing, textStyles} from '../../theme';
import {IconBadge} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {Row} from '../layout/Flex';
import {Card} from './Card';

export function StatCard({value, label, icon, tone, onPress, style}) {
  const {fontScale} = useWindowDimensions();
  const valueScale = Math.min(fontScale, getMaxFontScale('display'));
  const lineHeight = textStyles.display.lineHeight * Math.max(valueScale, 1);
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, style]}>
      {/* An icon that does not fit beside a long value wraps out of sight. */}
      <Row
        gap="xs"
        justify="space-between"
        wrap
        style={[styles.valueLine, {maxHeight: lineHeight}]}>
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
  valueLine: {overflow: 'hidden'},
  value: {flexShrink: 1, fontSize: 23},
});
