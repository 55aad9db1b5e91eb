import {useField, useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getFieldErrorMessage, useFormat} from '../../formatting';
import {Button} from '../buttons/Button';
import {ChipGroup} from '../buttons/Chip';
import {Calendar} from '../inputs/Calendar';
import {Field} from '../inputs/Field';
import {PickerInput} from '../inputs/PickerInput';
import {SwitchRow} from '../inputs/SwitchRow';
import {TextInput} from '../inputs/TextInput';
import {CardList} from '../lists/CardList';
import {BottomSheet} from '../sheets/BottomSheet';
import {SelectSheet} from '../sheets/SelectSheet';
import {getServerFieldCode} from './useForm';

/** Binds one form value, with its validation error or else the server's. */
export function useFormField(name) {
  const {t} = useTranslation();
  const [{value}, meta, helpers] = useField(name);
  const serverCode = getServerFieldCode(useFormikContext(), name);
  const serverError = serverCode && getFieldErrorMessage(serverCode, t);
  return {
    value,
    error: (meta.touched && meta.error) || serverError,
    setValue: nextValue => helpers.setValue(nextValue),
    // An empty field is not reported before submission: the message would move the next target.
    handleBlur: () => helpers.setTouched(meta.touched || Boolean(value)),
  };
}

export function TextField({name, ...inputProps}) {
  const {value, error, setValue, handleBlur} = useFormField(name);
  return (
    <TextInput
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}

// A whole number takes no separator, so that "1.000" is reported instead of being read as 1.
const INTEGER_PATTERN = /^-?\d+$/;
const DECIMAL_PATTERN = /^-?\d*[.,]?\d*$/;

/** Returns null for empty `text`, and NaN if it does not match `pattern`. */
function parseNumber(text, pattern) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return pattern.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

export function NumberField({name, decimal = false, ...inputProps}) {
  const {value, error, setValue, handleBlur} = useFormField(name);
  // The typed text is kept because "1." and "-" have no number that prints the same.
  const [typedText, setTypedText] = useState('');
  const pattern = decimal ? DECIMAL_PATTERN : INTEGER_PATTERN;
  const text = Object.is(parseNumber(typedText, pattern), value)
    ? typedText
    : String(value ?? '');
  return (
    <TextInput
      value={text}
      error={error}
      // The decimal pads have no minus sign, which coordinates need.
      keyboardType={decimal ? 'numbers-and-punctuation' : 'number-pad'}
      onChangeText={nextText => {
        setTypedText(nextText);
        setValue(parseNumber(nextText, pattern));
      }}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}

export function SwitchField({
  name,
  label,
  hint,
  description = hint,
  ...rowProps
}) {
  const {value, error, setValue} = useFormField(name);
  return (
    <Field error={error}>
      <CardList>
        <SwitchRow
          label={label}
          description={description}
          value={Boolean(value)}
          onChange={setValue}
          {...rowProps}
        />
      </CardList>
    </Field>
  );
}

export function ChipField({name, label, hint, options}) {
  const {value, error, setValue} = useFormField(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}

export function SelectField({
  name,
  label,
  hint,
  placeholder,
  valueLabel,
  disabled,
  onSelect,
  ...sheetProps
}) {
  const {value, error, setValue} = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const [pickedOption, setPickedOption] = useState(null);
  const knownOptions = [...(sheetProps.options ?? []), pickedOption];
  const text =
    knownOptions.find(option => option && option.value === value)?.label ??
    valueLabel;
  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        error={error}
        text={text}
        placeholder={placeholder}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={label}
        value={value}
        onClose={() => setIsOpen(false)}
        onSelect={(nextValue, option) => {
          setPickedOption(option);
          setValue(nextValue);
          onSelect?.(nextValue, option);
        }}
        {...sheetProps}
      />
    </>
  );
}

export function DateField({name, label, hint, placeholder}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {value, error, setValue} = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day) {
    setIsOpen(false);
    setValue(day);
  }

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        error={error}
        icon="calendar-outline"
        text={value && format.formatDate(value)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={
          value && (
            <Button
              label={t('calendar.clear')}
              variant="secondary"
              onPress={() => selectDay(null)}
            />
          )
        }>
        <Calendar from={value || null} onSelectDay={selectDay} />
      </BottomSheet>
    </>
  );
}
