import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CategoryIcon,
  ListRow,
  StatusPill,
  useSearch,
} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';
import {useOverviewAssignments} from '../../../queries/overview';
import {PointFilter} from './PointFilter';
import {FigureListScreen} from './FigureListScreen';
import {useEmployeePane} from './useEmployeePane';

const DUE_APPEARANCES = {
  overdue: {tone: 'error', icon: 'alert-outline'},
  due_soon: {tone: 'warning', icon: 'clock-outline'},
};

/** `route.params.scope` is `overdue`, `due_soon` or `recently_issued`. */
export function AssignmentsScreen({route}) {
  const {t} = useTranslation('reports');
  const format = useFormat();
  const search = useSearch();
  const pane = useEmployeePane();
  const {scope} = route.params;
  const [pointId, setPointId] = useState(route.params.pointId);
  const filters = {scope, pointId, q: search.term};
  const query = useOverviewAssignments(filters);
  const dueAppearance = DUE_APPEARANCES[scope];

  const renderRow = (assignment, rowProps) => {
    const {employeeName} = assignment;
    const qty = dueAppearance ? assignment.qty : assignment.issuedQty;
    return (
      <ListRow
        leading={<CategoryIcon category={assignment.category} />}
        title={employeeName ?? t('common:deletedEmployee')}
        muted={employeeName === null}
        subtitle={joinParts(
          format.formatMovementLines([{...assignment, qty}]),
          dueAppearance ? null : format.formatTime(assignment.issuedAt),
        )}
        trailing={
          dueAppearance && (
            <StatusPill
              label={t(`assignments.dueDates.${scope}`, {
                date: format.formatShortDate(assignment.dueAt),
              })}
              {...dueAppearance}
            />
          )
        }
        chevron={!dueAppearance}
        {...rowProps}
      />
    );
  };

  return (
    <FigureListScreen
      title={t(`assignments.${scope}.title`)}
      {...pane}
      getDetailId={assignment => assignment.employeeId}
      search={search}
      filters={<PointFilter value={pointId} onChange={setPointId} />}
      exported={{kind: 'assignments', filters}}
      query={query}
      empty={{
        icon: 'calendar-check-outline',
        tone: dueAppearance ? 'success' : 'primary',
        title: t(`assignments.${scope}.emptyTitle`),
        message: t(`assignments.${scope}.emptyMessage`),
      }}
      getSectionTitle={
        dueAppearance ? undefined : row => format.formatDay(row.issuedAt)
      }
      renderRow={renderRow}
    />
  );
}
