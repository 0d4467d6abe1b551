import { MINUTE_MS } from '@rural-cargo/shared';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { bestGuess, type ClockReading } from '../offline/queue/clock-reading';
import { persistedAs } from './persisted';

/** Smaller differences are the network's delay, and following them would make countdowns jump. */
const TOLERANCE_MS = 5000;
const SAVE_EVERY_MS = MINUTE_MS;

interface KeptClock {
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
  /** The latest server time that the phone has seen. */
  seenAt: number | null;
}

/** `performance.now` ignores changes to the phone's clock, but stands still while the phone sleeps. */
const launch = { id: Math.random(), runMs: performance.now() };
let lastReply: { serverTime: number; phoneMs: number; runMs: number } | null = null;

export const useClock = create(
  persist<KeptClock>(() => ({ offsetMs: 0, seenAt: null }), {
    ...persistedAs('clock'),
    merge: (stored, current) => (lastReply ? current : { ...current, ...(stored as KeptClock) }),
  }),
);

export function noteServerTime(serverTime: number): void {
  const { seenAt } = useClock.getState();
  lastReply = { serverTime, phoneMs: Date.now(), runMs: performance.now() };
  if (Math.abs(serverTime - toServerTime(Date.now())) > TOLERANCE_MS) {
    useClock.setState({ offsetMs: serverTime - Date.now(), seenAt: serverTime });
  } else if (seenAt === null || Math.abs(serverTime - seenAt) > SAVE_EVERY_MS) {
    useClock.setState({ seenAt: serverTime });
  }
}

/** The API has answered since the app started, the phone last slept or its clock was changed. */
export function hasRecentReply(): boolean {
  if (!lastReply) return false;
  const unexplained = Date.now() - lastReply.phoneMs - (performance.now() - lastReply.runMs);
  return Math.abs(unexplained) <= TOLERANCE_MS;
}

export function readClock(): ClockReading {
  const { offsetMs, seenAt } = useClock.getState();
  const runMs = Math.round(performance.now());
  const known = lastReply ?? { serverTime: seenAt, runMs: launch.runMs };
  const notBefore = known.serverTime && Math.round(known.serverTime + runMs - known.runMs);
  return { phoneMs: Date.now(), offsetMs, notBefore, run: launch.id, runMs };
}

export function toServerTime(phoneTime: number): number {
  return phoneTime + useClock.getState().offsetMs;
}

export function serverNow(): number {
  return bestGuess(readClock()).at;
}
