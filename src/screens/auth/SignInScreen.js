import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppMark, Column, Screen, Text} from '../../components';
import {selectServerUrl} from '../../store/sessionSlice';
import {spacing} from '../../theme';
import {EmailForm} from './EmailForm';
import {FirstServerForm, ServerSetting} from './ServerSetting';

const APP_NAME = 'Kitpoint';

export function SignInScreen() {
  const {t} = useTranslation('auth');
  const serverUrl = useSelector(selectServerUrl);
  return (
    <Screen background="surface" width="narrow">
      <Column gap="xxl" style={styles.main}>
        <Column gap="sm">
          <AppMark />
          <Text role="heading" variant="display" align="center">
            {APP_NAME}
          </Text>
          <Text color="secondary" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </Column>
        {serverUrl ? <EmailForm /> : <FirstServerForm />}
      </Column>
      {Boolean(serverUrl) && <ServerSetting serverUrl={serverUrl} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: {flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl},
  tagline: {fontSize: 16, lineHeight: 23},
});
