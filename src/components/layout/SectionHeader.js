import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {Row} from './Flex';

export function SectionHeader({
  title,
  action,
  trailing,
  variant = 'heading',
  style,
}) {
  return (
    <Row wrap style={[styles.header, style]}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'secondary' : 'default'}
        style={styles.title}>
        {title}
      </Text>
      {Boolean(trailing) && <Text color="secondary">{trailing}</Text>}
      {action && (
        <Button variant="text" compact {...action} style={styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: spacing.sm},
  title: {flexGrow: 1, flexShrink: 1},
  // The touch target overhangs the row, so the label lines up with the title and the gutter.
  action: {
    margin: -spacing.md,
    maxWidth: '100%',
  },
});
