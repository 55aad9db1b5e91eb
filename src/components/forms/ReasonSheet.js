import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {reasonSchema} from '../../domain/fieldSchemas';
import {TextField} from './fields';
import {FormSheet} from './FormSheet';

const formSchema = object({reason: reasonSchema.required()});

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
      validationSchema={formSchema}
      submitLabel={confirmLabel}
      onSubmit={({reason}) => onConfirm(reason.trim())}
      {...sheetProps}>
      {children}
      <TextField name="reason" label={label ?? t('reason')} multiline />
    </FormSheet>
  );
}
