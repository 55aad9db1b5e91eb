import {IconBadge, useDetailSelection} from '../../../components';
import {usePoints} from '../../../queries/points';
import {RecordListScreen} from '../records/RecordListScreen';
import {RecordRow} from '../records/RecordRow';
import {PointDetail} from './PointDetail';

export function PointsScreen() {
  const selection = useDetailSelection('AdminPoint', 'pointId');
  return (
    <RecordListScreen
      kind="points"
      icon="warehouse"
      useRecords={usePoints}
      selection={selection}
      Row={PointRow}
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
