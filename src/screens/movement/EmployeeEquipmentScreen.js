import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Column,
  Screen,
  SectionHeader,
  StateView,
  Text,
} from '../../components';
import {canExchangeInOneTap, findItem} from '../../domain/kit';
import {
  createDraft,
  createExchangeLines,
  createKitLines,
  createReturnLine,
} from '../../domain/movementDraft';
import {joinParts} from '../../formatting';
import {selectCanRecordMovements} from '../../store/deviceSlice';
import {openDraft} from '../../store/movementDraftSlice';
import {selectOperator} from '../../store/sessionSlice';
import {DeletionRequestSheet} from '../admin/dataRequests/DeletionRequestSheet';
import {SnapshotAgeBanner} from '../identification/SnapshotAgeBanner';
import {ActivityArea} from './ActivityArea';
import {EmployeeCard} from './EmployeeCard';
import {EquipmentLoader} from './EquipmentLoader';
import {HeldAssignmentCard} from './HeldAssignmentCard';
import {KitStatus} from './KitStatus';
import {useIdleReset} from './useIdleReset';

function MovementActions({equipment, selected, disabled, onStart}) {
  const {t} = useTranslation('movement');
  const {employee, assignments} = equipment;
  const holdsNothing = assignments.length === 0;
  const hasSeveralSelected = selected.length > 1;
  // With only one assignment there is nothing to choose.
  const targets = assignments.length === 1 ? assignments : selected;

  return (
    <Column gap="sm">
      {hasSeveralSelected && employee.active && (
        <Text variant="caption" color="secondary" align="center">
          {t('equipment.exchangeOneAtATime')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('actions.return')}
          disabled={disabled || holdsNothing}
          onPress={() => onStart('return', targets.map(createReturnLine))}
        />
        <Button
          variant="secondary"
          label={t('actions.exchange')}
          disabled={
            disabled || holdsNothing || hasSeveralSelected || !employee.active
          }
          onPress={() =>
            onStart(
              'exchange',
              targets.flatMap(target => createExchangeLines(equipment, target)),
            )
          }
        />
        <Button
          label={t('actions.issue')}
          disabled={disabled || !employee.active}
          onPress={() => onStart('issue', [])}
        />
      </ButtonRow>
    </Column>
  );
}

function AssignmentList({
  equipment,
  selectedIds,
  disabled,
  onToggle,
  onExchange,
}) {
  const {t} = useTranslation('movement');

  if (equipment.assignments.length === 0) {
    return (
      <Card>
        <StateView
          icon="hard-hat"
          title={t('equipment.emptyTitle')}
          message={t('equipment.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={joinParts(t('equipment.inUse'), equipment.assignments.length)}
      />
      {equipment.assignments.map(assignment => (
        <HeldAssignmentCard
          key={assignment.id}
          equipment={equipment}
          assignment={assignment}
          selected={selectedIds.includes(assignment.id)}
          onPress={() => onToggle(assignment.id)}>
          {canExchangeInOneTap(equipment, assignment) && (
            <Button
              compact
              variant="secondary"
              icon="swap-horizontal"
              label={t('equipment.replace')}
              aria-label={joinParts(
                t('equipment.replace'),
                findItem(equipment, assignment.itemId).name,
              )}
              disabled={disabled}
              onPress={() => onExchange(assignment)}
            />
          )}
        </HeldAssignmentCard>
      ))}
    </>
  );
}

function EmployeeEquipment({equipment, identification}) {
  const {t} = useTranslation('movement');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const operator = useSelector(selectOperator);
  const isBlocked = !useSelector(selectCanRecordMovements);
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

  return (
    <Screen
      title={t('equipment.title')}
      footer={
        <MovementActions
          equipment={equipment}
          selected={assignments.filter(({id}) => selectedIds.includes(id))}
          disabled={isBlocked}
          onStart={startMovement}
        />
      }>
      <SnapshotAgeBanner />
      <EmployeeCard employee={employee} identification={identification} />
      {isBlocked && (
        <Banner
          tone="error"
          icon="store-off-outline"
          message={t('common:errors.point_inactive')}
        />
      )}
      <KitStatus
        equipment={equipment}
        disabled={isBlocked}
        onIssueKit={() => startMovement('issue', createKitLines(equipment))}
      />
      <AssignmentList
        equipment={equipment}
        selectedIds={selectedIds}
        disabled={isBlocked}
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
