import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  BottomSheet,
  CardList,
  IconBadge,
  ListRow,
  Screen,
} from '../../../components';
import {getNextSetupStep} from '../../../domain/siteSetup';
import {getErrorMessage} from '../../../formatting';
import {useReviewCount} from '../../../queries/movements';
import {useSiteCounts} from '../../../queries/organisation';
import {useOverview} from '../../../queries/overview';
import {MenuSections} from './MenuSections';
import {useMenuEntries} from './useMenuEntries';

const SETUP_ROUTE_NAMES = {
  points: 'AdminPoints',
  catalog: 'AdminCatalog',
  employees: 'AdminEmployees',
};
const IMPORT_ICONS = {
  employees: 'account-hard-hat',
  catalog: 'hard-hat',
  stock: 'package-variant-closed',
};

export function AdminMenuScreen({navigation}) {
  const {t} = useTranslation('admin');
  const {figures, error, refetchFigures} = useMenuFigures();
  const entries = useMenuEntries(figures);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const setupStep = figures.counts && getNextSetupStep(figures.counts);

  function openRoute(routeName) {
    if (routeName === 'AdminImport') {
      setIsImportOpen(true);
    } else {
      navigation.navigate(routeName);
    }
  }

  function openImport(kind) {
    setIsImportOpen(false);
    navigation.navigate('AdminImport', {kind});
  }

  return (
    <Screen
      title={t('common:tabs.Admin')}
      width="wide"
      onRefresh={refetchFigures}>
      {error && (
        <Banner
          message={getErrorMessage(error, t)}
          actionLabel={t('common:retry')}
          onPress={refetchFigures}
        />
      )}
      {setupStep && (
        <Banner
          tone="primary"
          icon="flag-outline"
          message={t(`menu.setup.${setupStep}`)}
          onPress={() => openRoute(SETUP_ROUTE_NAMES[setupStep])}
        />
      )}
      <MenuSections entries={entries} onOpen={openRoute} />
      <BottomSheet
        visible={isImportOpen}
        title={t('menu.importQuestion')}
        onClose={() => setIsImportOpen(false)}>
        <CardList>
          {Object.entries(IMPORT_ICONS).map(([kind, icon]) => (
            <ListRow
              key={kind}
              chevron
              leading={<IconBadge icon={icon} />}
              title={t(`menu.importKinds.${kind}`)}
              onPress={() => openImport(kind)}
            />
          ))}
        </CardList>
      </BottomSheet>
    </Screen>
  );
}

/** The menu stays mounted under the screens that change its figures, so it reloads on focus. */
function useMenuFigures() {
  const {data: counts, error, refetch: refetchCounts} = useSiteCounts();
  const {data: overview, refetch: refetchOverview} = useOverview();
  const {data: reviewCount, refetch: refetchReviewCount} = useReviewCount();
  const refetchFigures = useCallback(
    () =>
      Promise.all(
        [refetchCounts, refetchOverview, refetchReviewCount].map(refetch =>
          refetch({cancelRefetch: false}),
        ),
      ),
    [refetchCounts, refetchOverview, refetchReviewCount],
  );
  useFocusEffect(
    useCallback(() => {
      refetchFigures();
    }, [refetchFigures]),
  );
  return {figures: {counts, overview, reviewCount}, error, refetchFigures};
}
