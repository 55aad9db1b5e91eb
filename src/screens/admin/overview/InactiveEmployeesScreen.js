import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill, useSearch} from '../../../components';
import {useFormat} from '../../../formatting';
import {useInactiveEmployees} from '../../../queries/overview';
import {PointFilter} from './PointFilter';
import {EmployeeRow} from './EmployeeRow';
import {FigureListScreen} from './FigureListScreen';
import {useEmployeePane} from './useEmployeePane';

export function InactiveEmployeesScreen({route}) {
  const {t} = useTranslation('reports');
  const format = useFormat();
  const search = useSearch();
  const pane = useEmployeePane();
  const [pointId, setPointId] = useState(route.params.pointId);
  const filters = {pointId, q: search.term};
  const query = useInactiveEmployees(filters);

  return (
    <FigureListScreen
      title={t('inactiveEmployees.title')}
      {...pane}
      search={search}
      filters={<PointFilter value={pointId} onChange={setPointId} />}
      exported={{
        kind: 'assignments',
        filters: {...filters, scope: 'outstanding'},
      }}
      query={query}
      empty={{
        icon: 'account-check-outline',
        tone: 'success',
        title: t('inactiveEmployees.emptyTitle'),
        message: t('inactiveEmployees.emptyMessage'),
      }}
      renderRow={(employee, rowProps) => (
        <EmployeeRow employee={employee} {...rowProps}>
          {employee.assignments.map(assignment => (
            <StatusPill
              key={assignment.id}
              tone="neutral"
              label={format.formatMovementLines([assignment])}
            />
          ))}
        </EmployeeRow>
      )}
    />
  );
}
