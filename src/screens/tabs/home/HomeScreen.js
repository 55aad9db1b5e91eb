import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Column, Row, Screen} from '../../../components';
import {listLowLevels} from '../../../domain/stockSummary';
import {usePointStock} from '../../../queries/roster';
import {useSyncNow} from '../../../queries/sync';
import {useIsWide} from '../../../theme';
import {useResumeDraft} from '../../movement/useResumeDraft';
import {HomeHeader} from './HomeHeader';
import {IdentifyCard} from './IdentifyCard';
import {LowStockSection} from './LowStockSection';
import {SyncBanners} from './SyncStatus';
import {TodayCounts, TodayMovements} from './TodaySections';

export function HomeScreen({navigation}) {
  const {t} = useTranslation('home');
  const isWide = useIsWide();
  const syncNow = useSyncNow();
  const pointStock = usePointStock().data;
  const lowStockRows = pointStock ? listLowLevels(pointStock) : [];
  useResumeDraft();

  const summary = (
    <>
      <SyncBanners />
      <IdentifyCard />
      <TodayCounts />
    </>
  );

  return (
    <Screen width={isWide ? 'wide' : 'column'} onRefresh={syncNow.mutateAsync}>
      <HomeHeader />
      {isWide ? (
        <Row gap="xl" align="flex-start">
          <Column style={styles.pane}>
            {summary}
            <LowStockSection rows={lowStockRows} />
          </Column>
          <TodayMovements style={styles.pane} />
        </Row>
      ) : (
        <>
          {summary}
          {lowStockRows.length > 0 && (
            <Banner
              icon="package-variant"
              message={t('banners.lowStock', {count: lowStockRows.length})}
              onPress={() => navigation.navigate('Stock')}
            />
          )}
          <TodayMovements />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({pane: {flex: 1}});
