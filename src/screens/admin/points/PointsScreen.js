import {useTranslation} from 'react-i18next';
import {Banner, IconBadge, useDetailSelection} from '../../../components';
import {useOverview} from '../../../queries/overview';
import {usePoints} from '../../../queries/points';
import {RecordListScreen} from '../records/RecordListScreen';
import {RecordRow} from '../records/RecordRow';
import {PointDetail} from './PointDetail';

export function PointsScreen({navigation}) {
  const {t} = useTranslation('admin');
  const lowStockCount = useOverview().data?.lowStockCount;
  const selection = useDetailSelection('AdminPoint', 'pointId');
  return (
    <RecordListScreen
      kind="points"
      icon="warehouse"
      useRecords={usePoints}
      selection={selection}
      Row={PointRow}
      header={
        lowStockCount > 0 && (
          <Banner
            icon="package-variant"
            message={t('points.lowStock', {count: lowStockCount})}
            onPress={() =>
              navigation.navigate('AdminLowStock', {pointId: null})
            }
          />
        )
      }
      renderDetail={pointId => <PointDetail pointId={pointId} />}
    />
  );
}

function PointRow({record: point, ...rowProps}) {
  return (
    <RecordRow
      record={point}
      leading={<IconBadge icon="warehouse" />}
      subtitle={point.code}
      {...rowProps}
    />
  );
}
