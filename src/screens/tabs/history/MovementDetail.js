import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  DetailGrid,
  ErrorBanner,
  QueryView,
  Screen,
  StateView,
  SyncBadge,
} from '../../../components';
import {MovementEmployeeCard} from '../../../components/cards/MovementEmployeeCard';
import {MovementEvidence} from '../../../components/cards/MovementEvidence';
import {MovementLinesCard} from '../../../components/cards/MovementLinesCard';
import {getErrorMessage} from '../../../formatting';
import {
  useLocalMovement,
  useMovementMediaUri,
  useRetryMovement,
} from '../../../queries/history';

function StatusBanners({movement}) {
  const {t} = useTranslation('history');
  const {syncState, serverStatus, serverError} = movement;
  return (
    <>
      {syncState === 'failed' && (
        <Banner tone="error" message={getErrorMessage(serverError, t)} />
      )}
      {syncState === 'queued' && (
        <Banner icon="clock-outline" message={t('detail.queued')} />
      )}
      {['rejected', 'dismissed', 'reversed'].includes(serverStatus) && (
        <Banner
          tone="primary"
          message={t(`detail.serverStatuses.${serverStatus}`)}
        />
      )}
    </>
  );
}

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
          {label: t('detail.id'), value: movement.id, fullWidth: true},
        ]}
      />
    </Card>
  );
}

function RetryAction({movementId}) {
  const {t} = useTranslation('history');
  const retry = useRetryMovement();
  return (
    <>
      <ErrorBanner error={retry.error} />
      <Button
        icon="refresh"
        label={t('detail.retry')}
        loading={retry.isPending}
        onPress={() => retry.mutate(movementId)}
      />
    </>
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
      headerAction={movement && <SyncBadge state={movement.syncState} />}
      footer={movement?.canRetry && <RetryAction movementId={movementId} />}>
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
