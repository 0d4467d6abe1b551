import type {
  Booking,
  DriverProfile,
  Inbox,
  Notification,
  Offer,
  Page,
  RunSheet,
  Trip,
  User,
  Vehicle,
  WeeklySchedule,
} from '@rural-cargo/shared/wire';
import type { QueryClient } from '@tanstack/react-query';
import { withDeclined, withOffer, withPosition } from './booking-changes';
import { readUpTo, withNotification } from './inbox-changes';
import type { BookingFilter, CacheKey, IdPages, Pages, TripFilter } from './keys';
import { bookingFits, tripFits } from './list-rules';

function replaced<Item extends { id: string }>(
  items: Item[],
  id: string,
  item: Item | null,
): Item[] {
  if (!item) return items.filter((known) => known.id !== id);
  if (!items.some((known) => known.id === id)) return [...items, item];
  return items.map((known) => (known.id === id ? item : known));
}

function placesOf({ origin, via, destination }: Trip): string {
  return [origin, ...via, destination].map(({ lat, lng }) => [lat, lng]).join();
}

/** Writes what the server has said into one person's query cache. */
export class RecordCache {
  constructor(
    readonly client: QueryClient,
    readonly userId: string,
    /** Called when something has been marked stale, to fetch what is on screen or kept ready. */
    private readonly onStale: () => void,
  ) {}

  booking(id: string): Booking | undefined {
    return this.client.getQueryData(['booking', id]);
  }

  /** Keeps the higher version, so that a slow reply never moves a screen backwards. */
  putBooking(arrived: Booking): Booking {
    const cached = this.booking(arrived.id);
    if (cached && cached.version > arrived.version) return cached;
    // A position does not raise the version, so the newer one is kept apart from the rest.
    const position = cached?.driverId === arrived.driverId ? cached.position : null;
    const booking = position ? withPosition(arrived, position) : arrived;
    this.client.setQueryData(['booking', booking.id], booking);
    return booking;
  }

  /** Lists leave the route out, so the one already known is kept while its places stand. */
  putTrip(arrived: Trip): Trip {
    const cached = this.client.getQueryData<Trip>(['trip', arrived.id]);
    const known = cached && placesOf(cached) === placesOf(arrived) ? cached : arrived;
    const trip = { ...arrived, routePolyline: arrived.routePolyline ?? known.routePolyline };
    this.client.setQueryData(['trip', trip.id], trip);
    return trip;
  }

  putRunSheet({ trip, bookings }: RunSheet): string[] {
    this.putTrip(trip);
    return bookings.map((booking) => this.putBooking(booking).id);
  }

  /** Changes part of what is cached, without making it look newer than it is. */
  patch<Data>(key: CacheKey, change: (data: Data) => Data): void {
    for (const query of this.client.getQueryCache().findAll({ queryKey: key })) {
      const { data, dataUpdatedAt, isInvalidated, fetchStatus } = query.state;
      if (data !== undefined) {
        this.client.setQueryData(query.queryKey, change(data as Data), {
          updatedAt: dataUpdatedAt,
        });
      }
      // A fetch that began before the change would undo it on landing.
      if (isInvalidated || fetchStatus === 'fetching') this.refresh(query.queryKey as CacheKey);
    }
  }

  refresh(...keys: CacheKey[]): void {
    for (const queryKey of keys) {
      void this.client.cancelQueries({ queryKey });
      void this.client.invalidateQueries({ queryKey, refetchType: 'none' });
    }
    this.onStale();
  }

  bookingChanged(arrived: Booking): void {
    const booking = this.putBooking(arrived);
    const { id, tripId, customerId, driverId } = booking;
    // Only the server knows whose vehicle carries a booking.
    this.file<BookingFilter>(
      'bookings',
      id,
      (filter) => filter.as !== 'owner' && bookingFits(booking, filter, this.userId),
    );
    this.refresh(['bookings', { as: 'owner' }], ['ownerDay']);
    if (driverId === this.userId) this.refresh(['driver'], ['requests']);
    if (!tripId && customerId !== this.userId) this.refresh(['requests'], ['sentOffers']);
    if (tripId) this.refresh(['search'], ['trip', tripId], ['runSheet', tripId]);
    if (tripId && !this.client.getQueryData(['trip', tripId])) this.refresh(['trips']);
  }

