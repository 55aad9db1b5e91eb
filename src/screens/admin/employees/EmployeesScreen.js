import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  ChipGroup,
  IconButton,
  ListDetailScreen,
  ListRow,
  StatusPill,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useCreateEmployee, useEmployees} from '../../../queries/employees';
import {ExportButton} from '../exports/ExportButton';
import {EmployeeDetail} from './EmployeeDetail';
import {EmployeeFormSheet} from './EmployeeFormSheet';

const FILTERS = {
  all: {},
  active: {active: true},
  inactive: {active: false},
  withoutFace: {active: true, hasFace: false},
};

export function EmployeesScreen({navigation}) {
  const {t} = useTranslation('adminEmployees');
  const search = useSearch();
  const selection = useDetailSelection('AdminEmployee', 'employeeId');
  const [filterName, setFilterName] = useState('all');
  const [isAdding, setIsAdding] = useState(false);
  const filters = {q: search.term, ...FILTERS[filterName]};
  const employees = useEmployees(filters);
  const createEmployee = useCreateEmployee();

  const addAction = {
    label: t('list.add'),
    icon: 'plus',
    onPress: () => setIsAdding(true),
  };
  const importAction = {
    label: t('list.import'),
    icon: 'file-upload-outline',
    onPress: () => navigation.navigate('AdminImport', {kind: 'employees'}),
  };

  async function addEmployee(values) {
    const employee = await createEmployee.mutateAsync(values);
    selection.openDetail(employee.id);
  }

  return (
    <>
      <ListDetailScreen
        title={t('list.title')}
        search={search}
        searchPlaceholder={t('list.search')}
        headerAction={
          <>
            <IconButton variant="outlined" {...importAction} />
            <ExportButton kind="employees" filters={filters} />
          </>
        }
        addAction={addAction}
        filters={
          <ChipGroup
            scroll
            label={t('list.filter')}
            options={Object.keys(FILTERS).map(value => ({
              value,
              label: t(`list.filters.${value}`),
            }))}
            value={filterName}
            onChange={setFilterName}
          />
        }
        query={employees}
        isFiltered={filterName !== 'all'}
        empty={{
          icon: 'account-hard-hat-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: addAction,
          secondaryAction: importAction,
        }}
        renderRow={(employee, rowProps) => (
          <EmployeeListRow employee={employee} {...rowProps} />
        )}
        selection={selection}
        renderDetail={employeeId => <EmployeeDetail employeeId={employeeId} />}
        placeholder={{
          icon: 'account-hard-hat-outline',
          title: t('list.choose'),
        }}
      />
      <EmployeeFormSheet
        visible={isAdding}
        title={t('list.add')}
        onSubmit={addEmployee}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

function EmployeeListRow({employee, ...rowProps}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  const status = employee.active ? (
    employee.hasFace && (
      <StatusPill
        tone="success"
        icon="face-recognition"
        label={t('list.hasFace')}
      />
    )
  ) : (
    <StatusPill
      tone="neutral"
      icon="pause-circle-outline"
      label={t('common:inactive')}
    />
  );
  return (
    <ListRow
      chevron={!status}
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={format.formatEmployeeSummary(employee)}
      trailing={status}
      {...rowProps}
    />
  );
}
