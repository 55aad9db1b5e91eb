import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFormatter} from './createFormatter';

/** Carries `{today, timeZone}`: the day on the server's clock, in the organisation's time zone. */
export const CalendarContext = createContext(null);

export function useCalendar() {
  return useContext(CalendarContext);
}

export function useToday() {
  return useCalendar().today;
}

export function useFormat() {
  const {t, i18n} = useTranslation();
  const {today, timeZone} = useCalendar();
  const {language} = i18n;
  return useMemo(
    () => createFormatter({t, language, today, timeZone}),
    [t, language, today, timeZone],
  );
}
