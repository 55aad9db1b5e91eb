import {getIn, setIn, useFormik, validateYupSchema} from 'formik';
import {useTranslation} from 'react-i18next';

import {getValidationMessage} from '../../formatting';

async function validateValues(values, validationSchema, t) {
  try {
    await validateYupSchema(values, validationSchema);
    return {};
  } catch (error) {
    if (error.name !== 'ValidationError') {
      throw error;
    }
    return error.inner.reduce(
      (errors, failure) =>
        getIn(errors, failure.path)
          ? errors
          : setIn(errors, failure.path, getValidationMessage(failure, t)),
      {},
    );
  }
}

/**
 * Formik with translated yup errors. When `onSubmit` rejects, `status` holds
 * `{ submitError, submittedValues }`; when it resolves, the submitted values become the baseline.
 */
export function useForm({initialValues, validationSchema, onSubmit}) {
  const {t} = useTranslation();
  return useFormik({
    initialValues,
    validate: values =>
      validationSchema ? validateValues(values, validationSchema, t) : {},
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(values, helpers);
        helpers.resetForm({values});
      } catch (submitError) {
        helpers.setStatus({submitError, submittedValues: values});
      }
    },
  });
}

/** Returns the error of the last submission, unless the form's fields already show all of it. */
export function getFormError({status, values}) {
  const fieldNames = Object.keys(status?.submitError?.details?.fields ?? {});
  const isShownBesideFields =
    fieldNames.length > 0 && fieldNames.every(name => name in values);
  return isShownBesideFields ? null : status?.submitError;
}

/** Returns the server's error code for the field `name`, until its value changes. */
export function getServerFieldCode({status, values}, name) {
  const code = status?.submitError?.details?.fields?.[name];
  const isUnchanged =
    code && getIn(status.submittedValues, name) === getIn(values, name);
  return isUnchanged ? code : undefined;
}

export function hasFieldErrors(form) {
  const hasServerError = Object.keys(form.values).some(name =>
    getServerFieldCode(form, name),
  );
  return hasServerError || (form.submitCount > 0 && !form.isValid);
}
