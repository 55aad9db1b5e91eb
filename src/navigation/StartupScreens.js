import {useTranslation} from 'react-i18next';
import {AppMark, Column, Screen, Spinner, StateView} from '../components';
import {useServices} from '../context/ServicesContext';

export function StartupScreen() {
  return (
    <Screen background="surface" centered>
      <Column gap="xl">
        <AppMark />
        <Spinner />
      </Column>
    </Screen>
  );
}

export function StartupFailedScreen() {
  const {t} = useTranslation();
  const services = useServices();
  return (
    <Screen background="surface" centered>
      <StateView
        large
        icon="database-alert-outline"
        tone="error"
        title={t('startup.failedTitle')}
        message={t('startup.failedMessage')}
        action={{label: t('retry'), onPress: () => services.start()}}
      />
    </Screen>
  );
}
