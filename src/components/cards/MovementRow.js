import {useTranslation} from 'react-i18next';

import {getErrorMessage, joinParts, useFormat} from '../../formatting';
import {MovementTypeIcon} from '../basics/IconBadge';
import {StatusPill, SyncBadge} from '../feedback/StatusPill';
import {ListRow} from '../lists/ListRow';

export function MovementBadge({movement: {syncState, voidStatus}}) {
  const {t} = useTranslation();
  return voidStatus ? (
    <StatusPill icon="cancel" label={t(`voidStatuses.${voidStatus}`)} />
  ) : (
    <SyncBadge state={syncState} />
  );
}

/** A row for one of this device's movements. A failed one shows its reason in place of its lines. */
export function MovementRow({movement, ...rowProps}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {type, syncState, voidStatus, serverError, isEmployeeDeleted} =
    movement;
  const showsError = syncState === 'failed' && !voidStatus;
  const title = format.formatMovementEmployee(movement);
  const subtitle = showsError
    ? getErrorMessage(serverError, t)
    : joinParts(
        format.formatMovementLines(movement.lines),
        format.formatTime(movement.handedOverAt),
      );
  const status = voidStatus
    ? t(`voidStatuses.${voidStatus}`)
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
      trailing={<MovementBadge movement={movement} />}
      {...rowProps}
    />
  );
}
