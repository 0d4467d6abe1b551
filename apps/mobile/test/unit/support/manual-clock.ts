import type { ClockReading } from '../../../src/offline/queue/clock-reading';

/** A phone's clock whose timers fire only when it is moved. */
export function manualClock(start = 0) {
  let now = start;
  const timers = new Set<{ at: number; call: () => void }>();
  return {
    read: (): ClockReading => ({ phoneMs: now, offsetMs: 0, notBefore: null, run: 1, runMs: now }),
    after(ms: number, call: () => void) {
      const timer = { at: now + ms, call };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms: number) {
      now += ms;
      for (const timer of [...timers]) if (timer.at <= now && timers.delete(timer)) timer.call();
    },
  };
}

/** Lets every promise that waits on no timer or socket run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
