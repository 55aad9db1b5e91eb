import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {getDay} from '../domain/calendarDays';
import {selectClockOffset, selectTimeZone} from '../store/deviceSlice';

const CHECK_INTERVAL_MS = 30_000;

/** Returns the current day in the organisation's time zone, on the server's clock. */
export function useToday() {
  const timeZone = useSelector(selectTimeZone);
  const today = useSelector(state =>
    getDay(Date.now() + selectClockOffset(state), timeZone),
  );
  const [, setCheckedAt] = useState(0);

  // The selector runs again on each render, so a periodic render notices midnight.
  useEffect(() => {
    const timer = setInterval(
      () => setCheckedAt(Date.now()),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return today;
}
