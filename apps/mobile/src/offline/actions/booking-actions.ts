import {
  hasEnded,
  isOpenRequest,
  nextStage,
  sharedFare,
  totalGrams,
  type Stage,
} from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import { bookingService } from '../../services/booking.service';
import type { RecordCache } from '../cache/record-cache';
import type { ExpectedBooking } from '../views/types';
import { unsentBooking } from '../views/unsent-records';
import { changing, creating, declare, recordName } from './declaration';
import type { ActionInputs } from './inputs';

/** Each stage needs the ones before it. */
export function progressOf(bookingId: string): string {
  return `progress:${bookingId}`;
}

export function expectStage(
  booking: ExpectedBooking,
  stage: Stage,
  at: string,
): Partial<ExpectedBooking> {
  if (nextStage(booking.expectedStatus) !== stage) return {};
  return { expectedStatus: stage, pendingStages: [...booking.pendingStages, { stage, at }] };
}

export function storeBooking(cache: RecordCache, booking: Booking): void {
  cache.bookingChanged(booking);
}

function expectCancelled(_: unknown, booking: ExpectedBooking): Partial<ExpectedBooking> {
  return hasEnded(booking.expectedStatus) ? {} : { expectedStatus: 'cancelled' };
}

function fareSeen({ match, items }: ActionInputs['bookShared']): number {
  return sharedFare(match.ratePerKg, totalGrams(items));
}

export const bookingActions = {
  ...declare('bookShared', {
    offline: 'pending',
    call: (input, id) => {
      const { match, ...fields } = input;
      return bookingService.create({
        ...fields,
        id,
        hireType: 'shared',
        tripId: match.id,
        expectedAmount: fareSeen(input),
      });
    },
    links: (_, id) => creating('booking', id),
    creates: {
      booking: (input, context) => ({
        ...unsentBooking(input, context),
        hireType: 'shared',
        tripId: input.match.id,
        pickupAt: input.match.pickupAt,
        fareEstimate: fareSeen(input),
        expectedStatus: 'confirmed',
      }),
    },
    applied: storeBooking,
  }),

  ...declare('requestFixed', {
    offline: 'pending',
    call: (input, id) => bookingService.create({ ...input, id, hireType: 'fixed' }),
    links: ({ replaces }, id) => {
      const links = creating('booking', id);
      const replaced = replaces ? [recordName('booking', replaces)] : [];
      return { ...links, touches: [...links.touches, ...replaced] };
    },
    creates: {
      booking: (input, context) => ({
        ...unsentBooking(input, context),
        hireType: 'fixed',
        pickupAt: input.pickupAt,
        fareEstimate: input.expectedAmount ?? 0,
      }),
    },
    expects: {
      booking: ({ replaces }, { id, expectedStatus }) =>
        id === replaces && isOpenRequest(expectedStatus) ? { expectedStatus: 'cancelled' } : {},
    },
    applied: (cache, booking, { replaces }) => {
      storeBooking(cache, booking);
      if (replaces) cache.refresh(['booking', replaces], ['bookings']);
    },
  }),

  ...declare('cancelBooking', {
    offline: 'pending',
    call: ({ bookingId }) => bookingService.cancel(bookingId),
    links: ({ bookingId }) => changing('booking', bookingId),
    expects: { booking: expectCancelled },
    applied: storeBooking,
  }),

  ...declare('releaseBooking', {
    offline: 'pending',
    call: ({ bookingId, reason }) => bookingService.release(bookingId, { reason }),
    links: ({ bookingId }) => changing('booking', bookingId),
    expects: { booking: expectCancelled },
    applied: storeBooking,
  }),

  ...declare('advanceStage', {
    offline: 'pending',
    call: ({ bookingId, ...change }) => bookingService.advance(bookingId, change),
    links: ({ bookingId }) =>
      changing('booking', bookingId, {
        needs: [progressOf(bookingId)],
        provides: [progressOf(bookingId)],
      }),
    expects: {
      booking: ({ stage, finalAmount }, booking, { at }) => ({
        ...expectStage(booking, stage, at),
        pendingAmount: finalAmount ?? null,
      }),
    },
    applied: storeBooking,
  }),

  ...declare('rateBooking', {
    offline: 'pending',
    call: ({ bookingId, stars }) => bookingService.rate(bookingId, { stars }),
    links: ({ bookingId }) => changing('booking', bookingId),
    expects: { booking: ({ stars }) => ({ rating: stars }) },
    applied: storeBooking,
  }),
};
