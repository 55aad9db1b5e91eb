import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {Chip, ChipScroller, TextField} from '../../../components';
import {useDepartments} from '../../../queries/requirements';

/** Suggests existing departments, because a misspelt one would require no equipment. */
export function DepartmentField() {
  const {t} = useTranslation('adminEmployees');
  const [{value}, , {setValue}] = useField('department');
  const departments = useDepartments({q: value.trim()});
  const suggestions = departments.items.filter(({name}) => name !== value);

  return (
    <>
      <TextField
        name="department"
        label={t('form.department')}
        hint={t('form.departmentHint')}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(({name}) => (
            <Chip key={name} label={name} onPress={() => setValue(name)} />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
