import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Column, Row, StatusPill, Text} from '../../../components';
import {useFormat} from '../../../formatting';

const ACTION_APPEARANCES = {
  create: {tone: 'success', icon: 'plus'},
  update: {tone: 'primary', icon: 'pencil-outline'},
  unchanged: {tone: 'neutral', icon: 'equal'},
};

export function ImportActionPill({action}) {
  const {t} = useTranslation('adminImports');
  return (
    <StatusPill
      {...ACTION_APPEARANCES[action]}
      label={t(`actions.${action}`)}
    />
  );
}

export function ImportCounts({report}) {
  const format = useFormat();
  const counts = {
    create: report.createdCount,
    update: report.updatedCount,
    unchanged: report.unchangedCount,
  };
  return (
    <Card>
      <Row wrap>
        {Object.entries(counts).map(([action, count]) => (
          <Column
            key={action}
            accessible
            gap="xs"
            align="center"
            style={styles.count}>
            <Text variant="title">{format.formatNumber(count)}</Text>
            <Row>
              <ImportActionPill action={action} />
            </Row>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({count: {flexGrow: 1}});
