import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  CardList,
  DetailGrid,
  IconBadge,
  IconButton,
  ListRow,
  Screen,
} from '../../../components';
import {usePoint, useSavePoint} from '../../../queries/points';
import {ActivationButton} from '../records/ActivationButton';
import {NEW_RECORD_ID, RecordLoader} from '../records/RecordLoader';
import {NewPointScreen, PointFormSheet} from './PointForms';
import {PointQrCard} from './PointQrCard';

export function PointScreen({route}) {
  return <PointDetail pointId={route.params.pointId} />;
}

export function PointDetail({pointId}) {
  return pointId === NEW_RECORD_ID ? (
    <NewPointScreen />
  ) : (
    <StoredPoint pointId={pointId} />
  );
}

function StoredPoint({pointId}) {
  const {t} = useTranslation('admin');
  return (
    <RecordLoader title={t('points.detailTitle')} query={usePoint(pointId)}>
      {point => <PointProfile point={point} />}
    </RecordLoader>
  );
}

function PointProfile({point}) {
  const {t} = useTranslation('admin');
  const navigation = useNavigation();
  const saveActivation = useSavePoint(point.id);
  const [isEditing, setIsEditing] = useState(false);
  const location =
    point.lat === null ? t('points.noLocation') : `${point.lat}, ${point.lng}`;

  return (
    <Screen
      title={point.name}
      headerAction={
        <IconButton
          variant="outlined"
          icon="pencil-outline"
          label={t('points.edit')}
          onPress={() => setIsEditing(true)}
        />
      }>
      {!point.active && (
        <Banner tone="neutral" message={t('activation.points.effect')} />
      )}
      <Card>
        <DetailGrid
          items={[
            {label: t('fields.code'), value: point.code},
            {label: t('points.location'), value: location},
          ]}
        />
      </Card>
      <CardList>
        <ListRow
          chevron
          leading={<IconBadge icon="package-variant-closed" />}
          title={t('points.stock')}
          subtitle={t('points.stockHint')}
          onPress={() =>
            navigation.navigate('AdminPointStock', {pointId: point.id})
          }
        />
        <ListRow
          chevron
          leading={<IconBadge icon="swap-horizontal" tone="exchange" />}
          title={t('titles.movements')}
          subtitle={t('points.movementsHint')}
          onPress={() =>
            navigation.navigate('AdminMovements', {
              filters: {pointId: point.id},
            })
          }
        />
      </CardList>
      {point.active && <PointQrCard point={point} />}
      <ActivationButton kind="points" record={point} save={saveActivation} />
      {isEditing && (
        <PointFormSheet point={point} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}
