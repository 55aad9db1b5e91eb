import {useTranslation} from 'react-i18next';

import {Button} from '../buttons/Button';
import {ErrorBanner, InlineError} from '../feedback/Banner';
import {Column} from '../layout/Flex';
import {getFormError} from './useForm';

export function FormFields({form, children}) {
  return (
    <Column gap="lg">
      {typeof children === 'function' ? children(form) : children}
    </Column>
  );
}

/** The submit button, under a notice of what stopped the last submission. */
export function FormActions({form, submitLabel, destructive = false}) {
  const {t} = useTranslation();
  const hasInvalidFields = form.submitCount > 0 && !form.isValid;
  return (
    <>
      <ErrorBanner error={getFormError(form)} />
      {hasInvalidFields && <InlineError message={t('validation.summary')} />}
      <Button
        label={submitLabel ?? t('save')}
        variant={destructive ? 'danger' : 'primary'}
        loading={form.isSubmitting}
        onPress={() => form.submitForm()}
      />
    </>
  );
}
