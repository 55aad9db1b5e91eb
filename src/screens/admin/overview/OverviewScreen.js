import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  ErrorBanner,
  QueryView,
  Row,
  Screen,
} from '../../../components';
import {useOverview} from '../../../queries/overview';
import {useIsLargeText, useIsWide} from '../../../theme';
import {PointFilter} from './PointFilter';
import {DepartmentsCard} from './DepartmentsCard';
import {HeadlineFigures} from './HeadlineFigures';
import {IdentificationCard} from './IdentificationCard';
import {InactiveEmployeesCard} from './InactiveEmployeesCard';
import {IssuedItemsCard} from './IssuedItemsCard';
import {OverviewSkeleton} from './OverviewSkeleton';

export function OverviewScreen() {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const [pointId, setPointId] = useState(null);
  const query = useOverview({pointId});

  const pointFilter = <PointFilter value={pointId} onChange={setPointId} />;
  const exportButton = (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      compact={isWide}
      label={t('exports.action')}
      onPress={() => navigation.navigate('AdminExports', {pointId})}
    />
  );

  return (
    <Screen
      title={t('overview.title')}
      width="wide"
      headerAction={
        <Row>
          {!isLargeText && pointFilter}
          {isWide && exportButton}
        </Row>
      }
      header={isLargeText && pointFilter}
      footer={!isWide && exportButton}
      onRefresh={query.refetch}>
      {query.data && <ErrorBanner error={query.error} />}
      <QueryView query={query} skeleton={<OverviewSkeleton />}>
        {overview => <OverviewFigures overview={overview} pointId={pointId} />}
      </QueryView>
    </Screen>
  );
}

function OverviewFigures({overview, pointId}) {
  const isWide = useIsWide();
  const Panes = isWide ? Row : Column;
  const paneStyle = isWide && styles.pane;

  return (
    <Column>
      <HeadlineFigures overview={overview} pointId={pointId} />
      <Panes style={isWide && styles.panes}>
        <Column style={paneStyle}>
          <IssuedItemsCard days={overview.issuedPerDay} pointId={pointId} />
          {isWide && <IdentificationCard overview={overview} />}
        </Column>
        <Column style={paneStyle}>
          <DepartmentsCard
            departments={overview.departments}
            isPointSelected={pointId !== null}
          />
          <InactiveEmployeesCard
            employeeCount={overview.inactiveEmployeeCount}
            pointId={pointId}
          />
          {!isWide && <IdentificationCard overview={overview} />}
        </Column>
      </Panes>
    </Column>
  );
}

const styles = StyleSheet.create({
  panes: {alignItems: 'flex-start'},
  pane: {flex: 1},
});
