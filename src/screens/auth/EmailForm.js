import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  Column,
  getFormError,
  Text,
  TextField,
  useForm,
} from '../../components';
import {usePlatform} from '../../context/ServicesContext';
import {signInSchema} from '../../domain/signIn';
import {getErrorMessage} from '../../formatting';
import {usePasskeySignIn, useRequestCode} from '../../queries/session';
import {selectHasSessionExpired} from '../../store/sessionSlice';
import {selectSyncStatus} from '../../store/syncSlice';

export function EmailForm() {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const {passkeys} = usePlatform();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const {pendingCount} = useSelector(selectSyncStatus);
  const requestCode = useRequestCode();
  const passkeySignIn = usePasskeySignIn();

  const form = useForm({
    initialValues: {email: ''},
    validationSchema: signInSchema,
    onSubmit: async values => {
      const email = values.email.trim();
      // On Android the next screen avoids only a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      passkeySignIn.reset();
      await requestCode.mutateAsync({email});
      navigation.navigate('CodeEntry', {email});
    },
  });
  const error = passkeySignIn.error ?? getFormError(form);

  return (
    <FormikProvider value={form}>
      <Column>
        {hasSessionExpired && (
          <Banner tone="primary" message={t('common:errors.session_expired')} />
        )}
        {pendingCount > 0 && (
          <Banner
            icon="clock-outline"
            message={t('signIn.pending', {count: pendingCount})}
          />
        )}
        <TextField
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => form.submitForm()}
        />
        {error && (
          <Banner
            role="alert"
            tone="error"
            message={getErrorMessage(error, t)}
          />
        )}
        <Button
          label={t('signIn.sendCode')}
          loading={form.isSubmitting}
          onPress={() => form.submitForm()}
        />
        {passkeys.isSupported() && (
          <>
            <Text color="secondary" align="center">
              {t('signIn.or')}
            </Text>
            <Button
              variant="secondary"
              icon="key-variant"
              label={t('signIn.usePasskey')}
              loading={passkeySignIn.isPending}
              onPress={() => passkeySignIn.mutate()}
            />
          </>
        )}
      </Column>
    </FormikProvider>
  );
}
