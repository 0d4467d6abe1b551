export const STAGES = ['confirmed', 'picked_up', 'in_transit', 'arrived', 'delivered'] as const;
export type Stage = (typeof STAGES)[number];

export const BOOKING_STATUSES = ['requested', 'quoted', ...STAGES, 'cancelled', 'expired'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export function nextStage(status: BookingStatus): Stage | null {
  const index = (STAGES as readonly BookingStatus[]).indexOf(status);
  return index < 0 ? null : (STAGES[index + 1] ?? null);
}

/** A fixed request that drivers can still answer. */
export function isOpenRequest(status: BookingStatus): boolean {
  return status === 'requested' || status === 'quoted';
}

/** Confirmed and not yet ended. */
export function isLive(status: BookingStatus): boolean {
  return nextStage(status) !== null;
}

export function hasEnded(status: BookingStatus): boolean {
  return !isOpenRequest(status) && !isLive(status);
}

export function canCancel(status: BookingStatus): boolean {
  return isOpenRequest(status) || status === 'confirmed';
}
