import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

/** Returns the last local midnight, in epoch milliseconds, and re-renders at the next one. */
export function useTodayStart(): number {
  const [todayStart, setTodayStart] = useState(startOfToday);

  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now();
    // Each call returns a new Date, so a timer that fires early is scheduled again.
    const timer = setTimeout(() => setTodayStart(startOfToday()), delayMs);
    return () => clearTimeout(timer);
  }, [todayStart]);

  return todayStart.getTime();
}
