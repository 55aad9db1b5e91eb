import {useTranslation} from 'react-i18next';
import {FormSheet, TextField} from '../../../components';
import {employeeSchema} from '../../../domain/employeeSchema';
import {DepartmentField} from './DepartmentField';

const NEW_EMPLOYEE = {name: '', badgeNo: '', department: ''};

/** Edits `employee`, or a new employee if it is absent. Other props go to `FormSheet`. */
export function EmployeeFormSheet({employee = NEW_EMPLOYEE, ...sheetProps}) {
  const {t} = useTranslation('adminEmployees');
  const {name, badgeNo, department} = employee;
  return (
    <FormSheet
      initialValues={{name, badgeNo, department}}
      validationSchema={employeeSchema}
      {...sheetProps}>
      <TextField
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="badgeNo"
        label={t('form.badgeNo')}
        hint={t('form.badgeNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DepartmentField />
    </FormSheet>
  );
}
