import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {
  Avatar,
  FormSheet,
  SelectField,
  useSearch,
  useToast,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useRecordDeletionRequest} from '../../../queries/deletionRequests';
import {useEmployees} from '../../../queries/employees';

const requestSchema = object({employeeId: string().required()});

export function NewRequestSheet({visible, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const showToast = useToast();
  const recordRequest = useRecordDeletionRequest();

  async function handleSubmit({employeeId}) {
    await recordRequest.mutateAsync(employeeId);
    showToast(t('requests.recorded'));
  }

  return (
    <FormSheet
      visible={visible}
      title={t('requests.add')}
      message={t('requests.addMessage')}
      initialValues={{employeeId: null}}
      validationSchema={requestSchema}
      submitLabel={t('requests.record')}
      onSubmit={handleSubmit}
      onClose={onClose}>
      <EmployeeField />
    </FormSheet>
  );
}

function EmployeeField() {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  const search = useSearch();
  const employees = useEmployees({q: search.term});
  return (
    <SelectField
      name="employeeId"
      label={t('detail.title')}
      placeholder={t('list.choose')}
      search={search}
      query={employees}
      toOption={employee => ({
        value: employee.id,
        label: employee.name,
        description: format.formatEmployeeSummary(employee),
        leading: <Avatar name={employee.name} />,
      })}
    />
  );
}
