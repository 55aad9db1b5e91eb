import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  Card,
  Column,
  ErrorBanner,
  IconBadge,
  ListRow,
  ListScreen,
  SelectionMark,
  useSearch,
} from '../../components';
import {CameraModal} from '../../components/camera/CameraModal';
import {CodeScanner} from '../../components/camera/CodeScanner';
import {getErrorMessage} from '../../formatting';
import {useBindablePoints, useBindDevice} from '../../queries/binding';
import {selectDeviceStatus} from '../../store/deviceSlice';
import {selectIsAdmin} from '../../store/sessionSlice';
import {BindingHeaderActions, PendingMovementsBanner} from './BindingParts';

function PointCard({point, isSelected, onPress}) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      selected={isSelected}
      onPress={onPress}>
      <ListRow
        leading={<IconBadge icon="warehouse" />}
        title={point.name}
        subtitle={point.code}
        action={isSelected && <SelectionMark checked />}
      />
    </Card>
  );
}

function useEmptyState() {
  const {t} = useTranslation('binding');
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const emptyState = {icon: 'warehouse', title: t('choose.emptyTitle')};
  if (!isAdmin) {
    return {...emptyState, message: t('choose.emptyMessage')};
  }
  return {
    ...emptyState,
    message: t('choose.emptyAdminMessage'),
    action: {
      label: t('choose.addPoint'),
      icon: 'plus',
      onPress: () => navigation.navigate('AdminPoints'),
    },
  };
}

/** Requests a binding to a point from the list or from its QR code, then calls `onRequested`. */
export function PointBindingScreen({onRequested}) {
  const {t} = useTranslation('binding');
  const isRevoked = useSelector(selectDeviceStatus) === 'revoked';
  const search = useSearch();
  const points = useBindablePoints(search.term);
  const bindDevice = useBindDevice();
  const emptyState = useEmptyState();
  const [selectedId, setSelectedId] = useState(null);
  const [isScanning, setIsScanning] = useState(false);
  // A selection that the search hides must not be sent.
  const hasSelection = points.items.some(point => point.id === selectedId);

  function requestBinding(target) {
    if (!bindDevice.isPending) {
      bindDevice.mutate(target, {onSuccess: onRequested});
    }
  }

  function setScanning(nextIsScanning) {
    bindDevice.reset();
    setIsScanning(nextIsScanning);
  }

  return (
    <ListScreen
      title={t('choose.title')}
      headerAction={!onRequested && <BindingHeaderActions />}
      search={search}
      searchPlaceholder={t('choose.search')}
      query={points}
      empty={emptyState}
      grouped={false}
      header={
        isRevoked && (
          <Column>
            <Banner icon="link-variant-off" message={t('choose.revoked')} />
            <PendingMovementsBanner />
          </Column>
        )
      }
      renderRow={point => (
        <PointCard
          point={point}
          isSelected={point.id === selectedId}
          onPress={() => setSelectedId(point.id)}
        />
      )}
      footer={
        <>
          {!isScanning && <ErrorBanner error={bindDevice.error} />}
          <Button
            label={t('choose.request')}
            disabledReason={
              hasSelection ? undefined : t('choose.requestDisabled')
            }
            loading={bindDevice.isPending}
            onPress={() => requestBinding({pointId: selectedId})}
          />
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label={t('choose.scan')}
            onPress={() => setScanning(true)}
          />
        </>
      }>
      <CameraModal visible={isScanning} onClose={() => setScanning(false)}>
        <CodeScanner
          title={t('choose.scan')}
          hint={t('choose.scanHint')}
          notice={bindDevice.error && getErrorMessage(bindDevice.error, t)}
          onCode={qrText => requestBinding({qrText})}
          onClose={() => setScanning(false)}
          fallbackAction={{
            label: t('choose.useList'),
            onPress: () => setScanning(false),
          }}
        />
      </CameraModal>
    </ListScreen>
  );
}

/** The same screen, pushed over the status of an earlier request. */
export function ChangePointScreen({navigation}) {
  return <PointBindingScreen onRequested={() => navigation.goBack()} />;
}
