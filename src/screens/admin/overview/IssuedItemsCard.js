import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, Text} from '../../../components';
import {ColumnChart} from '../../../components/charts/ColumnChart';
import {useFormat} from '../../../formatting';
import {useIsWide} from '../../../theme';

export function IssuedItemsCard({days, pointId}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  const title = t('overview.issuedItems');
  const columns = days.map(({day, qty}) => ({
    label: format.formatWeekday(day),
    value: qty,
  }));
  const values = columns.map(({label, value}) => `${label} ${value}`);

  if (days.every(({qty}) => qty === 0)) {
    return (
      <Card title={title}>
        <Text color="secondary">
          {t('assignments.recently_issued.emptyMessage')}
        </Text>
      </Card>
    );
  }

  return (
    <Card
      title={title}
      aria-label={`${title}: ${values.join(', ')}`}
      onPress={() =>
        navigation.navigate('AdminAssignments', {
          scope: 'recently_issued',
          pointId,
        })
      }>
      <ColumnChart
        columns={columns}
        height={isWide ? 260 : 132}
        formatValue={format.formatNumber}
      />
    </Card>
  );
}
