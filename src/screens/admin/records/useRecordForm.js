import {useEffect, useState} from 'react';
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
  const [isSaved, setIsSaved] = useState(false);

  // Closing waits for a render, so the form's unsaved-changes guard is already off.
  useEffect(() => {
    if (isSaved) {
      setIsSaved(false);
      onSaved?.();
    }
  }, [isSaved, onSaved]);

  async function submitValues(values) {
    const fields = record
      ? getChangedFields(form, initialValues, values)
      : form.toFields(values);
    await save.mutateAsync(fields);
    showToast(t('common:saved'));
    setIsSaved(true);
  }

  return {initialValues, validationSchema: form.schema, onSubmit: submitValues};
}
