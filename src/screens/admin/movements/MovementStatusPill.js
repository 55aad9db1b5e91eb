import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../components';

const STATUS_APPEARANCES = {
  applied: {tone: 'success', icon: 'check'},
  rejected: {tone: 'error', icon: 'alert-circle-outline'},
  dismissed: {tone: 'neutral', icon: 'close'},
  reversed: {tone: 'neutral', icon: 'undo'},
};

export function MovementStatusPill({status, style}) {
  const {t} = useTranslation('adminMovements');
  return (
    <StatusPill
      label={t(`statuses.${status}`)}
      style={style}
      {...STATUS_APPEARANCES[status]}
    />
  );
}
