import { useEffect, useState } from 'react';
import { useClock } from '../store/clock.store';

/** The server's time in milliseconds, whatever the phone's clock says. */
export function useServerNow(tickMs = 30_000): number {
  const [phoneNow, setPhoneNow] = useState(() => Date.now());
  useEffect(() => {
    const tick = (): void => setPhoneNow(Date.now());
    const timer = setInterval(tick, tickMs);
    const unsubscribe = useClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickMs]);
  return phoneNow + useClock(({ offsetMs }) => offsetMs);
}
