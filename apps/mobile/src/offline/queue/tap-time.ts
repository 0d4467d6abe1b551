import { bestGuess, msSince, type ClockReading } from './clock-reading';
import type { Action } from './types';

/** An action stored with no reading has only the phone's clock to go by. */
function readingOf({ queuedAt, clock }: Action, offsetMs: number): ClockReading {
  return { phoneMs: queuedAt, offsetMs, notBefore: null, run: -1, runMs: 0, ...clock };
}

export function stamp({ phoneMs, ...clock }: ClockReading): Pick<Action, 'queuedAt' | 'clock'> {
  return { queuedAt: phoneMs, clock };
}

/** When the person tapped, by the server's clock, as far as the phone could tell then. */
export function tappedAt(action: Action, offsetMs: number): number {
  return bestGuess(readingOf(action, offsetMs)).at;
}

export function waitedMs(action: Action, now: ClockReading): number {
  return msSince(readingOf(action, now.offsetMs), now);
}
