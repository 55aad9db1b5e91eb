import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView, Screen, StateView} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useCalendar} from '../../formatting';
import {useEmployeeEquipment} from '../../queries/roster';

/**
 * Calls `children` with the employee's Equipment (see domain/kit.js), or renders
 * the loading, error or deleted state as a screen.
 */
export function EquipmentLoader({employeeId, onLeave, children}) {
  const {t} = useTranslation('movement');
  const {location} = useServices();
  const query = useEmployeeEquipment(employeeId);
  const calendar = useCalendar();

  // Confirm never waits for a fix, so one is fetched ahead of it.
  useEffect(() => location.startUpdates(), [location]);

  if (query.data) {
    return children({...query.data, calendar});
  }
  return (
    <Screen
      title={t('equipment.title')}
      onBack={onLeave}
      centered={query.data === null}>
      {query.data === null ? (
        <StateView
          icon="account-off-outline"
          title={t('equipment.unknownTitle')}
          message={t('equipment.unknownMessage')}
          action={{label: t('equipment.goBack'), onPress: onLeave}}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
