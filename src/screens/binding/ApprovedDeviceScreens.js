import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, Spinner} from '../../components';
import {getErrorMessage} from '../../formatting';
import {useSyncNow} from '../../queries/sync';
import {selectPoint} from '../../store/deviceSlice';
import {selectSyncStatus} from '../../store/syncSlice';
import {DeviceStatusLayout} from './BindingParts';

/** Shown from the approval until the first snapshot is stored. */
export function PreparingScreen() {
  const {t} = useTranslation('binding');
  const {isOnline, errorCode} = useSelector(selectSyncStatus);
  const syncNow = useSyncNow();
  const failureCode = isOnline ? errorCode : 'network_unavailable';

  if (failureCode) {
    return (
      <DeviceStatusLayout
        icon="cloud-off-outline"
        tone="warning"
        title={t('preparing.failedTitle')}
        message={getErrorMessage({code: failureCode}, t)}
        actions={
          <Button
            label={t('common:retry')}
            loading={syncNow.isPending}
            onPress={() => syncNow.mutate()}
          />
        }
      />
    );
  }
  return (
    <DeviceStatusLayout
      icon="cloud-download-outline"
      title={t('preparing.title')}
      message={t('preparing.message')}>
      <Spinner size="large" />
    </DeviceStatusLayout>
  );
}

export function InactivePointScreen() {
  const {t} = useTranslation('binding');
  const navigation = useNavigation();
  const point = useSelector(selectPoint);
  return (
    <DeviceStatusLayout
      icon="store-off-outline"
      tone="warning"
      title={t('inactive.title')}
      message={t('inactive.message', {pointName: point.name})}
      actions={
        <Button
          variant="secondary"
          label={t('chooseAnother')}
          onPress={() => navigation.navigate('ChangePoint')}
        />
      }
    />
  );
}
