import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {getGapCause} from '../../../domain/compliance';
import {useUnequippedEmployees} from '../../../queries/overview';

/** Names the required items that the employee does not hold. An overdue item shows on its own card. */
export function MissingEquipmentBanner({employeeId}) {
  const {t} = useTranslation('adminEmployees');
  const {items} = useUnequippedEmployees({employeeId});
  const gaps = items.find(({id}) => id === employeeId)?.gaps ?? [];
  const itemNames = gaps
    .filter(gap => getGapCause(gap) === 'missing')
    .map(gap => gap.itemName);
  if (itemNames.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="shield-alert-outline"
      message={t('equipment.missing', {names: itemNames.join(', ')})}
    />
  );
}
