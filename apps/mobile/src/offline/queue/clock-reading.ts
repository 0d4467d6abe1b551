import { DAY_MS, MINUTE_MS } from '@rural-cargo/shared';

/** Times this close are the same time, given a slow network's delays. */
const CLOSE_MS = MINUTE_MS;
/** A phone that seems to have been out of touch for longer more likely has a wrong clock. */
const LONGEST_SILENCE_MS = 60 * DAY_MS;

/** All that the phone knows of the time at one moment. */
export interface ClockReading {
  /** The phone's own clock, which can be changed at any time. */
  phoneMs: number;
  /** How far the server's clock was ahead of it at the last reply. */
  offsetMs: number;
  /** The latest server time seen, plus the time that has surely passed since. */
  notBefore: number | null;
  /** Tells this start of the app from the others. */
  run: number;
  /** Has grown, within one run, by no more than the time that has passed. */
  runMs: number;
}

const areClose = (one: number, other: number): boolean => Math.abs(one - other) <= CLOSE_MS;

/** The server's time at a reading. It is `doubtful` if the phone's clock cannot be believed. */
export function bestGuess({ phoneMs, offsetMs, notBefore }: ClockReading): {
  at: number;
  doubtful: boolean;
} {
  const unchanged = phoneMs + offsetMs;
  if (notBefore === null) return { at: unchanged, doubtful: false };
  // The bare clock is right if it was corrected since the last reply.
  const at = [unchanged, phoneMs].find(
    (time) => time >= notBefore - CLOSE_MS && time <= notBefore + LONGEST_SILENCE_MS,
  );
  return { at: at ?? Math.max(unchanged, notBefore), doubtful: at === undefined };
}

/**
 * How long ago a tap was. `now` has to follow a reply, so that its offset is true.
 *
 * An offset that differs from the tap's means that the clock was changed, before the tap or after
 * it. If both can be true the later time is taken, and if neither, the latest that is possible:
 * a stage may be dated when the server heard of it, but never before it happened.
 */
export function msSince(tap: ClockReading, now: ClockReading): number {
  const serverNow = now.phoneMs + now.offsetMs;
  const notAfter = serverNow - (tap.run === now.run ? now.runMs - tap.runMs : 0);
  const notBefore = tap.notBefore ?? -Infinity;
  const ifChangedBefore = tap.phoneMs + now.offsetMs;
  const ifChangedAfter = tap.phoneMs + tap.offsetMs;

  let times = [ifChangedBefore, ifChangedAfter];
  if (areClose(ifChangedBefore, ifChangedAfter)) times = [ifChangedBefore];
  else if (areClose(ifChangedAfter, notBefore)) times = [ifChangedAfter];
  const possible = times.filter(
    (time) => time >= notBefore - CLOSE_MS && time <= notAfter + CLOSE_MS,
  );
  const tapped = possible.length > 0 ? Math.max(...possible) : notAfter;
  return serverNow - Math.min(tapped, notAfter);
}
