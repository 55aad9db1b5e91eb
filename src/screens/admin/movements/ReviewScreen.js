import {useTranslation} from 'react-i18next';
import {
  ListDetailScreen,
  ListRow,
  MovementTypeIcon,
  Text,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {useReviewMovements} from '../../../queries/movements';
import {MovementDetail} from './MovementDetail';
import {getRejectionMessage} from './movementText';

export function ReviewScreen() {
  const {t} = useTranslation('adminMovements');
  const selection = useDetailSelection('AdminMovement', 'movementId');
  const search = useSearch();
  const query = useReviewMovements({q: search.term});

  return (
    <ListDetailScreen
      title={t('review.title')}
      search={search}
      searchPlaceholder={t('list.search')}
      header={
        query.items.length > 0 && (
          <Text variant="caption" color="secondary">
            {t('review.introduction')}
          </Text>
        )
      }
      query={query}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('review.emptyTitle'),
        message: t('review.emptyMessage'),
      }}
      renderRow={(movement, rowProps) => (
        <ReviewRow movement={movement} {...rowProps} />
      )}
      selection={selection}
      renderDetail={id => <MovementDetail movementId={id} />}
      placeholder={{icon: 'clipboard-check-outline', title: t('list.choose')}}
    />
  );
}

function ReviewRow({movement, ...props}) {
  const {t} = useTranslation('adminMovements');
  const format = useFormat();
  const isRejected = movement.status === 'rejected';
  const cause = isRejected
    ? getRejectionMessage(movement, t)
    : t('review.mediaMissing');
  const handover = joinParts(
    format.formatDayTime(movement.handedOverAt),
    movement.pointName,
  );
  return (
    <ListRow
      leading={<MovementTypeIcon type={movement.type} />}
      title={format.formatMovementEmployee(movement)}
      muted={movement.isEmployeeDeleted}
      subtitle={
        <>
          {`${handover}\n`}
          <Text
            variant="captionStrong"
            color={isRejected ? 'error' : 'warning'}>
            {cause}
          </Text>
        </>
      }
      chevron
      {...props}
    />
  );
}
