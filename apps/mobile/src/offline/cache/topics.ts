import type { MessageTopic } from '@rural-cargo/shared';
import type { CacheKey } from './keys';

const TRIPS: CacheKey[] = [['trips'], ['trip'], ['runSheet'], ['ownerDay']];
const JOBS: CacheKey[] = [['bookings'], ['booking'], ['requests'], ['sentOffers']];

/** A change of driver or vehicle can show on any record of those who drive or own it. */
export const FLEET: CacheKey[] = [
  ['me'],
  ['driver'],
  ['vehicles'],
  ['schedules'],
  ...TRIPS,
  ...JOBS,
];

/** The reads that a message may have made stale. A booking is fetched by its id instead. */
export const STALE_AFTER: Record<MessageTopic, CacheKey[]> = {
  booking: [],
  trip: [...TRIPS, ...JOBS, ['schedules']],
  schedule: [...TRIPS, ['schedules']],
  vehicle: FLEET,
  invitation: FLEET,
  plan: [...TRIPS, ...JOBS, ['driver']],
};
