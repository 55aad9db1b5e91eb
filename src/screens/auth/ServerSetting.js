import {FormikProvider} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  FormSheet,
  getFormError,
  Row,
  Text,
  TextField,
  useForm,
} from '../../components';
import {usePlatform} from '../../context/ServicesContext';
import {createServerSchema} from '../../domain/signIn';
import {useSetServerUrl} from '../../queries/session';
import {selectDevice} from '../../store/deviceSlice';

function useServerFormProps(initialAddress) {
  const {config} = usePlatform();
  const setServerUrl = useSetServerUrl();
  return {
    initialValues: {address: initialAddress},
    validationSchema: createServerSchema(config),
    onSubmit: ({address}) => setServerUrl.mutateAsync(address),
  };
}

function AddressField() {
  const {t} = useTranslation('auth');
  return (
    <TextField
      name="address"
      label={t('server.address')}
      hint={t('server.hint')}
      placeholder={t('server.placeholder')}
      icon="server-network"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

/** Asks for the address on a new install that has no default server. */
export function FirstServerForm() {
  const {t} = useTranslation('auth');
  const form = useForm(useServerFormProps(''));
  return (
    <FormikProvider value={form}>
      <Column>
        <AddressField />
        <ErrorBanner error={getFormError(form)} />
        <Button
          label={t('server.continue')}
          loading={form.isSubmitting}
          onPress={() => form.submitForm()}
        />
      </Column>
    </FormikProvider>
  );
}

export function ServerSetting({serverUrl}) {
  const {t} = useTranslation('auth');
  const device = useSelector(selectDevice);
  const formProps = useServerFormProps(serverUrl);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row justify="center" wrap style={styles.row}>
      <Text
        variant="caption"
        color="secondary"
        align="center"
        style={styles.host}>
        {t('server.current', {host: serverUrl.replace('https://', '')})}
      </Text>
      <Button
        variant="text"
        compact
        label={t('server.change')}
        aria-label={t('server.changeLabel')}
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('server.title')}
        {...formProps}>
        <AddressField />
        {device && <Banner message={t('server.changeWarning')} />}
      </FormSheet>
    </Row>
  );
}

const styles = StyleSheet.create({row: {gap: 0}, host: {maxWidth: '100%'}});
