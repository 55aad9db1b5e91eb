import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Banner,
  Column,
  IconButton,
  Screen,
  SignOutButton,
  StateView,
} from '../../components';
import {selectIsAdmin} from '../../store/sessionSlice';
import {selectSyncStatus} from '../../store/syncSlice';

/** Stands in for the Admin and Settings tabs, which an unbound device does not have. */
export function BindingHeaderActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <>
      {isAdmin && (
        <IconButton
          variant="outlined"
          icon="view-grid-outline"
          label={t('tabs.Admin')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <IconButton
        variant="outlined"
        icon="cog-outline"
        label={t('tabs.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

export function PendingMovementsBanner() {
  const {t} = useTranslation('binding');
  const {pendingCount} = useSelector(selectSyncStatus);
  return pendingCount > 0 ? (
    <Banner
      tone="primary"
      icon="clock-outline"
      message={t('pending', {count: pendingCount})}
    />
  ) : null;
}

/** The layout of the screens that explain a device's status. Other props go to StateView. */
export function DeviceStatusLayout({actions, children, ...stateProps}) {
  return (
    <Screen
      background="surface"
      width="narrow"
      centered
      headerAction={<BindingHeaderActions />}
      footer={
        <>
          {actions}
          <SignOutButton />
        </>
      }>
      <StateView large {...stateProps} />
      <Column>{children}</Column>
    </Screen>
  );
}
