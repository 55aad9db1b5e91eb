import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Card, ConfirmSheet, DetailGrid} from '../../../components';
import {encodeStockKey} from '../../../domain/stock';
import {useFormat} from '../../../formatting';
import {useWaiveMissingMedia} from '../../../queries/movements';
import {getRejectionMessage} from './movementText';

/** Explains why a movement needs review, or what an administrator decided. */
export function MovementNotices({movement}) {
  return (
    <>
      {movement.status === 'rejected' && (
        <RejectionBanner movement={movement} />
      )}
      {movement.hasOverdueMedia && <MissingMediaBanner movement={movement} />}
      {movement.resolvedAt && <ResolutionCard movement={movement} />}
    </>
  );
}

function RejectionBanner({movement}) {
  const {t} = useTranslation('adminMovements');
  const navigation = useNavigation();
  const {pointId, rejectionCode, rejectionDetails} = movement;
  const stockAction = rejectionCode === 'out_of_stock' && {
    actionLabel: t('detail.openStock'),
    onPress: () =>
      navigation.navigate('AdminStockLevel', {
        stockKey: encodeStockKey({pointId, ...rejectionDetails}),
      }),
  };
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={getRejectionMessage(movement, t)}
      {...stockAction}
    />
  );
}

function MissingMediaBanner({movement}) {
  const {t} = useTranslation('adminMovements');
  const [isConfirming, setIsConfirming] = useState(false);
  const waiveMissingMedia = useWaiveMissingMedia(movement.id);
  return (
    <>
      <Banner
        icon="image-off-outline"
        message={t('review.mediaMissing')}
        actionLabel={t('waive.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="image-off-outline"
        title={t('waive.title')}
        message={t('waive.message')}
        confirmLabel={t('waive.confirm')}
        onConfirm={() => waiveMissingMedia.mutateAsync()}
      />
    </>
  );
}

function ResolutionCard({movement}) {
  const {t} = useTranslation('adminMovements');
  const format = useFormat();
  return (
    <Card>
      <DetailGrid
        items={[
          {
            label: t(`resolvedBy.${movement.status}`),
            value: movement.resolvedByName,
          },
          {
            label: t('detail.resolvedAt'),
            value: format.formatDateTime(movement.resolvedAt),
          },
          movement.resolutionReason && {
            label: t('common:reason'),
            value: movement.resolutionReason,
            fullWidth: true,
          },
          movement.rejectionCode && {
            label: t('detail.rejectionCause'),
            value: getRejectionMessage(movement, t),
            fullWidth: true,
          },
        ]}
      />
    </Card>
  );
}
