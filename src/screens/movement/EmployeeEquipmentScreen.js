import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  ActivityArea,
  Button,
  Screen,
  SideBySide,
  SnapshotAgeBanner,
} from '../../components';
import {
  createDraft,
  createExchangeLines,
  createKitLines,
} from '../../domain/movementDraft';
import {openDraft} from '../../store/movementDraftSlice';
import {selectOperator} from '../../store/sessionSlice';
import {useIsWide} from '../../theme';
import {DeletionRequestSheet} from '../admin/dataRequests/DeletionRequestSheet';
import {AssignmentList} from './AssignmentList';
import {EmployeeCard} from './EmployeeCard';
import {EquipmentLoader} from './EquipmentLoader';
import {KitStatus} from './KitStatus';
import {MovementActions} from './MovementActions';
import {useIdleReset} from './useIdleReset';

function EmployeeEquipment({equipment, identification}) {
  const {t} = useTranslation('movement');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isWide = useIsWide();
  const operator = useSelector(selectOperator);
  const [selectedIds, setSelectedIds] = useState([]);
  const [isRequestingDeletion, setIsRequestingDeletion] = useState(false);
  const {employee, assignments} = equipment;

  function toggleAssignment(assignmentId) {
    setSelectedIds(ids =>
      ids.includes(assignmentId)
        ? ids.filter(id => id !== assignmentId)
        : [...ids, assignmentId],
    );
  }

  function startMovement(type, lines) {
    const draft = createDraft({
      type,
      lines,
      identification,
      employeeId: employee.id,
      operatorId: operator.id,
    });
    dispatch(openDraft(draft));
    navigation.navigate('MovementWizard');
  }

  const employeeSummary = (
    <>
      <SnapshotAgeBanner />
      <EmployeeCard employee={employee} identification={identification} />
      <KitStatus
        equipment={equipment}
        onIssueKit={() => startMovement('issue', createKitLines(equipment))}
      />
    </>
  );
  const heldEquipment = (
    <>
      <AssignmentList
        equipment={equipment}
        selectedIds={selectedIds}
        onToggle={toggleAssignment}
        onExchange={assignment =>
          startMovement('exchange', createExchangeLines(equipment, assignment))
        }
      />
      <Button
        compact
        variant="text"
        icon="shield-account-outline"
        label={t('equipment.requestDeletion')}
        onPress={() => setIsRequestingDeletion(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('equipment.title')}
      width={isWide ? 'wide' : 'column'}
      footer={
        <MovementActions
          equipment={equipment}
          selected={assignments.filter(({id}) => selectedIds.includes(id))}
          onStart={startMovement}
        />
      }>
      <SideBySide start={employeeSummary} end={heldEquipment} />
      <DeletionRequestSheet
        employee={employee}
        visible={isRequestingDeletion}
        onClose={() => setIsRequestingDeletion(false)}
      />
    </Screen>
  );
}

export function EmployeeEquipmentScreen({navigation, route}) {
  const {employeeId, identification} = route.params;
  const recordActivity = useIdleReset();

  return (
    <ActivityArea onActivity={recordActivity}>
      <EquipmentLoader employeeId={employeeId} onLeave={navigation.goBack}>
        {equipment => (
          <EmployeeEquipment
            equipment={equipment}
            identification={identification}
          />
        )}
      </EquipmentLoader>
    </ActivityArea>
  );
}
