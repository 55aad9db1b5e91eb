import {useTranslation} from 'react-i18next';
import {joinParts, useFormat} from '../../formatting';
import {MovementTypeIcon} from '../basics/IconBadge';
import {CardList} from '../lists/CardList';
import {ListRow} from '../lists/ListRow';

/** Who a movement was handed to, and when. */
export function MovementEmployeeCard({movement, onPress}) {
  const {t} = useTranslation();
  const format = useFormat();
  const badgeNo = movement.employeeBadgeNo;

  return (
    <CardList>
      <ListRow
        leading={<MovementTypeIcon type={movement.type} />}
        title={format.formatMovementEmployee(movement)}
        muted={movement.isEmployeeDeleted}
        subtitle={joinParts(
          badgeNo && t('badgeNamed', {badgeNo}),
          format.formatDateTime(movement.handedOverAt),
        )}
        chevron={Boolean(onPress)}
        onPress={onPress}
      />
    </CardList>
  );
}
