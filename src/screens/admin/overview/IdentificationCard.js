import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '../../../components';
import {ShareRow} from './ShareRow';

export function IdentificationCard({overview}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {identificationPerPoint: points, periodStart, today} = overview;

  const openMovements = (pointId, pointName) =>
    navigation.navigate('AdminMovements', {
      filters: {
        from: periodStart,
        to: today,
        pointId,
        pointName,
        identMethod: 'manual',
        status: 'applied',
      },
    });

  return (
    <Card title={t('overview.manualIdentification')}>
      {points.length === 0 ? (
        <Text color="secondary">{t('overview.noMovements')}</Text>
      ) : (
        <View>
          {points.map(({pointId, pointName, manualCount, movementCount}) => (
            <ShareRow
              key={pointId}
              label={pointName}
              detail={t('overview.part', {
                part: manualCount,
                total: movementCount,
              })}
              share={manualCount / movementCount}
              tone="exchange"
              onPress={() => openMovements(pointId, pointName)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
