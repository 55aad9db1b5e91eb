import {FormikProvider} from 'formik';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {Text} from '../basics/Text';
import {Column} from '../layout/Flex';
import {BottomSheet} from '../sheets/BottomSheet';
import {ConfirmButtons, ConfirmQuestion} from '../sheets/ConfirmContent';
import {useDiscardPrompt} from '../sheets/DiscardSheet';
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
  const discardPrompt = useDiscardPrompt();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    initialValues,
    validationSchema,
    onSubmit: async (values, helpers) => {
      await onSubmit(values, helpers);
      onClose();
    },
  });

  function requestClose() {
    if (form.dirty) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  function resumeEditing() {
    setIsConfirmingDiscard(false);
  }

  const formSheetProps = {
    title,
    onClose: requestClose,
    footer: (
      <FormActions
        form={form}
        submitLabel={submitLabel}
        destructive={destructive}
      />
    ),
  };
  // The question shares the form's Modal. If two stacked Modals unmount together,
  // iOS dismisses only the upper one, and the lower one blocks all touches.
  const discardSheetProps = {
    label: discardPrompt.title,
    onClose: resumeEditing,
    footer: (
      <ConfirmButtons
        {...discardPrompt}
        onConfirm={onClose}
        onCancel={resumeEditing}
      />
    ),
  };

  return (
    <FormikProvider value={form}>
      <BottomSheet
        visible
        {...(isConfirmingDiscard ? discardSheetProps : formSheetProps)}>
        {isConfirmingDiscard && <ConfirmQuestion {...discardPrompt} />}
        <Column style={isConfirmingDiscard && styles.hidden}>
          {Boolean(message) && <Text color="secondary">{message}</Text>}
          <FormFields form={form}>{children}</FormFields>
        </Column>
      </BottomSheet>
    </FormikProvider>
  );
}

/** A short form in a sheet. It closes when `onSubmit` resolves. */
export function FormSheet({visible, ...sheetProps}) {
  return visible ? <OpenFormSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
