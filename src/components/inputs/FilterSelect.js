import {useState} from 'react';

import {Chip} from '../buttons/Chip';
import {SelectSheet} from '../sheets/SelectSheet';

/** A chip that shows the chosen option and opens a SelectSheet. */
export function FilterSelect({
  title,
  options,
  value,
  valueLabel,
  onChange,
  icon,
  selected,
  style,
  ...sheetProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    valueLabel ??
    options?.find(option => option.value === value)?.label ??
    title;
  return (
    <>
      <Chip
        icon={icon}
        selected={selected}
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        {...sheetProps}
      />
    </>
  );
}
