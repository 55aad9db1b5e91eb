import {StyleSheet} from 'react-native';
import {ProgressBar, Row, Text, Touchable} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {MIN_TARGET_SIZE, spacing} from '../../../theme';

/** A labelled percentage over its bar, which opens the list behind it. */
export function ShareRow({label, detail, share, tone, onPress}) {
  const percent = useFormat().formatPercent(share);
  return (
    <Touchable
      aria-label={joinParts(label, percent, detail)}
      onPress={onPress}
      style={styles.row}>
      <Row gap="sm" align="baseline">
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
        <Text variant="captionStrong" align="right" style={styles.percent}>
          {percent}
        </Text>
      </Row>
      <ProgressBar progress={share} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: spacing.xs},
  label: {flex: 1},
  percent: {minWidth: 36},
});
