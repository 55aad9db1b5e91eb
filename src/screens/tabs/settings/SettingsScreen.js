import {useTranslation} from 'react-i18next';
import {Column, Grid, Screen, SignOutButton, Text} from '../../../components';
import {usePlatform} from '../../../context/ServicesContext';
import {useIsWide} from '../../../theme';
import {AccountSection} from './AccountSection';
import {DeviceSection} from './DeviceSection';
import {DisplaySection} from './DisplaySection';

export function SettingsScreen() {
  const {t} = useTranslation('settings');
  const {deviceInfo} = usePlatform();
  const isWide = useIsWide();

  return (
    <Screen title={t('title')} width={isWide ? 'wide' : 'column'}>
      <Grid columns={isWide ? 2 : 1} gap={isWide ? 'xl' : 'md'}>
        <Column>
          <AccountSection />
          <DisplaySection />
        </Column>
        <Column>
          <DeviceSection />
          <SignOutButton variant="secondary" icon="logout" />
          <Text variant="caption" color="secondary" align="center" selectable>
            {t('version', {version: deviceInfo.getAppVersion()})}
          </Text>
        </Column>
      </Grid>
    </Screen>
  );
}
