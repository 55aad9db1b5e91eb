import {FormikProvider} from 'formik';
import {useState} from 'react';

import {Text} from '../basics/Text';
import {BottomSheet} from '../sheets/BottomSheet';
import {DiscardSheet} from '../sheets/DiscardSheet';
import {FormActions, FormFields} from './FormContent';
import {useForm} from './useForm';

function OpenFormSheet({
  onClose,
  title,
  message,
  initialValues,
  validationSchema,
  onSubmit,
  submitLabel,
  destructive,
  children,
}) {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useForm({
    initialValues,
    validationSchema,
    onSubmit: async (values, helpers) => {
      await onSubmit(values, helpers);
      onClose();
    },
  });
  return (
    <FormikProvider value={form}>
      <BottomSheet
        visible
        title={title}
        onClose={() => (form.dirty ? setIsDiscardOpen(true) : onClose())}
        footer={
          <FormActions
            form={form}
            submitLabel={submitLabel}
            destructive={destructive}
          />
        }>
        {Boolean(message) && <Text color="secondary">{message}</Text>}
        <FormFields form={form}>{children}</FormFields>
        {/* iOS presents a second modal only from inside the first. */}
        <DiscardSheet
          visible={isDiscardOpen}
          onClose={() => setIsDiscardOpen(false)}
          onDiscard={onClose}
        />
      </BottomSheet>
    </FormikProvider>
  );
}

/** A short form in a sheet. It closes when `onSubmit` resolves. */
export function FormSheet({visible, ...sheetProps}) {
  return visible ? <OpenFormSheet {...sheetProps} /> : null;
}
