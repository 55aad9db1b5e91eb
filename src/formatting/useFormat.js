import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createFormatter} from './createFormatter';

/** Carries the organisation's IANA time zone. */
export const TimeZoneContext = createContext('UTC');

export function useFormat() {
  const {t, i18n} = useTranslation();
  const timeZone = useContext(TimeZoneContext);
  const {language} = i18n;
  return useMemo(
    () => createFormatter({t, language, timeZone}),
    [t, language, timeZone],
  );
}
