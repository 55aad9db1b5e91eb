import {useEffect, useState} from 'react';

const TICK_MS = 1000;

/** Returns the whole seconds until `deadlineMs`. It reads the clock because timers stop in the background. */
export function useCountdown(deadlineMs) {
  const [, setTickAt] = useState(0);
  const secondsLeft = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setTickAt(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return secondsLeft;
}
