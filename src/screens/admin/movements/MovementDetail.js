import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, DetailGrid, QueryView, Screen} from '../../../components';
import {MovementEmployeeCard} from '../../../components/cards/MovementEmployeeCard';
import {MovementEvidence} from '../../../components/cards/MovementEvidence';
import {MovementLinesCard} from '../../../components/cards/MovementLinesCard';
import {joinParts, useFormat} from '../../../formatting';
import {useMovement, useServerMediaUri} from '../../../queries/movements';
import {MovementActions} from './MovementActions';
import {MovementNotices} from './MovementNotices';
import {MovementStatusPill} from './MovementStatusPill';

const COORDINATE_DECIMALS = 5;

export function AdminMovementScreen({route}) {
  return <MovementDetail movementId={route.params.movementId} />;
}

export function MovementDetail({movementId}) {
  const {t} = useTranslation('adminMovements');
  const query = useMovement(movementId);
  const type = query.data?.type;
  return (
    <Screen
      title={type ? t(`common:movementTypes.${type}`) : t('detail.title')}
      headerAction={type && <MovementStatusPill status={query.data.status} />}
      onRefresh={query.refetch}
      footer={
        ['applied', 'rejected'].includes(query.data?.status) && (
          <MovementActions movement={query.data} />
        )
      }>
      <QueryView query={query}>
        {movement => (
          <>
            <MovementNotices movement={movement} />
            <EmployeeCard movement={movement} />
            <MovementLinesCard lines={movement.lines} />
            <MovementEvidence
              movement={movement}
              useMediaUri={useServerMediaUri}
            />
            <FactsCard movement={movement} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EmployeeCard({movement}) {
  const navigation = useNavigation();
  const {employeeId, employeeBadgeNo} = movement;
  const openEmployee = () => navigation.navigate('AdminEmployee', {employeeId});

  return (
    <MovementEmployeeCard
      movement={movement}
      onPress={employeeBadgeNo ? openEmployee : undefined}
    />
  );
}

function FactsCard({movement}) {
  const {t} = useTranslation('adminMovements');
  const format = useFormat();
  const {lat, lng, accuracyM, faceScore} = movement;
  const unknown = t('detail.unknown');
  const location =
    lat === null
      ? t('detail.noLocation')
      : joinParts(
          `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`,
          accuracyM !== null &&
            t('detail.accuracy', {metres: Math.round(accuracyM)}),
        );
  const identification = joinParts(
    t(`identMethods.${movement.identMethod}`),
    faceScore !== null && format.formatPercent(faceScore),
  );
  return (
    <Card title={t('detail.facts')}>
      <DetailGrid
        items={[
          {label: t('filters.point'), value: movement.pointName ?? unknown},
          {label: t('detail.device'), value: movement.deviceName ?? unknown},
          {
            label: t('detail.operator'),
            value: movement.operatorName ?? unknown,
          },
          {label: t('filters.identMethod'), value: identification},
          {
            label: t('detail.received'),
            value: format.formatDateTime(movement.receivedAt),
          },
          movement.uploadedBy !== movement.operatorId && {
            label: t('detail.uploadedBy'),
            value: movement.uploadedByName,
          },
          {label: t('detail.location'), value: location, fullWidth: true},
          {label: t('detail.id'), value: movement.id, fullWidth: true},
        ]}
      />
    </Card>
  );
}
