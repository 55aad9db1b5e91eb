import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {addDays} from '../../domain/calendarDays';
import {useFormat, useToday} from '../../formatting';
import {Button} from '../buttons/Button';
import {Chip, ChipGroup} from '../buttons/Chip';
import {BottomSheet} from '../sheets/BottomSheet';
import {Calendar} from './Calendar';

function usePresets() {
  const {t} = useTranslation();
  const today = useToday();
  const createLastDays = count => ({
    label: t('dateRange.lastDays', {count}),
    range: {from: addDays(today, 1 - count), to: today},
  });
  return [
    {label: t('today'), range: {from: today, to: today}},
    createLastDays(7),
    createLastDays(30),
    {label: t('dateRange.allTime'), range: {from: null, to: null}},
  ].map(preset => ({...preset, value: preset.label}));
}

function findPreset(presets, {from = null, to = null}) {
  return presets.find(({range}) => range.from === from && range.to === to);
}

function DateRangeSheet({initialRange, onApply, onClose}) {
  const {t} = useTranslation();
  const presets = usePresets();
  const [range, setRange] = useState(initialRange);
  const [firstDay, setFirstDay] = useState(null);

  // The first press selects one day; the second extends it to a range.
  function selectDay(day) {
    const [from, to] = [firstDay ?? day, day].sort();
    setRange({from, to});
    setFirstDay(firstDay ? null : day);
  }

  return (
    <BottomSheet
      visible
      title={t('dateRange.title')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={() => onApply(range)} />}>
      <ChipGroup
        scroll
        label={t('dateRange.title')}
        options={presets}
        value={findPreset(presets, range)?.value}
        onChange={value =>
          onApply(presets.find(preset => preset.value === value).range)
        }
      />
      <Calendar from={range.from} to={range.to} onSelectDay={selectDay} />
    </BottomSheet>
  );
}

/** A chip that opens a period sheet. `value` is `{ from, to }`: inclusive days, or null for open. */
export function DateRangeFilter({value, onChange, style}) {
  const {t} = useTranslation();
  const format = useFormat();
  const presets = usePresets();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    findPreset(presets, value)?.label ?? format.formatDateRange(value);
  return (
    <>
      <Chip
        icon="calendar-range"
        label={label}
        aria-label={`${t('dateRange.title')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <DateRangeSheet
          initialRange={value}
          onClose={() => setIsOpen(false)}
          onApply={range => {
            setIsOpen(false);
            onChange(range);
          }}
        />
      )}
    </>
  );
}
