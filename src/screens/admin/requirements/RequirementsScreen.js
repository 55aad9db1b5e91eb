import {useTranslation} from 'react-i18next';
import {
  IconBadge,
  ListDetailScreen,
  ListRow,
  useDetailSelection,
  useSearch,
} from '../../../components';
import {joinParts} from '../../../formatting';
import {useDepartments} from '../../../queries/requirements';
import {DepartmentRequirements, NEW_DEPARTMENT} from './DepartmentRequirements';

export function RequirementsScreen() {
  const {t} = useTranslation('reports');
  const search = useSearch();
  const query = useDepartments({q: search.term});
  const selection = useDetailSelection(
    'AdminDepartmentRequirements',
    'department',
  );

  const renderRow = ({name, employeeCount, requiredItemCount}, rowProps) => {
    const hasRequirements = requiredItemCount > 0;
    return (
      <ListRow
        leading={
          <IconBadge
            icon={hasRequirements ? 'shield-check' : 'shield-outline'}
            tone={hasRequirements ? 'success' : 'neutral'}
          />
        }
        title={name}
        subtitle={joinParts(
          hasRequirements
            ? t('requirements.itemCount', {count: requiredItemCount})
            : t('requirements.nothingRequired'),
          t('requirements.employeeCount', {count: employeeCount}),
        )}
        chevron
        {...rowProps}
      />
    );
  };

  const addAction = {
    label: t('requirements.addDepartment'),
    icon: 'plus',
    onPress: () => selection.openDetail(NEW_DEPARTMENT),
  };

  return (
    <ListDetailScreen
      title={t('requirements.title')}
      search={search}
      searchPlaceholder={t('requirements.search')}
      addAction={addAction}
      query={query}
      getKey={department => department.name}
      empty={{
        icon: 'shield-outline',
        title: t('requirements.emptyTitle'),
        message: t('requirements.emptyMessage'),
        action: addAction,
      }}
      renderRow={renderRow}
      selection={selection}
      renderDetail={department => (
        <DepartmentRequirements key={department} department={department} />
      )}
      placeholder={{icon: 'shield-check', title: t('requirements.choose')}}
    />
  );
}