  offerChanged(offer: Offer): void {
    this.patch<Booking>(['booking', offer.bookingId], (booking) => withOffer(booking, offer));
    this.refresh(['booking', offer.bookingId], ['requests'], ['sentOffers']);
    if (offer.status === 'accepted') this.refresh(['bookings'], ['driver']);
  }

  requestDeclined(bookingId: string): void {
    this.patch(['booking', bookingId], withDeclined);
    this.refresh(['requests'], ['sentOffers']);
  }

  tripChanged(trip: Trip): void {
    this.putTrip(trip);
    this.file<TripFilter>('trips', trip.id, (filter) => tripFits(trip, filter, this.userId));
    this.restartFetches(['trip', trip.id], ['runSheet', trip.id], ['trips']);
    this.refresh(['ownerDay']);
  }

  runSheetChanged(runSheet: RunSheet): void {
    this.client.setQueryData(['runSheet', runSheet.trip.id], this.putRunSheet(runSheet));
    this.tripChanged(runSheet.trip);
  }

  /** Null for a schedule that was deleted. */
  scheduleChanged(id: string, schedule: WeeklySchedule | null): void {
    this.patch<WeeklySchedule[]>(['schedules'], (all) => replaced(all, id, schedule));
    this.refresh(['trips'], ['ownerDay']);
  }

  /** Null for a vehicle that was deleted. */
  vehicleChanged(id: string, vehicle: Vehicle | null): void {
    this.patch<Vehicle[]>(['vehicles'], (all) => replaced(all, id, vehicle));
    this.refresh(['me'], ['driver'], ['ownerDay'], ['trips'], ['schedules'], ['requests']);
  }

  driverChanged(driver: DriverProfile): void {
    this.client.setQueryData(['driver'], driver);
    this.restartFetches(['driver']);
    this.refresh(['requests']);
  }

  userChanged(user: User): void {
    this.client.setQueryData(['me'], user);
    this.restartFetches(['me']);
    // A new role has records of its own to keep ready.
    this.onStale();
  }

  inboxRead(upTo: string): void {
    this.patch<Pages<Inbox>>(['inbox', 'push'], (inbox) => ({
      ...inbox,
      pages: inbox.pages.map((page) => readUpTo(page, upTo)),
    }));
  }

  notified(notification: Notification): void {
    this.patchFirstPage<Inbox>(['inbox', notification.channel], (page) =>
      withNotification(page, notification),
    );
    this.refresh(['inbox', 'sms']);
  }

  private restartFetches(...keys: CacheKey[]): void {
    for (const queryKey of keys) {
      const fetching = this.client.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
      this.refresh(...fetching.map((query) => query.queryKey as CacheKey));
    }
  }

  private patchFirstPage<OnePage>(key: CacheKey, change: (page: OnePage) => OnePage): void {
    this.patch<Pages<OnePage>>(key, (list) => ({
      ...list,
      pages: list.pages.map((page, index) => (index === 0 ? change(page) : page)),
    }));
  }

  /** Adds a record to the cached lists that it now belongs in. Readers skip it in the others. */
  private file<Filter>(
    list: 'bookings' | 'trips',
    id: string,
    fits: (filter: Filter) => boolean,
  ): void {
    for (const [key, data] of this.client.getQueriesData<IdPages>({ queryKey: [list] })) {
      if (!fits(key[1] as Filter) || data?.pages.some(({ items }) => items.includes(id))) continue;
      this.patchFirstPage<Page<string>>(key as CacheKey, (page) => ({
        ...page,
        items: [id, ...page.items],
      }));
    }
  }
}
