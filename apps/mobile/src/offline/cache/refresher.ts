import type { Trip, User } from '@rural-cargo/shared/wire';
import type { IdPages } from './keys';
import { queries } from './queries';
import type { RecordCache } from './record-cache';

/** Events come in bursts, so fetching waits for the burst to end. */
const SCREEN_DELAY_MS = 250;
/** What is not on screen gives way to what is, on a slow link. */
const BACKGROUND_DELAY_MS = 2000;
const RUN_SHEETS_KEPT_READY = 5;

/** In the background, only what is missing or known to have changed is worth its bytes. */
const ONLY_IF_CHANGED = { staleTime: Infinity };

/** Fetches what has gone stale: first what is on screen, then what has to open offline. */
export class Refresher {
  private timers: ReturnType<typeof setTimeout>[] = [];
  private closed = false;

  constructor(
    private readonly cache: RecordCache,
    private readonly canFetch: () => boolean,
  ) {}

  soon(): void {
    this.timers.forEach(clearTimeout);
    if (this.closed) return;
    this.timers = [
      setTimeout(() => this.fetchOnScreen(), SCREEN_DELAY_MS),
      setTimeout(() => void this.keepReady(), BACKGROUND_DELAY_MS),
    ];
  }

  /** For when events may have been missed. What has not changed costs a 304. */
  async catchUp(): Promise<void> {
    const { client } = this.cache;
    // Cancelling a fetch that is under way would waste a slow link.
    const underWay = client.getQueryCache().findAll({ fetchStatus: 'fetching' });
    await Promise.allSettled(underWay.map((query) => query.promise));
    void client.invalidateQueries({ refetchType: 'none' });
    this.soon();
  }

  close(): void {
    this.closed = true;
    this.timers.forEach(clearTimeout);
  }

  private fetchOnScreen(): void {
    if (!this.canFetch()) return;
    void this.cache.client.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.isInvalidated },
      { cancelRefetch: false },
    );
  }

  private async keepReady(): Promise<void> {
    for (const fetch of this.keptReady()) {
      if (this.closed || !this.canFetch()) return;
      await fetch();
    }
  }

  private *keptReady(): Generator<() => Promise<void>> {
    const { cache } = this;
    const { client } = cache;
    const roles = client.getQueryData<User>(['me'])?.roles ?? [];

    for (const as of roles.filter((role) => role !== 'owner')) {
      const bookings = queries.bookings(cache, { as, when: 'upcoming' });
      yield () => client.prefetchInfiniteQuery({ ...bookings, ...ONLY_IF_CHANGED });
    }
    if (roles.includes('owner')) {
      yield () => client.prefetchQuery({ ...queries.vehicles(), ...ONLY_IF_CHANGED });
    }
    if (!roles.includes('driver')) return;

    const trips = queries.trips(cache, { as: 'driver', when: 'upcoming' });
    yield () => client.prefetchQuery({ ...queries.driver(), ...ONLY_IF_CHANGED });
    yield () => client.prefetchInfiniteQuery({ ...queries.requests(cache), ...ONLY_IF_CHANGED });
    yield () => client.prefetchInfiniteQuery({ ...trips, ...ONLY_IF_CHANGED });

    const tripIds = client.getQueryData<IdPages>(trips.queryKey)?.pages[0]?.items ?? [];
    const loaded = tripIds.filter((id) => {
      const state = client.getQueryState<Trip>(['trip', id]);
      return state?.data?.liveBookings || state?.isInvalidated;
    });
    for (const id of loaded.slice(0, RUN_SHEETS_KEPT_READY)) {
      yield () => client.prefetchQuery({ ...queries.runSheet(cache, id), ...ONLY_IF_CHANGED });
    }
  }
}
