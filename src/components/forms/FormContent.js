import {useTranslation} from 'react-i18next';

import {Button} from '../buttons/Button';
import {ErrorBanner} from '../feedback/Banner';
import {Column} from '../layout/Flex';
import {getFormError} from './useForm';

export function FormFields({form, children}) {
  return (
    <Column gap="lg">
      {typeof children === 'function' ? children(form) : children}
    </Column>
  );
}

/** The submit button, under the error of the last submission. */
export function FormActions({form, submitLabel, destructive = false}) {
  const {t} = useTranslation();
  return (
    <>
      <ErrorBanner error={getFormError(form)} />
      <Button
        label={submitLabel ?? t('save')}
        variant={destructive ? 'danger' : 'primary'}
        loading={form.isSubmitting}
        onPress={() => form.submitForm()}
      />
    </>
  );
}
