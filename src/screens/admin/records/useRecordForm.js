import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components';
import {getChangedFields} from '../../../domain/adminForms';

/**
 * Returns the props of a FormScreen that creates a record, or sends the changed fields of `record`.
 * `form` is a RecordForm, and `save` the mutation that takes the fields.
 */
export function useRecordForm({form, record, save, onSaved}) {
  const {t} = useTranslation();
  const showToast = useToast();
  // A live update may replace `record`; changes are measured against what the form opened with.
  const [initialValues] = useState(() => form.toValues(record));

  async function submitValues(values) {
    const fields = record
      ? getChangedFields(form, initialValues, values)
      : form.toFields(values);
    await save.mutateAsync(fields);
    showToast(t('common:saved'));
    onSaved?.();
  }

  return {initialValues, validationSchema: form.schema, onSubmit: submitValues};
}
