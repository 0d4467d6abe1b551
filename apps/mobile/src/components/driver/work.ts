import { HOUR_MS, indiaDate, isLive } from '@rural-cargo/shared';
import type { When } from '@rural-cargo/shared/wire';
import { inListOrder } from '../../offline/cache/list-rules';
import type { BookingView, TripView } from '../../offline/views';

/** From this long before a pickup, the vehicle is taken to be on its way there. */
const APPROACH_MS = 3 * HOUR_MS;

export type Work = { id: string; at: string } & ({ trip: TripView } | { job: BookingView });

interface Loaded<Item> {
  items: Item[];
  hasMore: boolean;
}

/**
 * A load is left to its trip where that is listed, and stands by itself where it is not, as after
 * a swap. The list stops where either's loaded pages end, so that a later page adds only to the foot.
 */
export function mergeWork(when: When, trips: Loaded<TripView>, jobs: Loaded<BookingView>): Work[] {
  const merged = inListOrder<Work>(
    [
      ...trips.items.map((trip) => ({ id: trip.id, at: trip.departAt, trip })),
      ...jobs.items.map((job) => ({ id: job.id, at: job.pickupAt, job })),
    ],
    when,
    ({ at }) => at,
  );
  const lastLoaded = [trips, jobs]
    .filter((list) => list.hasMore)
    .map((list) => list.items.at(-1)?.id);
  const end = merged.findIndex(({ id }) => lastLoaded.includes(id));
  const tripIds = new Set<string | null>(trips.items.map(({ id }) => id));
  const shown = new Set(
    (end < 0 ? merged : merged.slice(0, end + 1)).map((work) =>
      'job' in work && tripIds.has(work.job.tripId) ? work.job.tripId : work.id,
    ),
  );
  return merged.filter(({ id }) => shown.has(id));
}

/** Unfinished work of earlier days is still today's. */
export function dueToday(upcoming: Work[], now: number): Work[] {
  return upcoming.filter(
    (work) =>
      indiaDate(Date.parse(work.at)) <= indiaDate(now) ||
      ('job' in work && isUnderWay(work.job, now)),
  );
}

/** A job for next week is no reason to tell anybody where its driver is. */
export function isUnderWay(
  { expectedStatus, pickupAt }: Pick<BookingView, 'expectedStatus' | 'pickupAt'>,
  now: number,
): boolean {
  if (expectedStatus === 'confirmed') return Date.parse(pickupAt) - now <= APPROACH_MS;
  return isLive(expectedStatus);
}

/** A pickup just after midnight is tonight's work, not another day's. */
export function isForLaterDay({ pickupAt }: Pick<BookingView, 'pickupAt'>, now: number): boolean {
  return (
    indiaDate(Date.parse(pickupAt)) > indiaDate(now) && Date.parse(pickupAt) - now > APPROACH_MS
  );
}
