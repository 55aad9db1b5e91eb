import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar, useDetailSelection} from '../../../components';
import {useOperators} from '../../../queries/operators';
import {selectOperator} from '../../../store/sessionSlice';
import {RecordListScreen} from '../records/RecordListScreen';
import {RecordRow} from '../records/RecordRow';
import {OperatorDetail} from './OperatorDetail';

export function OperatorsScreen() {
  const selection = useDetailSelection('AdminOperator', 'operatorId');
  return (
    <RecordListScreen
      kind="operators"
      icon="account-key-outline"
      useRecords={useOperators}
      selection={selection}
      Row={OperatorRow}
      renderDetail={operatorId => <OperatorDetail operatorId={operatorId} />}
    />
  );
}

function OperatorRow({record: operator, ...rowProps}) {
  const {t} = useTranslation('admin');
  const isSignedInOperator = useSelector(selectOperator)?.id === operator.id;
  return (
    <RecordRow
      record={operator}
      leading={<Avatar name={operator.name} />}
      title={
        isSignedInOperator
          ? t('operators.you', {name: operator.name})
          : operator.name
      }
      subtitle={operator.email}
      pill={
        operator.role === 'admin' && {
          tone: 'primary',
          icon: 'shield-account-outline',
          label: t('operators.adminBadge'),
        }
      }
      {...rowProps}
    />
  );
}
