import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Icon, Row, Text} from '../../components';
import {isFullyEquipped, listKitGaps} from '../../domain/kit';
import {createThemedStyles, radius, spacing} from '../../theme';

const GAP_CAUSES = ['missing', 'overdue'];

/** What the employee lacks, with the button that issues all of it. */
export function KitStatus({equipment, onIssueKit}) {
  const {t} = useTranslation('movement');
  const styles = useStyles();
  const gaps = listKitGaps(equipment);

  if (!equipment.employee.active) {
    return (
      <Banner
        icon="account-off-outline"
        message={t('problems.employeeInactive')}
      />
    );
  }
  if (gaps.length === 0) {
    return isFullyEquipped(equipment) ? (
      <Banner
        tone="success"
        icon="shield-check-outline"
        message={t('kit.complete')}
      />
    ) : null;
  }

  function renderGaps(cause) {
    const names = gaps
      .filter(gap => gap.cause === cause)
      .map(gap => gap.item.name);
    return (
      names.length > 0 && (
        <Text key={cause} variant="captionStrong" color="warning">
          {t(`kit.gaps.${cause}`, {names: names.join(', ')})}
        </Text>
      )
    );
  }

  return (
    <View style={styles.panel}>
      <Row>
        <Icon name="shield-alert-outline" color="warning" />
        <View style={styles.gaps}>{GAP_CAUSES.map(renderGaps)}</View>
      </Row>
      <Button
        compact
        label={t('kit.issue', {count: gaps.length})}
        onPress={onIssueKit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: theme.tones.warning.background,
  },
  gaps: {flex: 1, gap: spacing.xs},
}));
