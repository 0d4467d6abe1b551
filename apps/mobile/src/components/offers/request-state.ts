import { isOpenRequest, type VehicleType } from '@rural-cargo/shared';
import type { FixedRequest } from '@rural-cargo/shared/wire';
import type { BookingView } from '../../offline/views';
import { liveOffers } from './offer-status';

export const DIRECT_LOOKS = {
  waiting: { tone: 'warning', icon: 'timer' },
  countered: { tone: 'info', icon: 'quote' },
  declined: { tone: 'error', icon: 'cancel' },
  unanswered: { tone: 'warning', icon: 'clock' },
  lapsed: { tone: 'warning', icon: 'clock' },
} as const;

export type DirectState = keyof typeof DIRECT_LOOKS;

/** Null unless the booking is an open request to one driver. */
export function directStateAt(booking: BookingView, now: number): DirectState | null {
  const direct = booking.request?.direct;
  if (!direct || !isOpenRequest(booking.expectedStatus)) return null;
  if (liveOffers(booking, now).length > 0) return 'countered';
  if (direct.state === 'declined') return 'declined';
  if (booking.offers.length > 0) return 'lapsed';
  return now < Date.parse(direct.answerBy) ? 'waiting' : 'unanswered';
}

/** She may have stopped waiting, and the driver's Accept would still confirm the booking. */
export function isLeftHanging(state: DirectState | null): boolean {
  return state === 'unanswered' || state === 'lapsed';
}

/** Whether the server would take "Send to all" or "Ask again" now. */
export function mayBroadcast(booking: BookingView, request: FixedRequest, now: number): boolean {
  const state = directStateAt(booking, now);
  return state === 'countered' || state === 'declined' || now >= Date.parse(request.askAgainAt);
}

/** Whether she has reason to look beyond the drivers who have her request. */
export function needsOthers(booking: BookingView, request: FixedRequest, now: number): boolean {
  if (now >= Date.parse(request.expiresAt)) return false;
  if (request.direct) return directStateAt(booking, now) !== 'waiting';
  if (liveOffers(booking, now).length > 0) return false;
  const wasAnswered = booking.offers.length > 0 || request.declined >= request.asked;
  return wasAnswered || mayBroadcast(booking, request, now);
}

export function typesAsked({ vehicleType, vehicleTypes }: FixedRequest): VehicleType[] {
  return vehicleTypes ?? [vehicleType];
}
