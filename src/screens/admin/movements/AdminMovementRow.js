import {ListRow, MovementTypeIcon} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {MovementStatusPill} from './MovementStatusPill';

/** With `showsEmployee` off, the row suits a list of one employee's movements. */
export function AdminMovementRow({movement, showsEmployee = true, ...props}) {
  const format = useFormat();
  const isApplied = movement.status === 'applied';
  const lines = format.formatMovementLines(movement.lines);
  const texts = showsEmployee
    ? {
        title: format.formatMovementEmployee(movement),
        subtitle: [
          joinParts(lines, format.formatTime(movement.handedOverAt)),
          movement.pointName,
        ]
          .filter(Boolean)
          .join('\n'),
        muted: movement.isEmployeeDeleted,
      }
    : {
        title: lines,
        subtitle: joinParts(
          format.formatDateTime(movement.handedOverAt),
          movement.pointName,
        ),
      };
  return (
    <ListRow
      leading={<MovementTypeIcon type={movement.type} />}
      trailing={!isApplied && <MovementStatusPill status={movement.status} />}
      {...texts}
      {...props}
    />
  );
}
