import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmSheet,
  IconBadge,
  IconButton,
  ListRow,
  ListScreen,
  useToast,
} from '../../../components';
import {usePlatform} from '../../../context/ServicesContext';
import {getErrorMessage, useFormat} from '../../../formatting';
import {
  useAddPasskey,
  usePasskeys,
  useRemovePasskey,
} from '../../../queries/passkeys';

function AddPasskeyAction() {
  const {t} = useTranslation('settings');
  const {passkeys} = usePlatform();
  const showToast = useToast();
  const addPasskey = useAddPasskey();
  const onSuccess = passkey => passkey && showToast(t('passkeys.added'));

  return (
    <>
      {/* ErrorBanner would word passkey_rejected as a failed sign-in. */}
      {addPasskey.error && (
        <Banner
          role="alert"
          aria-live="assertive"
          tone="error"
          message={getErrorMessage(addPasskey.error, t)}
        />
      )}
      <Button
        icon="key-plus"
        label={t('passkeys.add')}
        loading={addPasskey.isPending}
        disabledReason={
          passkeys.isSupported() ? undefined : t('passkeys.unsupported')
        }
        onPress={() => addPasskey.mutate(undefined, {onSuccess})}
      />
    </>
  );
}

function PasskeyRow({passkey, onRemove}) {
  const {t} = useTranslation('settings');
  const format = useFormat();
  const {name, createdAt, lastUsedAt} = passkey;
  const usage = lastUsedAt
    ? t('passkeys.lastUsed', {date: format.formatDate(lastUsedAt)})
    : t('passkeys.neverUsed');

  return (
    <ListRow
      leading={<IconBadge icon="key-variant" />}
      title={name}
      subtitle={`${t('passkeys.addedOn', {date: format.formatDate(createdAt)})}\n${usage}`}
      action={
        <IconButton
          icon="trash-can-outline"
          label={t('passkeys.removeNamed', {name})}
          onPress={onRemove}
        />
      }
    />
  );
}

export function PasskeysScreen() {
  const {t} = useTranslation('settings');
  const query = usePasskeys();
  const removePasskey = useRemovePasskey();
  const [passkeyToRemove, setPasskeyToRemove] = useState(null);

  return (
    <ListScreen
      title={t('passkeys.title')}
      footer={<AddPasskeyAction />}
      query={query}
      header={
        <Banner tone="primary" message={t('passkeys.sharedDeviceNote')} />
      }
      empty={{
        icon: 'key-variant',
        title: t('passkeys.emptyTitle'),
        message: t('passkeys.emptyMessage'),
      }}
      renderRow={passkey => (
        <PasskeyRow
          passkey={passkey}
          onRemove={() => setPasskeyToRemove(passkey)}
        />
      )}>
      <ConfirmSheet
        visible={passkeyToRemove !== null}
        onClose={() => setPasskeyToRemove(null)}
        destructive
        icon="key-remove"
        title={t('passkeys.removeTitle')}
        message={t('passkeys.removeMessage', {name: passkeyToRemove?.name})}
        confirmLabel={t('passkeys.remove')}
        onConfirm={() => removePasskey.mutateAsync(passkeyToRemove.id)}
      />
    </ListScreen>
  );
}
