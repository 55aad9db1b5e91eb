import {useTranslation} from 'react-i18next';
import {
  FormScreen,
  QueryView,
  Screen,
  SkeletonList,
  TextField,
  useCloseScreen,
  useToast,
} from '../../../components';
import {newDepartmentSchema} from '../../../domain/requirements';
import {
  useRequirements,
  useSaveRequirements,
} from '../../../queries/requirements';
import {RequiredItemsField} from './RequiredItemsField';

// Department names are trimmed, so none is equal to this.
export const NEW_DEPARTMENT = ' new';

export function DepartmentRequirementsScreen({route}) {
  return <DepartmentRequirements department={route.params.department} />;
}

export function DepartmentRequirements({department}) {
  return department === NEW_DEPARTMENT ? (
    <RequirementsForm department="" items={[]} isNew />
  ) : (
    <SavedRequirements department={department} />
  );
}

function SavedRequirements({department}) {
  const query = useRequirements(department);
  return query.data ? (
    <RequirementsForm department={department} items={query.data.items} />
  ) : (
    <Screen title={department}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={4} />} />
    </Screen>
  );
}

function RequirementsForm({department, items, isNew = false}) {
  const {t} = useTranslation('reports');
  const close = useCloseScreen();
  const showToast = useToast();
  const saveRequirements = useSaveRequirements();

  async function save(values) {
    await saveRequirements.mutateAsync({...values, isNew});
    showToast(t('common:saved'));
    close();
  }

  return (
    <FormScreen
      title={isNew ? t('requirements.addDepartment') : department}
      initialValues={{department, items}}
      validationSchema={isNew ? newDepartmentSchema : undefined}
      onSubmit={save}>
      {isNew && (
        <TextField
          name="department"
          label={t('requirements.department')}
          hint={t('requirements.departmentHint')}
        />
      )}
      <RequiredItemsField name="items" />
    </FormScreen>
  );
}
