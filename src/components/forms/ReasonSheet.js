import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {TextField} from './fields';
import {FormSheet} from './FormSheet';

const MAX_REASON_LENGTH = 500;

const reasonSchema = object({
  reason: string().trim().required().max(MAX_REASON_LENGTH),
});

/** Asks for the reason of an action, and calls `onConfirm(reason)`. */
export function ReasonSheet({
  label,
  confirmLabel,
  onConfirm,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  return (
    <FormSheet
      initialValues={{reason: ''}}
      validationSchema={reasonSchema}
      submitLabel={confirmLabel}
      onSubmit={({reason}) => onConfirm(reason.trim())}
      {...sheetProps}>
      {children}
      <TextField name="reason" label={label ?? t('reason')} multiline />
    </FormSheet>
  );
}
