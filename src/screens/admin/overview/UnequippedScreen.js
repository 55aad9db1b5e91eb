import {useTranslation} from 'react-i18next';
import {StatusPill, Text, useSearch} from '../../../components';
import {getGapCause} from '../../../domain/compliance';
import {useUnequippedEmployees} from '../../../queries/overview';
import {EmployeeRow} from './EmployeeRow';
import {FigureListScreen} from './FigureListScreen';
import {useEmployeePane} from './useEmployeePane';

const GAP_APPEARANCES = {
  missing: {tone: 'warning', icon: 'shield-alert-outline'},
  overdue: {tone: 'error', icon: 'alert-outline'},
};

export function UnequippedScreen({route}) {
  const {t} = useTranslation('reports');
  const department = route.params?.department;
  const search = useSearch();
  const pane = useEmployeePane();
  const query = useUnequippedEmployees({department, q: search.term});

  const renderGap = gap => {
    const cause = getGapCause(gap);
    return (
      <StatusPill
        key={gap.itemId}
        label={t(`unequipped.causes.${cause}`, {itemName: gap.itemName})}
        {...GAP_APPEARANCES[cause]}
      />
    );
  };

  return (
    <FigureListScreen
      title={t('unequipped.title')}
      {...pane}
      search={search}
      filters={
        department && (
          <Text variant="label" color="secondary">
            {department}
          </Text>
        )
      }
      query={query}
      empty={{
        icon: 'shield-check',
        tone: 'success',
        title: t('unequipped.emptyTitle'),
        message: t('unequipped.emptyMessage'),
      }}
      renderRow={(employee, rowProps) => (
        <EmployeeRow employee={employee} {...rowProps}>
          {employee.gaps.map(renderGap)}
        </EmployeeRow>
      )}
    />
  );
}
