import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Avatar,
  CardList,
  ErrorBanner,
  IconBadge,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components';
import {joinParts} from '../../../formatting';
import {useUpdateProfile} from '../../../queries/profile';
import {selectIsAdmin, selectOperator} from '../../../store/sessionSlice';

export function AccountSection() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const operator = useSelector(selectOperator);
  const isAdmin = useSelector(selectIsAdmin);
  const updateProfile = useUpdateProfile();

  // The screen renders once more after sign-out, before navigation removes it.
  if (!operator) {
    return null;
  }
  const {dailyEmailEnabled} = updateProfile.isPending
    ? updateProfile.variables
    : operator;

  return (
    <>
      <SectionHeader variant="label" title={t('account.title')} />
      <CardList>
        <ListRow
          leading={<Avatar name={operator.name} />}
          title={operator.name}
          subtitle={joinParts(
            t(`common:roles.${operator.role}`),
            operator.email,
          )}
        />
        <ListRow
          leading={<IconBadge icon="key-variant" />}
          title={t('passkeys.title')}
          subtitle={t('passkeys.summary')}
          chevron
          onPress={() => navigation.navigate('Passkeys')}
        />
        {isAdmin && (
          <SwitchRow
            leading={<IconBadge icon="email-outline" />}
            label={t('account.dailyEmail')}
            description={t('account.dailyEmailHint')}
            value={dailyEmailEnabled}
            onChange={isEnabled =>
              updateProfile.mutate({dailyEmailEnabled: isEnabled})
            }
          />
        )}
      </CardList>
      <ErrorBanner error={updateProfile.error} />
    </>
  );
}
