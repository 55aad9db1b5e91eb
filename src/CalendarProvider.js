import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {getDay} from './domain/calendarDays';
import {CalendarContext} from './formatting';
import {selectClockOffset, selectTimeZone} from './store/deviceSlice';

const CHECK_INTERVAL_MS = 30_000;

/** Provides the current day in the organisation's time zone, on the server's clock. */
export function CalendarProvider({children}) {
  const timeZone = useSelector(selectTimeZone);
  const clockOffsetMs = useSelector(selectClockOffset);
  const [, setCheckedAt] = useState(0);
  const today = getDay(Date.now() + clockOffsetMs, timeZone);
  const calendar = useMemo(() => ({today, timeZone}), [today, timeZone]);

  // A periodic render notices midnight.
  useEffect(() => {
    const timer = setInterval(
      () => setCheckedAt(Date.now()),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <CalendarContext.Provider value={calendar}>
      {children}
    </CalendarContext.Provider>
  );
}
