import { formatRegNo, formatRupees } from '@rural-cargo/shared';
import type { Booking, Contact, Place, Trip, Vehicle } from '@rural-cargo/shared/wire';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useUnsent } from '../../hooks/useUnsent';
import { useUserData } from '../../hooks/useUserData';
import { useBookingViews, useTripViews } from '../../hooks/useViewer';
import type { Action } from '../../offline/queue/types';

interface Subject {
  /** Which record the action is about, and for how much. Empty if there is nothing to add. */
  line: string;
  /** The other party to its booking. */
  contact: Contact | null;
}

function amountOf(action: Action): number | undefined {
  if (action.type === 'advanceStage') return action.input.finalAmount;
  if (action.type === 'acceptOffer') return action.input.expectedAmount;
  if (action.type !== 'sendOffer') return undefined;
  const { offer } = action.input;
  return offer.kind === 'custom' ? offer.amount : offer.expectedAmount;
}

function endsOf({ input }: Action, booking?: Booking, trip?: Trip): Place[] {
  const record = booking ?? trip ?? input;
  if ('pickup' in record) return [record.pickup, record.drop];
  return 'origin' in record ? [record.origin, record.destination] : [];
}

export function useActionSubject(action: Action): Subject {
  const { cache } = useUserData();
  const label = usePlaceLabel();
  const { input } = action;
  const bookingId = 'bookingId' in input ? input.bookingId : null;
  const tripId = 'tripId' in input ? input.tripId : null;
  const unsentBooking = useUnsent('booking', bookingId);
  const unsentTrip = useUnsent('trip', tripId);
  const [booking = unsentBooking] = useBookingViews(bookingId ? [bookingId] : []);
  const [trip = unsentTrip] = useTripViews(tripId ? [tripId] : []);

  const vehicles = cache.client.getQueryData<Vehicle[]>(['vehicles']);
  const vehicle =
    'vehicleId' in input ? vehicles?.find(({ id }) => id === input.vehicleId) : undefined;
  const regNo = 'regNo' in input ? input.regNo : vehicle?.regNo;
  const amount = amountOf(action);
  const isCustomer = booking?.customerId === cache.userId;
  const parts = [
    !isCustomer && booking?.customer.name,
    endsOf(action, booking, trip)
      .map((place) => label(place))
      .join(' → '),
    regNo && formatRegNo(regNo),
    amount !== undefined && formatRupees(amount),
  ];
  return {
    line: parts.filter(Boolean).join(' · '),
    contact: (isCustomer ? booking.driver : booking?.customer) ?? null,
  };
}
