import {AssignmentCard} from '../../components/cards/AssignmentCard';
import {findItem, getAssignmentStatus} from '../../domain/kit';

/** An `AssignmentCard` whose status takes the department's requirements into account. */
export function HeldAssignmentCard({equipment, assignment, ...cardProps}) {
  return (
    <AssignmentCard
      {...cardProps}
      assignment={assignment}
      item={findItem(equipment, assignment.itemId)}
      status={getAssignmentStatus(equipment, assignment)}
    />
  );
}
