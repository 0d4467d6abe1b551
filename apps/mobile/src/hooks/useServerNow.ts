import { useEffect, useState } from 'react';
import { bestGuess } from '../offline/queue/clock-reading';
import { readClock, useClock } from '../store/clock.store';

const guessNow = (): ReturnType<typeof bestGuess> => bestGuess(readClock());

/** The server's time, and whether the phone's clock has made it doubtful. */
export function useTimeGuess(tickMs = 30_000): ReturnType<typeof bestGuess> {
  const [guess, setGuess] = useState(guessNow);
  useEffect(() => {
    const tick = (): void => setGuess(guessNow());
    const timer = setInterval(tick, tickMs);
    const unsubscribe = useClock.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickMs]);
  return guess;
}

/** The server's time in milliseconds, whatever the phone's clock says. */
export function useServerNow(tickMs?: number): number {
  return useTimeGuess(tickMs).at;
}
