import { ALLOWANCE, indiaDate } from '@rural-cargo/shared';
import type { Allowance } from '@rural-cargo/shared/wire';
import type { Tone } from '../../theme';

export type Standing = 'free' | 'low' | 'veryLow' | 'blocked' | 'subscribed';

export const STANDING_TONES: Record<Standing, Tone> = {
  free: 'accent',
  low: 'warning',
  veryLow: 'error',
  blocked: 'error',
  subscribed: 'success',
};

export function standingOf(allowance: Allowance, now: number): Standing {
  const { blocked, subscriptionUntil, freeBookingsUsed } = allowance;
  const [low, veryLow] = ALLOWANCE.warnAt;
  if (blocked) return 'blocked';
  if (subscriptionUntil && subscriptionUntil >= indiaDate(now)) return 'subscribed';
  if (freeBookingsUsed >= veryLow) return 'veryLow';
  return freeBookingsUsed >= low ? 'low' : 'free';
}

/** The count runs on under a plan, but only the first bookings were free. */
export function freeBookings({ freeBookingsUsed }: Allowance): { used: number; free: number } {
  return { used: Math.min(freeBookingsUsed, ALLOWANCE.freeBookings), free: ALLOWANCE.freeBookings };
}
