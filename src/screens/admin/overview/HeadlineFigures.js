import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Grid, StatCard} from '../../../components';
import {getEquippedShare} from '../../../domain/compliance';
import {useFormat} from '../../../formatting';
import {useIsWide} from '../../../theme';

export function HeadlineFigures({overview, pointId}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  const equippedShare = getEquippedShare(overview.fullyEquipped);
  const hasRequirements = equippedShare !== null;

  const openAssignments = scope =>
    navigation.navigate('AdminAssignments', {scope, pointId});

  return (
    <Grid columns={isWide ? 4 : 2}>
      <StatCard
        value={hasRequirements ? format.formatPercent(equippedShare) : '–'}
        label={t('overview.fullyEquipped')}
        icon="shield-check"
        tone="success"
        onPress={() =>
          navigation.navigate(
            hasRequirements ? 'AdminUnequipped' : 'AdminRequirements',
          )
        }
      />
      <StatCard
        value={format.formatNumber(overview.overdueCount)}
        label={t('assignments.overdue.title')}
        icon="alert-outline"
        tone="error"
        onPress={() => openAssignments('overdue')}
      />
      <StatCard
        value={format.formatNumber(overview.dueSoonCount)}
        label={t('assignments.due_soon.title')}
        icon="clock-outline"
        tone="warning"
        onPress={() => openAssignments('due_soon')}
      />
      <StatCard
        value={format.formatNumber(overview.lowStockCount)}
        label={t('lowStock.title')}
        icon="package-variant"
        tone="exchange"
        onPress={() => navigation.navigate('AdminLowStock', {pointId})}
      />
    </Grid>
  );
}
