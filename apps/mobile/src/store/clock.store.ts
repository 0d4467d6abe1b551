import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedAs } from './persisted';

/** Smaller differences are the network's delay, and following them would make countdowns jump. */
const TOLERANCE_MS = 5000;

/** How far the server's clock is ahead of the phone's. */
export const useClock = create(persist(() => ({ offsetMs: 0 }), persistedAs('clock')));

export function noteServerTime(serverTime: number): void {
  if (Math.abs(serverTime - serverNow()) > TOLERANCE_MS) {
    useClock.setState({ offsetMs: serverTime - Date.now() });
  }
}

export function toServerTime(phoneTime: number): number {
  return phoneTime + useClock.getState().offsetMs;
}

export function serverNow(): number {
  return toServerTime(Date.now());
}
