import { isOpenRequest, toPaise, toRupees } from '@rural-cargo/shared';
import type { BookingView } from '../../offline/views';
import { serverNow } from '../../store/clock.store';
import { liveOffers } from '../offers/offer-status';

interface HeadlineAmount {
  kind: 'asked' | 'chosen' | 'lowest' | 'estimate' | 'agreed' | 'final';
  rupees: number;
}

/** The one figure that sums a booking up, or null when there is none to go by. */
export function headlineAmount(booking: BookingView): HeadlineAmount | null {
  const { status, finalAmount, fareEstimate, offers, request } = booking;
  if (status === 'cancelled' || status === 'expired') return null;
  if (finalAmount !== null) return { kind: 'final', rupees: finalAmount };
  if (!isOpenRequest(status)) return { kind: 'agreed', rupees: fareEstimate };

  const chosen = offers.find(({ id }) => id === booking.acceptingOfferId);
  if (chosen) return { kind: 'chosen', rupees: chosen.amount };
  const [lowest] = liveOffers(booking, serverNow());
  if (lowest) return { kind: 'lowest', rupees: lowest.amount };
  if (request?.direct?.state === 'declined') return null;
  if (request?.direct) return { kind: 'asked', rupees: request.direct.amount };
  return fareEstimate > 0 ? { kind: 'estimate', rupees: fareEstimate } : null;
}

/** What the driver collects for a load. The amount of a delivery that waits to be sent counts. */
export function fareOf(load: BookingView): number | undefined {
  return load.pendingAmount ?? headlineAmount(load)?.rupees;
}

export function totalFare(loads: BookingView[]): number {
  const carried = loads.filter(({ expectedStatus }) => expectedStatus !== 'cancelled');
  return toRupees(carried.reduce((paise, load) => paise + toPaise(fareOf(load) ?? 0), 0));
}
