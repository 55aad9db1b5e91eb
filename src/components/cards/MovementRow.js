import {useTranslation} from 'react-i18next';

import {getErrorMessage, joinParts, useFormat} from '../../formatting';
import {MovementTypeIcon} from '../basics/IconBadge';
import {StatusPill, SyncBadge} from '../feedback/StatusPill';
import {ListRow} from '../lists/ListRow';

const VOID_STATUSES = ['dismissed', 'reversed'];

/** A row for one of this device's movements. A failed one shows its reason in place of its lines. */
export function MovementRow({movement, ...rowProps}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {type, syncState, serverStatus, serverError, isEmployeeDeleted} =
    movement;
  const isVoid = VOID_STATUSES.includes(serverStatus);
  const showsError = syncState === 'failed' && !isVoid;
  const title = format.formatMovementEmployee(movement);
  const subtitle = showsError
    ? getErrorMessage(serverError, t)
    : joinParts(
        format.formatMovementLines(movement.lines),
        format.formatTime(movement.handedOverAt),
      );
  const status = isVoid
    ? t(`voidStatuses.${serverStatus}`)
    : t(`syncStates.${syncState}`);
  return (
    <ListRow
      aria-label={[title, t(`movementTypes.${type}`), subtitle, status].join(
        ', ',
      )}
      leading={<MovementTypeIcon type={type} />}
      title={title}
      muted={isEmployeeDeleted}
      subtitle={subtitle}
      subtitleColor={showsError ? 'error' : 'secondary'}
      trailing={
        isVoid ? (
          <StatusPill icon="cancel" label={status} />
        ) : (
          <SyncBadge state={syncState} />
        )
      }
      {...rowProps}
    />
  );
}
