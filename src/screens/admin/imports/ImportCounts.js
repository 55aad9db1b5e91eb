import {useTranslation} from 'react-i18next';
import {Grid, StatCard} from '../../../components';
import {useFormat} from '../../../formatting';

export const ACTION_APPEARANCES = {
  create: {tone: 'success', icon: 'plus'},
  update: {tone: 'primary', icon: 'pencil-outline'},
  unchanged: {tone: 'neutral', icon: 'equal'},
};

export function ImportCounts({report}) {
  const {t} = useTranslation('adminImports');
  const format = useFormat();
  const counts = {
    create: report.createdCount,
    update: report.updatedCount,
    unchanged: report.unchangedCount,
  };
  return (
    <Grid columns={3}>
      {Object.entries(counts).map(([action, count]) => (
        <StatCard
          key={action}
          value={format.formatNumber(count)}
          label={t(`actions.${action}`)}
          {...ACTION_APPEARANCES[action]}
        />
      ))}
    </Grid>
  );
}
