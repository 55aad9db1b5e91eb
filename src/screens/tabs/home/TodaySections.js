import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CardList,
  Column,
  ErrorState,
  Grid,
  MOVEMENT_TYPE_BADGES,
  MovementRow,
  SectionHeader,
  SkeletonList,
  StatCard,
  StateView,
} from '../../../components';
import {useFormat, useToday} from '../../../formatting';
import {useHistory, useTodayCounts} from '../../../queries/history';

// History has the rest.
const MAX_ROW_COUNT = 8;

export function TodayCounts() {
  const {t} = useTranslation('home');
  const format = useFormat();
  const counts = useTodayCounts().data;
  if (!counts?.total) {
    return null;
  }
  return (
    <Grid columns={3} gap="sm" fillsLastRow>
      {Object.entries(MOVEMENT_TYPE_BADGES).map(([type, badge]) => (
        <StatCard
          key={type}
          value={format.formatNumber(counts[type])}
          label={t(`counts.${type}`)}
          {...badge}
        />
      ))}
    </Grid>
  );
}

function MovementList() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  const {items, isPending, error, refetch} = useHistory({
    fromDay: today,
    toDay: today,
  });

  if (isPending) {
    return <SkeletonList rowCount={3} />;
  }
  if (items.length === 0) {
    return (
      <Card>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <StateView
            icon="clipboard-text-clock-outline"
            title={t('today.emptyTitle')}
            message={t('today.emptyMessage')}
          />
        )}
      </Card>
    );
  }
  return (
    <CardList>
      {items.slice(0, MAX_ROW_COUNT).map(movement => (
        <MovementRow
          key={movement.id}
          movement={movement}
          onPress={() =>
            navigation.navigate('MovementDetail', {movementId: movement.id})
          }
        />
      ))}
    </CardList>
  );
}

export function TodayMovements({style}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Column style={style}>
      <SectionHeader
        title={t('common:today')}
        action={{
          label: t('today.history'),
          onPress: () => navigation.navigate('History'),
        }}
      />
      <MovementList />
    </Column>
  );
}
