import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  ReasonSheet,
  SectionHeader,
  useToast,
} from '../../../components';
import {AssignmentCard} from '../../../components/cards/AssignmentCard';
import {selectOutstandingAssignments} from '../../../domain/outstandingAssignments';
import {
  useCloseAssignment,
  useEmployeeAssignments,
} from '../../../queries/assignments';
import {spacing} from '../../../theme';
import {MissingEquipmentBanner} from './MissingEquipmentBanner';
import {SectionContent} from './SectionContent';

export function HeldEquipment({employee}) {
  const {t} = useTranslation('adminEmployees');
  const showToast = useToast();
  const assignments = useEmployeeAssignments(employee.id);
  const closeAssignment = useCloseAssignment();
  const [assignmentToClose, setAssignmentToClose] = useState(null);
  const outstandingCount = employee.active
    ? 0
    : selectOutstandingAssignments(assignments.items).length;

  async function handleClose(reason) {
    await closeAssignment.mutateAsync({
      assignmentId: assignmentToClose.id,
      reason,
    });
    showToast(t('equipment.closed'));
  }

  return (
    <>
      <SectionHeader title={t('equipment.title')} />
      <MissingEquipmentBanner employeeId={employee.id} />
      {outstandingCount > 0 && (
        <Banner
          message={t('equipment.outstanding', {count: outstandingCount})}
        />
      )}
      <SectionContent
        query={assignments}
        emptyIcon="hard-hat"
        emptyTitle={t('equipment.empty')}>
        {assignments.items.map(assignment => (
          <AssignmentCard
            key={assignment.id}
            assignment={assignment}
            item={{name: assignment.itemName, category: assignment.category}}>
            <Button
              compact
              variant="text"
              style={styles.closeButton}
              label={t('equipment.close')}
              aria-label={`${t('equipment.close')}: ${assignment.itemName}`}
              onPress={() => setAssignmentToClose(assignment)}
            />
          </AssignmentCard>
        ))}
        {assignments.hasNextPage && (
          <Button
            variant="text"
            label={t('equipment.showMore')}
            loading={assignments.isFetchingNextPage}
            onPress={assignments.loadMore}
          />
        )}
      </SectionContent>
      <ReasonSheet
        visible={assignmentToClose !== null}
        title={t('equipment.close')}
        message={t('equipment.closeMessage', {
          itemName: assignmentToClose?.itemName,
        })}
        confirmLabel={t('equipment.close')}
        onConfirm={handleClose}
        onClose={() => setAssignmentToClose(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: {alignSelf: 'flex-end', margin: -spacing.sm},
});
