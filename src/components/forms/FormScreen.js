import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';

import {InlineError} from '../feedback/Banner';
import {Screen} from '../layout/Screen';
import {FormActions, FormFields} from './FormContent';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';
import {hasFieldErrors, useForm} from './useForm';

/** A Screen of fields with a pinned submit button. `children` may be a function of the form. */
export function FormScreen({
  initialValues,
  validationSchema,
  onSubmit,
  submitLabel,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const form = useForm({initialValues, validationSchema, onSubmit});
  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <>
            {/* The fields in question may be scrolled out of view. */}
            {hasFieldErrors(form) && (
              <InlineError message={t('validation.summary')} />
            )}
            <FormActions form={form} submitLabel={submitLabel} />
          </>
        }
        {...screenProps}>
        <FormFields form={form}>{children}</FormFields>
      </Screen>
      <UnsavedChangesGuard isActive={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
