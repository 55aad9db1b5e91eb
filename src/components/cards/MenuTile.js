import {StyleSheet, View} from 'react-native';

import {IconBadge} from '../basics/IconBadge';
import {Text} from '../basics/Text';
import {StatusPill} from '../feedback/StatusPill';
import {Row} from '../layout/Flex';
import {Card} from './Card';

export function MenuTile({
  title,
  subtitle,
  icon,
  accent = 'blue',
  badge,
  onPress,
  style,
}) {
  const label = [title, subtitle, badge?.label].filter(Boolean).join(', ');
  return (
    <Card aria-label={label} onPress={onPress} style={[styles.tile, style]}>
      <Row gap="xs" align="flex-start" justify="space-between">
        <IconBadge icon={icon} accent={accent} />
        {badge ? <StatusPill {...badge} /> : null}
      </Row>
      <View>
        <Text variant="button" style={styles.title}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  title: {fontSize: 15},
});
