import {FormikProvider} from 'formik';

import {Screen} from '../layout/Screen';
import {FormActions, FormFields} from './FormContent';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';
import {useForm} from './useForm';

/** A Screen of fields with a pinned submit button. `children` may be a function of the form. */
export function FormScreen({
  initialValues,
  validationSchema,
  onSubmit,
  submitLabel,
  children,
  ...screenProps
}) {
  const form = useForm({initialValues, validationSchema, onSubmit});
  return (
    <FormikProvider value={form}>
      <Screen
        footer={<FormActions form={form} submitLabel={submitLabel} />}
        {...screenProps}>
        <FormFields form={form}>{children}</FormFields>
      </Screen>
      <UnsavedChangesGuard isActive={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
