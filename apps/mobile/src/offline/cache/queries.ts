import { isLive, type Channel } from '@rural-cargo/shared';
import type {
  Booking,
  HireQuery,
  JourneyQuery,
  NearbyVehiclesQuery,
  Page,
  Place,
  Trip,
  TripCheck,
  ServerInfo,
  User,
  DriverProfile,
  Vehicle,
  VehicleDay,
  WeeklySchedule,
  BookingRoute,
  Inbox,
  SentOffer,
  TripSearchResult,
  NearbyVehicles,
  RequestPreview,
} from '@rural-cargo/shared/wire';
import { accountService } from '../../services/account.service';
import { bookingService } from '../../services/booking.service';
import { request } from '../../services/client';
import { driverService } from '../../services/driver.service';
import { notificationService } from '../../services/notification.service';
import { offerService } from '../../services/offer.service';
import { requestService } from '../../services/request.service';
import { scheduleService } from '../../services/schedule.service';
import { serverService } from '../../services/server.service';
import { tripService } from '../../services/trip.service';
import { vehicleService } from '../../services/vehicle.service';
import { useConnection } from '../../store/connection.store';
import type { BookingFilter, TripFilter } from './keys';
import { one, paged, whole, type OneQuery, type PagedQuery } from './query-kinds';
import type { RecordCache } from './record-cache';

export interface Journey {
  pickup: Place;
  drop: Place;
  weightKg?: number;
}
export type TripSearch = Journey & { date: string };
export type Hire = Journey & Pick<HireQuery, 'pickupAt' | 'bookingId'>;
export type VehicleSearch = Hire & Pick<NearbyVehiclesQuery, 'vehicleType'>;

type CachedDay = Omit<VehicleDay, 'trips' | 'jobs'> & { tripIds: string[]; jobIds: string[] };

function journeyQuery<Search extends Journey>({
  pickup,
  drop,
  ...rest
}: Search): JourneyQuery & Omit<Search, 'pickup' | 'drop'> {
  return {
    ...rest,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropLat: drop.lat,
    dropLng: drop.lng,
  };
}

const bookingIds = (cache: RecordCache, bookings: Booking[]): string[] =>
  bookings.map((booking) => cache.putBooking(booking).id);
const tripIds = (cache: RecordCache, trips: Trip[]): string[] =>
  trips.map((trip) => cache.putTrip(trip).id);

/** While a load is tracked by polling, mostly only its position changes, so only that is sent. */
async function fetchBooking(
  id: string,
  cached: Booking | undefined,
  signal: AbortSignal,
): Promise<Booking> {
  if (!cached || !isLive(cached.status) || useConnection.getState().socketUp) {
    return request(bookingService.get(id), signal);
  }
  const { booking, position } = await request(bookingService.poll(id, cached.version), signal);
  return booking ?? { ...cached, position };
}

/** Every read that the app makes, but for places. */
export const queries = {
  info: (): OneQuery<ServerInfo> => one(['info'], serverService.info()),
  me: (): OneQuery<User> => one(['me'], accountService.get()),
  driver: (): OneQuery<DriverProfile> => one(['driver'], driverService.get()),
  vehicles: (): OneQuery<Vehicle[]> => whole(['vehicles'], vehicleService.list),
  schedules: (): OneQuery<WeeklySchedule[]> => whole(['schedules'], scheduleService.list),
  route: (id: string): OneQuery<BookingRoute> => one(['route', id], bookingService.route(id)),
  inbox: (channel: Channel): PagedQuery<Inbox> =>
    paged(['inbox', channel], (cursor) => notificationService.list({ channel, cursor })),
  sentOffers: (as: 'owner' | 'driver'): PagedQuery<Page<SentOffer>> =>
    paged(['sentOffers', as], (cursor) => offerService.sent({ as, cursor })),

  search: (search: TripSearch): PagedQuery<TripSearchResult> =>
    paged(['search', search], (cursor) => tripService.search({ ...journeyQuery(search), cursor })),
  tripCheck: (tripId: string, journey: Journey): OneQuery<TripCheck> =>
    one(['tripCheck', tripId, journey], tripService.check(tripId, journeyQuery(journey))),
  nearby: (search: VehicleSearch): PagedQuery<NearbyVehicles> =>
    paged(['nearby', search], (cursor) =>
      vehicleService.nearby({ ...journeyQuery(search), cursor }),
    ),
  preview: (hire: Hire): OneQuery<RequestPreview> =>
    one(['preview', hire], requestService.preview(journeyQuery(hire))),

  booking: (cache: RecordCache, id: string): OneQuery<Booking> => ({
    queryKey: ['booking', id],
    queryFn: async ({ signal }) =>
      cache.putBooking(await fetchBooking(id, cache.booking(id), signal)),
  }),
  bookings: (
    cache: RecordCache,
    filter: BookingFilter,
  ): PagedQuery<Page<string> & { neverBooked?: boolean }> =>
    paged(
      ['bookings', filter],
      (cursor) => bookingService.list({ ...filter, cursor }),
      (page) => ({ ...page, items: bookingIds(cache, page.items) }),
    ),
  requests: (cache: RecordCache): PagedQuery<Page<string> & { unanswered: number }> =>
    paged(['requests'], requestService.list, (page) => ({
      ...page,
      items: bookingIds(cache, page.items),
    })),

  trip: (cache: RecordCache, id: string): OneQuery<Trip> =>
    one(['trip', id], tripService.get(id), (trip) => cache.putTrip(trip)),
  trips: (cache: RecordCache, filter: TripFilter): PagedQuery<Page<string>> =>
    paged(
      ['trips', filter],
      (cursor) => tripService.list({ ...filter, cursor }),
      (page) => ({ ...page, items: tripIds(cache, page.items) }),
    ),
  runSheet: (cache: RecordCache, tripId: string): OneQuery<string[]> =>
    one(['runSheet', tripId], tripService.runSheet(tripId), (sheet) => cache.putRunSheet(sheet)),
  ownerDay: (cache: RecordCache): PagedQuery<Page<CachedDay>> =>
    paged(['ownerDay'], vehicleService.today, (page) => ({
      ...page,
      items: page.items.map(({ trips, jobs, ...day }) => ({
        ...day,
        tripIds: tripIds(cache, trips),
        jobIds: bookingIds(cache, jobs),
      })),
    })),
};
