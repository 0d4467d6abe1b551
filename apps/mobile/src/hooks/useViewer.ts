import type { Session } from '@rural-cargo/shared/wire';
import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { queries } from '../offline/cache/queries';
import type { OneQuery } from '../offline/cache/query-kinds';
import type { BookingView, TripView } from '../offline/views';
import { Viewer } from '../offline/views/viewer';
import { useClock } from '../store/clock.store';
import { useQueue } from '../store/queue.store';
import { useSession } from '../store/session.store';
import { useUserData } from './useUserData';

export function useViewer(): Viewer {
  const actions = useQueue((queue) => queue.actions);
  const refusals = useQueue((queue) => queue.refusals);
  const offsetMs = useClock((clock) => clock.offsetMs);
  // At sign-out a screen can render once more after the session has gone.
  const [atMount] = useState(() => useSession.getState().session as Session);
  const user = useSession(({ session }) => (session ?? atMount).user);
  return useMemo(
    () => new Viewer({ actions, refusals }, user, offsetMs),
    [actions, refusals, user, offsetMs],
  );
}

function present<Data>(results: { data: Data | undefined }[]): Data[] {
  return results.flatMap(({ data }) => (data === undefined ? [] : [data]));
}

/** Follows records that a list has put in the cache, and fetches nothing. */
function useCached<Data>(records: OneQuery<Data>[]): Data[] {
  return useQueries({
    queries: records.map((query) => ({ ...query, enabled: false })),
    combine: present,
  }) as Data[];
}

export function useBookingViews(ids: string[] = []): BookingView[] {
  const { cache } = useUserData();
  const viewer = useViewer();
  const bookings = useCached(ids.map((id) => queries.booking(cache, id)));
  return useMemo(() => bookings.map((booking) => viewer.booking(booking)), [bookings, viewer]);
}

export function useTripViews(ids: string[] = []): TripView[] {
  const { cache } = useUserData();
  const viewer = useViewer();
  const trips = useCached(ids.map((id) => queries.trip(cache, id)));
  return useMemo(() => trips.map((trip) => viewer.trip(trip)), [trips, viewer]);
}
