import {useTranslation} from 'react-i18next';
import {
  Card,
  DetailGrid,
  QueryView,
  Screen,
  StateView,
} from '../../../components';
import {MovementBadge} from '../../../components/cards/MovementRow';
import {MovementEmployeeCard} from '../../../components/cards/MovementEmployeeCard';
import {MovementEvidence} from '../../../components/cards/MovementEvidence';
import {MovementLinesCard} from '../../../components/cards/MovementLinesCard';
import {useLocalMovement, useMovementMediaUri} from '../../../queries/history';
import {FailedMovementActions} from './FailedMovementActions';
import {StatusBanners} from './StatusBanners';

function FactsCard({movement}) {
  const {t} = useTranslation('history');
  const hasLocation = Number.isFinite(movement.lat);
  return (
    <Card title={t('detail.facts')}>
      <DetailGrid
        items={[
          {label: t('detail.point'), value: movement.pointName},
          {label: t('detail.operator'), value: movement.operatorName},
          {
            label: t('detail.identification'),
            value: t(`detail.identMethods.${movement.identMethod}`),
          },
          // Erasure removes the coordinates, so whether there were any is unknown.
          !movement.isEmployeeDeleted && {
            label: t('detail.location'),
            value: hasLocation
              ? t('detail.hasLocation')
              : t('detail.hasNoLocation'),
          },
          movement.refusalCode && {
            label: t('detail.errorCode'),
            value: movement.refusalCode,
            fullWidth: true,
          },
          {label: t('detail.id'), value: movement.id, fullWidth: true},
        ]}
      />
    </Card>
  );
}

export function MovementDetail({movementId}) {
  const {t} = useTranslation('history');
  const query = useLocalMovement(movementId);
  const movement = query.data;

  return (
    <Screen
      title={
        movement
          ? t(`common:movementTypes.${movement.type}`)
          : t('detail.title')
      }
      headerAction={movement && <MovementBadge movement={movement} />}
      footer={
        movement?.canRetry && <FailedMovementActions movement={movement} />
      }>
      <QueryView query={query}>
        {() =>
          movement ? (
            <>
              <StatusBanners movement={movement} />
              <MovementEmployeeCard movement={movement} />
              <MovementLinesCard lines={movement.lines} />
              <MovementEvidence
                movement={movement}
                useMediaUri={useMovementMediaUri}
              />
              <FactsCard movement={movement} />
            </>
          ) : (
            <StateView
              icon="clipboard-search-outline"
              title={t('detail.notFound')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function MovementDetailScreen({route}) {
  return <MovementDetail movementId={route.params.movementId} />;
}
